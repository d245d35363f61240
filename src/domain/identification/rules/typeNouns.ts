import type { DeviceType } from '@/types/identification';

/** Ordinary nouns in names that people choose. Ambiguous ones (switch, hub, server) are omitted. */
export const TYPE_NOUNS: [DeviceType, string[]][] = [
  ['router', ['router', 'modem', 'repeater', 'extender']],
  ['phone', ['phone', 'smartphone']],
  ['tablet', ['tablet']],
  ['computer', ['computer', 'pc', 'laptop', 'notebook', 'desktop', 'workstation']],
  ['tv', ['tv', 'television', 'projector']],
  ['speaker', ['speaker', 'speakers', 'soundbar', 'stereo']],
  ['printer', ['printer']],
  ['camera', ['camera', 'cam', 'ipcam', 'webcam', 'doorbell', 'nvr']],
  ['storage', ['nas', 'fileserver']],
  ['console', ['console']],
  ['smartHome', ['plug', 'outlet', 'bulb', 'lamp', 'light', 'lights', 'thermostat', 'sensor']],
];
