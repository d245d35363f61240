import { omit } from 'es-toolkit';

import expected from './expected.json';

export type HostRole = keyof typeof expected.hosts | 'phone';

export const { subnet: SUBNET, phoneIp: PHONE_IP, hosts: HOSTS } = expected;

/** In address order. The remaining host answers only ARP, which a phone cannot observe. */
export const RESPONDING_HOSTS = Object.values(omit(HOSTS, ['arp_only']));
