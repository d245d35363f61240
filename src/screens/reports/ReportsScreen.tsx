import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanNotice } from '@/components/plan/PlanNotice';
import { ReportFormatSection } from '@/components/reports/ReportFormatSection';
import { ReportScanSection } from '@/components/reports/ReportScanSection';
import { ShareReportButton } from '@/components/reports/ShareReportButton';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { Footnote } from '@/components/shared/Footnote';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import type { TabScreenProps } from '@/navigation/types';
import { useFindReportScanQuery } from '@/store/api/reportsApi';
import type { ReportFormat } from '@/types/reports';

function NoScansState() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="file-document-outline"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
      >
        <ScanButton />
      </EmptyState>
    </ScrollContent>
  );
}

export function ReportsScreen({ navigation, route }: TabScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const query = useFindReportScanQuery(route.params?.scanId ?? null);
  const footer = query.data && !query.error && (
    // The key clears the failure of an earlier selection.
    <ShareReportButton key={`${query.data.id}:${format}`} scanId={query.data.id} format={format} />
  );

  return (
    <Screen title={t('reports.title')} footer={footer}>
      <QueryView query={query}>
        {(scan) =>
          scan === null ? (
            <NoScansState />
          ) : (
            <ScrollContent>
              <PlanNotice />
              <ReportScanSection
                scan={scan}
                onSelect={(scanId) => navigation.setParams({ scanId })}
              />
              <ReportFormatSection value={format} onChange={setFormat} />
              <Footnote text={t('reports.footnote')} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
