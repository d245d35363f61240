import { getScanResult } from '@/services/scan/getScanResult';
import { getSecurityChecks } from '@/services/security/getSecurityChecks';
import type { ReportData } from '@/types/reports';
import type { Services } from '@/types/services';

export async function loadReportData(
  services: Pick<Services, 'clock' | 'database'>,
  scanId: string,
): Promise<ReportData> {
  // Both reads are queued at once, so a running scan cannot be saved between them.
  const [result, { checks }] = await Promise.all([
    getScanResult(services, scanId),
    getSecurityChecks(services, scanId),
  ]);
  return { ...result, checks, createdAt: services.clock.getTime() };
}
