import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { describeEntitlement } from '@/i18n/planText';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: entitlement } = useEntitlement();

  return (
    <Row
      icon="shield-star-outline"
      title={t('plan.title')}
      details={[entitlement && describeEntitlement(entitlement, 'summary')]}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
