import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { usePermissionButton } from '@/hooks/usePermissionButton';
import {
  useGetNotificationStatusQuery,
  useRequestNotificationsMutation,
} from '@/store/api/permissionsApi';

/** Offers the step that allows notifications. Renders nothing if they are already allowed. */
export function NotificationNotice() {
  const { t } = useTranslation();
  const { data: status } = useGetNotificationStatusQuery();
  const [requestNotifications] = useRequestNotificationsMutation();
  const button = usePermissionButton(status, {
    label: t('monitoring.permission.allow'),
    onPress: requestNotifications,
  });
  if (!status || status === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('monitoring.permission.title')}
      message={t('monitoring.permission.message')}
      buttons={[button]}
    />
  );
}
