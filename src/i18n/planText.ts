import { compact } from 'es-toolkit';

import { GRACE_PERIOD_DAYS } from '@/config/plan';
import type { Offer } from '@/types/billing';
import type { Entitlement } from '@/types/entitlement';

import { formatDate } from './dateText';
import { i18n } from './index';

function joinSentences(...sentences: (string | false)[]): string {
  return compact(sentences).join(' ');
}

/** `badge` is a few words, and `summary` is one line. */
export function describeEntitlement(
  { status, plan, trialDaysLeft }: Entitlement,
  variant: 'badge' | 'summary',
): string {
  if (status === 'trial') return i18n.t(`plan.${variant}.trial`, { count: trialDaysLeft });
  if (status === 'expired') {
    return i18n.t(`plan.${variant}.${plan === 'none' ? 'trialEnded' : 'planEnded'}`);
  }
  return i18n.t(`plan.${variant}.${status}`, { name: i18n.t(`plan.names.${plan}`) });
}

export function describeExpiry(
  { status, plan, expiresAt }: Entitlement,
  now: number,
): string | null {
  if (plan === 'lifetime' && status === 'active') return i18n.t('plan.details.lifetime');
  if (expiresAt === null) return null;
  const key = expiresAt > now ? 'paidThrough' : 'renewalUnconfirmed';
  return i18n.t(`plan.details.${key}`, { date: formatDate(expiresAt) });
}

export function describeUnverifiedPlan({
  hasAccess,
  lastVerifiedAt,
  verificationFailure,
}: Entitlement) {
  const key = lastVerifiedAt === null ? 'first' : 'stale';
  const explanation = joinSentences(
    i18n.t(`plan.unverified.${key}Message`, { days: GRACE_PERIOD_DAYS }),
    !hasAccess && i18n.t('plan.unverified.locked'),
  );
  const advice = verificationFailure && i18n.t(`plan.outcomes.${verificationFailure}.message`);
  return {
    title: i18n.t(`plan.unverified.${key}Title`),
    message: compact([explanation, advice]).join('\n\n'),
  };
}

export function describeOfferTerms(offer: Offer, status: Entitlement['status']): string {
  return joinSentences(
    i18n.t(`plan.offers.${offer.plan}.terms`, { price: offer.localizedPrice }),
    status === 'trial' && i18n.t('plan.offers.trialNote'),
    i18n.t(status === 'active' ? 'plan.offers.upgradeNote' : 'plan.offers.dataNote'),
  );
}
