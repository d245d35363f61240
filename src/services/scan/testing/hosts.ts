import { buildHost } from '@dev/fakes/buildHost';

export const ROUTER = buildHost({ ip: '192.0.2.1', hostname: 'gateway-1', stableId: 'router-udn' });
export const PRINTER = buildHost({ ip: '192.0.2.30', hostname: 'printer-1', openPorts: [9100] });
export const NAMELESS_PRINTER = buildHost({ ip: '192.0.2.30', openPorts: [9100] });
export const TV = buildHost({ ip: '192.0.2.41', hostname: 'lounge-tv', stableId: 'tv-udn' });
export const LAPTOP = buildHost({ ip: '192.0.2.50', hostname: 'study-laptop' });
export const LAPTOP_DOCK = buildHost({ ip: '192.0.2.51', hostname: 'study-dock' });
export const VISITOR = buildHost({ ip: '192.0.2.77', hostname: 'visitor-pc' });
