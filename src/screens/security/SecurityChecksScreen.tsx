import { useTranslation } from 'react-i18next';

import { useReportAction } from '@/components/reports/useReportAction';
import { CheckList } from '@/components/security/CheckList';
import { ScoreCard } from '@/components/security/ScoreCard';
import { AppText } from '@/components/shared/AppText';
import { Footnote } from '@/components/shared/Footnote';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { describeCoverage } from '@/i18n/securityText';
import type { TabScreenProps } from '@/navigation/types';
import { useGetSecurityChecksQuery } from '@/store/api/securityApi';

export function SecurityChecksScreen({ route }: TabScreenProps<'SecurityChecks'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const reportAction = useReportAction(route.params.scanId);
  const query = useGetSecurityChecksQuery(route.params.scanId);

  return (
    <Screen title={t('security.title')} actions={query.error ? [] : [reportAction]}>
      <QueryView query={query}>
        {(result) => (
          <CheckList
            result={result}
            header={
              <>
                <ScoreCard scan={result.scan} details={[t('security.disclaimer')]} isLarge />
                <Footnote text={describeCoverage(result.scan)} />
              </>
            }
            footer={
              <AppText variant="caption" color="secondaryText" isCentered>
                {joinDetails(
                  result.scan.networkName ?? t('network.unknown'),
                  formatDayAndTime(result.scan.startedAt, now),
                  t('security.rulesVersion', { version: result.scan.rulesVersion }),
                )}
              </AppText>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
