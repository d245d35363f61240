import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { GRACE_PERIOD_DAYS, TRIAL_DAYS } from '@/config/plan';

const SECTIONS = [
  'use',
  'results',
  'trial',
  'subscriptions',
  'lifetime',
  'verification',
  'refunds',
] as const;
const DURATIONS = { trialDays: TRIAL_DAYS, graceDays: GRACE_PERIOD_DAYS };

export function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.terms.title')}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Card key={section}>
            <AppText variant="heading" role="heading">
              {t(`plan.terms.${section}.title`)}
            </AppText>
            <AppText>{t(`plan.terms.${section}.text`, DURATIONS)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
