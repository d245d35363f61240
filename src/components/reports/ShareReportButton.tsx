import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useAccessGuard } from '@/hooks/useAccessGuard';
import { useLongOperation } from '@/hooks/useLongOperation';
import { exportReport } from '@/services/reports/exportReport';
import type { ReportFormat, ReportOutcome } from '@/types/reports';

export function ShareReportButton({ scanId, format }: { scanId: string; format: ReportFormat }) {
  const { t } = useTranslation();
  const runWithAccess = useAccessGuard();
  const [runExport, { isRunning }] = useLongOperation(exportReport);
  const [outcome, setOutcome] = useState<ReportOutcome | null>(null);

  async function shareReport() {
    setOutcome(null);
    setOutcome(await runExport({ scanId, format }));
  }

  return (
    <>
      {outcome?.kind === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={t(`reports.failure.${outcome.reason}.title`)}
          message={t(`reports.failure.${outcome.reason}.message`)}
        />
      )}
      <Button
        icon="share-variant"
        label={t(`reports.format.${format}.share`)}
        isLoading={isRunning}
        onPress={() => runWithAccess(shareReport)}
      />
    </>
  );
}
