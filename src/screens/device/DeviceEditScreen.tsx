import { useTranslation } from 'react-i18next';

import { DeviceEditForm } from '@/components/device/DeviceEditForm';
import { QueryFallback } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { useGetDeviceDetailQuery } from '@/store/api/devicesApi';

export function DeviceEditScreen({ route }: RootScreenProps<'DeviceEdit'>) {
  const { t } = useTranslation();
  const query = useGetDeviceDetailQuery(route.params.deviceId);

  // A failed refetch keeps `data`, so it never unmounts a form with unsaved text.
  if (query.data)
    return <DeviceEditForm device={query.data} initialField={route.params.initialField} />;
  return (
    <Screen title={t('detail.edit')} navigationIcon="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
