import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/shared/Button';
import { useOpenSystemSettingsMutation } from '@/store/api/permissionsApi';
import type { PermissionStatus } from '@/types/services';

/** Returns `requestButton` while the system can still prompt, and otherwise a settings button. */
export function usePermissionButton(
  status: PermissionStatus | undefined,
  requestButton: Pick<ButtonProps, 'label' | 'onPress'>,
): ButtonProps {
  const { t } = useTranslation();
  const [openSystemSettings] = useOpenSystemSettingsMutation();
  const settingsButton = { label: t('common.openSettings'), onPress: openSystemSettings };
  return { ...(status === 'denied' ? requestButton : settingsButton), variant: 'outlined' };
}
