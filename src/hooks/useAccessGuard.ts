import { hasAccess } from '@/services/entitlement/access';
import { baseApi } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

/** Returns a function that runs `action` with access, and opens the paywall without. */
export function useAccessGuard(): (action: () => unknown) => void {
  const services = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openPlan() {
    dispatch(baseApi.util.invalidateTags(['Entitlement']));
    navigation.navigate('Plan');
  }

  // The Plan screen also explains an unreadable record, and offers a retry.
  return (action) => {
    hasAccess(services).then((isAllowed) => (isAllowed ? action() : openPlan()), openPlan);
  };
}
