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
import network from './network.json';
import notification from './notification.json';
import observation from './observation.json';
import onboarding from './onboarding.json';
import ports from './ports.json';
import scan from './scan.json';
import settings from './settings.json';
import time from './time.json';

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
  network,
  notification,
  observation,
  onboarding,
  ports,
  scan,
  settings,
  time,
};
