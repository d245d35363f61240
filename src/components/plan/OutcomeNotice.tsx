import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '@/components/shared/Notice';
import type { PlanOutcome } from '@/types/entitlement';

const APPEARANCES: Record<PlanOutcome, Pick<NoticeProps, 'tone' | 'icon'>> = {
  active: { tone: 'success', icon: 'check-circle-outline' },
  expired: { tone: 'warning', icon: 'calendar-remove-outline' },
  pending: { tone: 'info', icon: 'timer-sand' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  purchaseFailed: { tone: 'error', icon: 'alert-circle-outline' },
  purchaseNotSaved: { tone: 'warning', icon: 'content-save-alert-outline' },
  storeUnavailable: { tone: 'warning', icon: 'store-off-outline' },
  restoreFailed: { tone: 'error', icon: 'alert-circle-outline' },
  nothingToRestore: { tone: 'info', icon: 'information-outline' },
  nothingToVerify: { tone: 'info', icon: 'information-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  serviceUnavailable: { tone: 'warning', icon: 'cloud-alert-outline' },
  attestationUnavailable: { tone: 'warning', icon: 'shield-alert-outline' },
  attestationRefused: { tone: 'warning', icon: 'shield-alert-outline' },
  purchaseRefused: { tone: 'warning', icon: 'store-alert-outline' },
};

interface OutcomeNoticeProps extends Pick<NoticeProps, 'buttons'> {
  outcome: PlanOutcome;
}

export function OutcomeNotice({ outcome, buttons }: OutcomeNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCES[outcome]}
      title={t(`plan.outcomes.${outcome}.title`)}
      message={t(`plan.outcomes.${outcome}.message`)}
      buttons={buttons}
    />
  );
}
