export const SCAN_PORTS = [
  22, 23, 53, 80, 139, 443, 445, 554, 1883, 3389, 5000, 8080, 8443, 9100,
] as const;

export type ScanPort = (typeof SCAN_PORTS)[number];

export const MAX_TCP_CONNECTIONS = 32;
export const CONNECT_TIMEOUT_MS = 500;
export const PROGRESS_INTERVAL_MS = 100;
