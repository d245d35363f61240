import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { GRACE_PERIOD_DAYS } from '@/config/plan';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServices } from '@/hooks/useServices';
import { formatDayAndTime } from '@/i18n/dateText';
import { describeExpiry } from '@/i18n/planText';
import { useOpenUrlMutation } from '@/store/api/systemApi';
import type { Entitlement } from '@/types/entitlement';

/** The purchased plan, whether it is active or unverified. */
export function PlanDetails({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { subscriptionsUrl } = useServices().billing;
  const [openUrl] = useOpenUrlMutation();
  const { status, plan, lastVerifiedAt, hasSubscription } = entitlement;

  return (
    <>
      {plan === 'lifetime' && hasSubscription && (
        <Notice
          tone="info"
          icon="information-outline"
          title={t('plan.extraSubscription.title')}
          message={t('plan.extraSubscription.message')}
        />
      )}
      {entitlement.hasUnverifiedUpgrade && (
        <Notice
          tone="warning"
          icon="shield-sync-outline"
          title={t('plan.unverified.firstTitle')}
          message={t('plan.unverified.upgradeMessage')}
        />
      )}
      <RowGroup>
        <Row
          icon="shield-star-outline"
          title={t(`plan.names.${plan}`)}
          details={[describeExpiry(entitlement, now)]}
          chips={[
            status === 'active'
              ? { label: t('plan.details.active'), tone: 'success' }
              : { label: t('plan.details.unverified'), tone: 'warning' },
          ]}
        />
        {lastVerifiedAt !== null && (
          <Row
            icon="clock-check-outline"
            title={t('plan.details.lastVerified')}
            details={[formatDayAndTime(lastVerifiedAt, now)]}
          />
        )}
        {hasSubscription && (
          <Row
            role="link"
            icon="store-outline"
            title={t('plan.manage')}
            details={[t('plan.manageDetail')]}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => openUrl(subscriptionsUrl)}
          />
        )}
      </RowGroup>
      {status === 'active' && (
        <Footnote text={t('plan.details.offlineNote', { days: GRACE_PERIOD_DAYS })} />
      )}
    </>
  );
}
