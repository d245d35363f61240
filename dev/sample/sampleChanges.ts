import type { DiscoveredHost } from '@/types/probe';

import { SAMPLE_VISITORS } from './sampleHome';

const PRINTER_IPS: Record<string, string> = {
  '192.168.1.34': '192.168.1.30',
  '192.168.1.30': '192.168.1.34',
};
const TABLET_IP = '192.168.1.180';
const CAMERA_IP = '192.168.1.77';

export function addVisitorHost(hosts: DiscoveredHost[]): DiscoveredHost[] {
  const visitor = SAMPLE_VISITORS.find(({ ip }) => hosts.every((host) => host.ip !== ip));
  return visitor ? [...hosts, visitor] : hosts;
}

/** Moves the printer to the other of its two addresses. */
export function movePrinter(hosts: DiscoveredHost[]): DiscoveredHost[] {
  return hosts.map((host) => ({ ...host, ip: PRINTER_IPS[host.ip] ?? host.ip }));
}

export function removeTablet(hosts: DiscoveredHost[]): DiscoveredHost[] {
  return hosts.filter((host) => host.ip !== TABLET_IP);
}

export function clearCameraName(hosts: DiscoveredHost[]): DiscoveredHost[] {
  return hosts.map((host) => {
    if (host.ip !== CAMERA_IP) return host;
    return { ...host, clues: host.clues.filter((clue) => clue.kind !== 'hostname') };
  });
}
