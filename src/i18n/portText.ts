import { SCAN_PORTS } from '@/config/scan';

import { i18n } from './index';

/** The service that usually listens on `port`. It is a guess: any program can use any port. */
export function formatServiceGuess(port: number): string {
  const knownPort = SCAN_PORTS.find((scanPort) => scanPort === port);
  return i18n.t(`ports.service.${knownPort ?? 'other'}`);
}
