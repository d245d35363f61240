import { buildHost } from '@dev/fakes/buildHost';

export const GATEWAY = buildHost({ ip: '192.0.2.1', stableId: 'gateway-udn', openPorts: [53] });
export const NAMED_GATEWAY = buildHost({
  ip: GATEWAY.ip,
  hostname: 'gateway-1',
  stableId: 'gateway-udn',
});
export const PRINTER = buildHost({ ip: '192.0.2.30', hostname: 'printer-1', openPorts: [9100] });
export const NAMELESS_PRINTER = buildHost({ ip: PRINTER.ip, openPorts: [9100] });
export const TV = buildHost({ ip: '192.0.2.41', hostname: 'lounge-tv', stableId: 'tv-udn' });
export const LAPTOP = buildHost({
  ip: '192.0.2.112',
  hostname: 'study-laptop',
  macAddress: '00:1b:21:00:00:78',
});
export const LAPTOP_DOCK = buildHost({ ip: '192.0.2.113', hostname: 'study-dock' });
export const VISITOR = buildHost({ ip: '192.0.2.150', hostname: 'visitor-pc' });
