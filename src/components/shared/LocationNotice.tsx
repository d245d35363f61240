import { useTranslation } from 'react-i18next';

import { usePermissionButton } from '@/hooks/usePermissionButton';
import { useGetLocationAccessQuery, useRequestLocationMutation } from '@/store/api/permissionsApi';

import { Notice } from './Notice';

/** Offers the step that grants location access. Renders nothing if access is already granted. */
export function LocationNotice({ title }: { title: string }) {
  const { t } = useTranslation();
  // Android's quick settings switch location off without moving the app to the background.
  const { data: access } = useGetLocationAccessQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [requestLocation] = useRequestLocationMutation();
  const button = usePermissionButton(access?.status, {
    label: t('location.allow'),
    onPress: requestLocation,
  });
  if (!access || (access.status === 'granted' && access.isEnabled)) return null;

  return (
    <Notice
      tone="info"
      icon="map-marker-off-outline"
      title={title}
      message={t(access.status === 'granted' ? 'location.disabled' : 'location.denied')}
      buttons={[button]}
    />
  );
}
