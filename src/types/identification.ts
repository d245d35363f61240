import type { Clue } from './clue';

export const DEVICE_TYPES = [
  'router',
  'phone',
  'tablet',
  'computer',
  'tv',
  'speaker',
  'printer',
  'camera',
  'storage',
  'console',
  'smartHome',
  'unknown',
] as const;

export type DeviceType = (typeof DEVICE_TYPES)[number];

/** `none` goes with the device type `unknown`, and only with it. */
export type Confidence = 'high' | 'medium' | 'low' | 'none';

export type IdentificationEvidence =
  | { kind: 'clue'; clue: Clue }
  | { kind: 'port'; port: number }
  | { kind: 'gateway' }
  | { kind: 'thisPhone' };

export interface IdentificationInput {
  clues: Clue[];
  openPorts: number[];
  isGateway: boolean;
  isThisPhone: boolean;
}

export interface Estimate {
  deviceType: DeviceType;
  /** Confidence in `deviceType`. */
  confidence: Confidence;
  maker: string | null;
  /** Readable on its own, as the device announces it: `HP LaserJet Pro M404dn`, `Chromecast`. */
  model: string | null;
}

export interface Identification extends Estimate {
  /** What supports `deviceType`, strongest first. */
  evidence: IdentificationEvidence[];
}
