import type { DeviceType } from '@/types/identification';

interface PortRule {
  port: number;
  deviceType: DeviceType;
  /** The rule does not apply if this port is open too. */
  excludingPort?: number;
}

export const PORT_RULES: PortRule[] = [
  // Windows media sharing also listens on 554.
  { port: 554, deviceType: 'camera', excludingPort: 445 },
  { port: 3389, deviceType: 'computer' },
  // On a server, 9100 is usually the Prometheus node exporter.
  { port: 9100, deviceType: 'printer', excludingPort: 22 },
];
