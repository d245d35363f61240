import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { ButtonGroup } from '@/components/shared/ButtonGroup';
import { Hero } from '@/components/shared/Hero';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { listPurchasablePlans } from '@/domain/entitlement/listPurchasablePlans';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlanActions } from '@/hooks/usePlanActions';
import { describeEntitlement } from '@/i18n/planText';
import type { Entitlement } from '@/types/entitlement';

import { LegalLinks } from './LegalLinks';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanBenefits } from './PlanBenefits';
import { PlanDetails } from './PlanDetails';
import { PlanOffers } from './PlanOffers';
import { UnverifiedNotice } from './UnverifiedNotice';

export function PlanContent({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = usePlanActions();
  const { actionName, outcome, getButtonProps } = actions;
  const { status, plan } = entitlement;
  const [initialStatus] = useState(status);
  const isNewlyActive = status === 'active' && initialStatus !== 'active';
  const plans = isNewlyActive ? [] : listPurchasablePlans(entitlement);
  const hasPurchase = status === 'active' || status === 'unverified';
  const isOutcomeShownAbove =
    (actionName === 'purchase' && outcome !== 'expired') ||
    (actionName === 'verify' && status === 'unverified');
  const buttons: ButtonProps[] = [
    { label: t('plan.restore'), variant: 'outlined', ...getButtonProps({ name: 'restore' }) },
  ];
  if (status !== 'unverified') {
    buttons.push({
      label: t('plan.verify'),
      variant: 'outlined',
      ...getButtonProps({ name: 'verify' }),
    });
  }
  const hero = (
    <Hero
      icon={status === 'active' ? 'shield-check-outline' : 'shield-star-outline'}
      title={t(`plan.heading.${status}`)}
      subtitle={describeEntitlement(entitlement, 'summary')}
    >
      {isNewlyActive && (
        <Button variant="header" label={t('plan.continue')} onPress={navigation.goBack} />
      )}
    </Hero>
  );

  return (
    // The key scrolls back to the top when the plan changes.
    <ScrollContent key={`${status}:${plan}`} hero={hero}>
      {status === 'unverified' && <UnverifiedNotice entitlement={entitlement} actions={actions} />}
      {hasPurchase ? <PlanDetails entitlement={entitlement} /> : <PlanBenefits />}
      {plans.length > 0 && <PlanOffers plans={plans} entitlement={entitlement} actions={actions} />}
      {outcome && !isOutcomeShownAbove && <OutcomeNotice outcome={outcome} />}
      <ButtonGroup buttons={buttons} />
      <LegalLinks />
    </ScrollContent>
  );
}
