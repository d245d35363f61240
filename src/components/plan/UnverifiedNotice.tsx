import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import type { PlanActions } from '@/hooks/usePlanActions';
import { useShowMessage } from '@/hooks/useShowMessage';
import { describeUnverifiedPlan } from '@/i18n/planText';
import type { Entitlement } from '@/types/entitlement';

interface UnverifiedNoticeProps {
  entitlement: Entitlement;
  actions: PlanActions;
}

export function UnverifiedNotice({ entitlement, actions }: UnverifiedNoticeProps) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();

  // A repeated failure leaves the notice unchanged, so the snackbar confirms each attempt.
  async function retryVerification() {
    const outcome = await actions.runAction({ name: 'verify' });
    if (outcome) showMessage(t(`plan.outcomes.${outcome}.title`));
  }

  return (
    <Notice
      tone="warning"
      icon="shield-sync-outline"
      {...describeUnverifiedPlan(entitlement)}
      buttons={[
        { label: t('plan.verifyNow'), isLoading: actions.isRunning, onPress: retryVerification },
      ]}
    />
  );
}
