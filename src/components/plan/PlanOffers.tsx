import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { QueryFallback } from '@/components/shared/QueryView';
import { useOffers } from '@/hooks/useOffers';
import type { PlanActions } from '@/hooks/usePlanActions';
import { describeOfferTerms } from '@/i18n/planText';
import { CONTENT_GAP, spacing } from '@/theme/spacing';
import type { PaidPlan } from '@/types/api';
import type { Entitlement } from '@/types/entitlement';

import { OfferOption } from './OfferOption';
import { OutcomeNotice } from './OutcomeNotice';

interface PlanOffersProps {
  plans: PaidPlan[];
  entitlement: Entitlement;
  actions: PlanActions;
}

export function PlanOffers({ plans, entitlement, actions }: PlanOffersProps) {
  const { t } = useTranslation();
  const { offers: storeOffers, reloadOffers } = useOffers();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('yearly');
  const offers = storeOffers?.filter(({ plan }) => plans.includes(plan)) ?? [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const isUpgrade = entitlement.status === 'active';

  if (!selectedOffer) {
    if (isUpgrade) return null;
    if (!storeOffers) return <QueryFallback query={{ refetch: reloadOffers }} />;
    const buttons = [{ label: t('common.retry'), onPress: reloadOffers }];
    return <OutcomeNotice outcome="storeUnavailable" buttons={buttons} />;
  }

  const { plan, localizedPrice } = selectedOffer;
  const { outcome } = actions;
  const hasPurchaseFailed =
    outcome === 'cancelled' || outcome === 'purchaseFailed' || outcome === 'purchaseNotSaved';

  return (
    <>
      {isUpgrade && (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {t('plan.offers.upgradeTitle')}
        </AppText>
      )}
      <View role="radiogroup" aria-label={t('plan.offers.label')} style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.plan}
            offer={offer}
            isChecked={offer === selectedOffer}
            isDisabled={actions.isRunning}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {entitlement.hasPendingPurchase && <OutcomeNotice outcome="pending" />}
      {hasPurchaseFailed && <OutcomeNotice outcome={outcome} />}
      <Button
        variant={isUpgrade || entitlement.hasPendingPurchase ? 'outlined' : 'filled'}
        label={t(`plan.offers.${plan}.action`, { price: localizedPrice })}
        {...actions.getButtonProps({ name: 'purchase', plan })}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {describeOfferTerms(selectedOffer, entitlement.status)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  options: { gap: CONTENT_GAP },
});
