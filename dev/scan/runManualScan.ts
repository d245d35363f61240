import { failInterruptedScans } from '@/services/scan/failInterruptedScans';
import { runScan } from '@/services/scan/runScan';
import type { ScanOptions, ScanServices } from '@/services/scan/ScanSession';

/** Returns the id of the saved scan. */
export async function runManualScan(
  services: ScanServices,
  options: Omit<ScanOptions, 'trigger'>,
): Promise<string> {
  await failInterruptedScans(services);
  const outcome = await runScan(services, { ...options, trigger: 'manual' });
  if (outcome.kind !== 'saved') throw new Error(`The scan did not start: ${outcome.reason}`);
  return outcome.scanId;
}
