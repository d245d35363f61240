import { useTranslation } from 'react-i18next';

import { DeviceReviewForm } from '@/components/review/DeviceReviewForm';
import { QueryFallback } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { useListDevicesQuery } from '@/store/api/devicesApi';

export function DeviceReviewScreen({ route }: RootScreenProps<'DeviceReview'>) {
  const { t } = useTranslation();
  const { networkId } = route.params;
  const query = useListDevicesQuery(networkId);

  if (query.data) return <DeviceReviewForm networkId={networkId} entries={query.data} />;
  return (
    <Screen title={t('inventory.review.title')} navigationIcon="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
