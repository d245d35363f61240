import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanActions } from '@/hooks/usePlanActions';
import { useUnlockButton } from '@/hooks/useUnlockButton';
import { describeEntitlement } from '@/i18n/planText';

import { OutcomeNotice } from './OutcomeNotice';
import { UnverifiedNotice } from './UnverifiedNotice';

/** Explains an ended trial or plan, or prompts for verification. Otherwise renders nothing. */
export function PlanNotice() {
  const { t } = useTranslation();
  const unlockButton = useUnlockButton();
  const actions = usePlanActions();
  const { data: entitlement } = useEntitlement();

  if (entitlement?.status === 'unverified') {
    return <UnverifiedNotice entitlement={entitlement} actions={actions} />;
  }
  if (entitlement?.status !== 'expired') return null;
  if (entitlement.hasPendingPurchase) return <OutcomeNotice outcome="pending" />;
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      title={describeEntitlement(entitlement, 'summary')}
      message={t('plan.locked.message')}
      buttons={[unlockButton]}
    />
  );
}
