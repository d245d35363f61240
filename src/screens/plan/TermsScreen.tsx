import { useTranslation } from 'react-i18next';

import { LegalTopic } from '@/components/settings/LegalTopic';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { GRACE_PERIOD_DAYS, TRIAL_DAYS } from '@/config/plan';

const TOPICS = [
  { name: 'use', icon: 'radar' },
  { name: 'results', icon: 'clipboard-text-outline' },
  { name: 'trial', icon: 'timer-sand' },
  { name: 'subscriptions', icon: 'calendar-sync-outline' },
  { name: 'lifetime', icon: 'infinity' },
  { name: 'verification', icon: 'receipt-text-check-outline' },
  { name: 'refunds', icon: 'scale-balance' },
] as const;
const DURATIONS = { trialDays: TRIAL_DAYS, graceDays: GRACE_PERIOD_DAYS };

export function TermsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.terms.title')}>
      <ScrollContent>
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <LegalTopic
              key={name}
              icon={icon}
              title={t(`plan.terms.${name}.title`)}
              text={t(`plan.terms.${name}.text`, DURATIONS)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
