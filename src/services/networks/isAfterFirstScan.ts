import type { Network } from '@/types/network';

/** Up to and including a network's first completed scan, there are no events, badges or alerts. */
export function isAfterFirstScan({ firstCompletedScanAt }: Network, observedAt: number): boolean {
  return firstCompletedScanAt !== null && observedAt > firstCompletedScanAt;
}
