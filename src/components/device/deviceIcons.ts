import type { IconName } from '@/components/shared/Icon';
import type { ClueSource } from '@/types/clue';
import type { DeviceType } from '@/types/identification';

export const DEVICE_TYPE_ICONS: Record<DeviceType, IconName> = {
  router: 'router-wireless',
  phone: 'cellphone',
  tablet: 'tablet',
  computer: 'laptop',
  tv: 'television',
  speaker: 'speaker',
  printer: 'printer',
  camera: 'cctv',
  storage: 'nas',
  console: 'gamepad-variant',
  smartHome: 'home-automation',
  unknown: 'help-network-outline',
};

export const CLUE_SOURCE_ICONS: Record<ClueSource, IconName> = {
  mdns: 'bullhorn-outline',
  upnp: 'access-point',
  netbios: 'folder-network-outline',
  reverseDns: 'dns-outline',
  http: 'web',
  ssh: 'console',
  telnet: 'console',
  rtsp: 'video-outline',
  oui: 'chip',
};
