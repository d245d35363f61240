import changes from './changes.json';
import clues from './clues.json';
import common from './common.json';
import detail from './detail.json';
import device from './device.json';
import errors from './errors.json';
import guidance from './guidance.json';
import history from './history.json';
import home from './home.json';
import inventory from './inventory.json';
import location from './location.json';
import monitoring from './monitoring.json';
import network from './network.json';
import notification from './notification.json';
import observation from './observation.json';
import onboarding from './onboarding.json';
import plan from './plan.json';
import ports from './ports.json';
import privacy from './privacy.json';
import reports from './reports.json';
import scan from './scan.json';
import security from './security.json';
import settings from './settings.json';
import storage from './storage.json';
import time from './time.json';
import tools from './tools.json';

export const en = {
  changes,
  clues,
  common,
  detail,
  device,
  errors,
  guidance,
  history,
  home,
  inventory,
  location,
  monitoring,
  network,
  notification,
  observation,
  onboarding,
  plan,
  ports,
  privacy,
  reports,
  scan,
  security,
  settings,
  storage,
  time,
  tools,
};
