import type { DeviceType } from '@/types/identification';

import { CAMERA_RULES } from './cameraRules';
import { COMPUTER_RULES } from './computerRules';
import { CONSOLE_RULES } from './consoleRules';
import { PHONE_RULES } from './phoneRules';
import { PRINTER_RULES } from './printerRules';
import { ROUTER_RULES } from './routerRules';
import type { Rule } from './rule';
import { SMART_HOME_RULES } from './smartHomeRules';
import { SPEAKER_RULES } from './speakerRules';
import { STORAGE_RULES } from './storageRules';
import { TABLET_RULES } from './tabletRules';
import { TV_RULES } from './tvRules';

export const RULES_BY_TYPE: [DeviceType, Rule[]][] = [
  ['router', ROUTER_RULES],
  ['phone', PHONE_RULES],
  ['tablet', TABLET_RULES],
  ['computer', COMPUTER_RULES],
  ['tv', TV_RULES],
  ['speaker', SPEAKER_RULES],
  ['printer', PRINTER_RULES],
  ['camera', CAMERA_RULES],
  ['storage', STORAGE_RULES],
  ['console', CONSOLE_RULES],
  ['smartHome', SMART_HOME_RULES],
];
