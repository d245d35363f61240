import { evaluateEntitlement } from '@/domain/entitlement/evaluateEntitlement';
import { useGetEntitlementRecordQuery } from '@/store/api/planApi';

import { useCurrentTime } from './useCurrentTime';

/** A query state whose `data` follows the clock, so a trial can end while a screen is open. */
export function useEntitlement() {
  const { data: record, error, refetch } = useGetEntitlementRecordQuery();
  const now = useCurrentTime();
  return { data: record && evaluateEntitlement(record, now), error, refetch };
}
