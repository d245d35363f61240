import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatScoreCounts } from '@/i18n/securityText';
import type { Scan } from '@/types/scan';

import { ScoreCard } from './ScoreCard';

/** The score card that opens Security checks. It needs no query beyond the scan's own row. */
export function ScoreLink({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScoreCard
      scan={scan}
      details={[formatScoreCounts(scan), t('security.scope')]}
      onPress={() => navigation.navigate('SecurityChecks', { scanId: scan.id })}
    />
  );
}
