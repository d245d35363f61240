import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import {
  useGetNotificationStatusQuery,
  useOpenSystemSettingsMutation,
  useRequestNotificationsMutation,
} from '@/store/api/permissionsApi';

/** Offers the step that allows notifications. Renders nothing if they are already allowed. */
export function NotificationNotice() {
  const { t } = useTranslation();
  const { data: status } = useGetNotificationStatusQuery();
  const [requestNotifications] = useRequestNotificationsMutation();
  const [openSystemSettings] = useOpenSystemSettingsMutation();
  if (!status || status === 'granted') return null;

  const button =
    status === 'denied'
      ? { label: t('monitoring.permission.allow'), onPress: requestNotifications }
      : { label: t('common.openSettings'), onPress: openSystemSettings };

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('monitoring.permission.title')}
      message={t('monitoring.permission.message')}
      buttons={[{ ...button, variant: 'outlined' }]}
    />
  );
}
