import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './useAppNavigation';
import { useEntitlement } from './useEntitlement';

/** Returns the props of the button that leads from a locked feature to the Plan screen. */
export function useUnlockButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnverified = useEntitlement().data?.status === 'unverified';
  return {
    label: t(isUnverified ? 'plan.heading.unverified' : 'plan.seePlans'),
    onPress: () => navigation.navigate('Plan'),
  };
}
