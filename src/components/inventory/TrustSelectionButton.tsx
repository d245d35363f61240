import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useShowMessage } from '@/hooks/useShowMessage';
import { useTrustDevicesMutation } from '@/store/api/devicesApi';

export function TrustSelectionButton({
  deviceIds,
  onTrusted,
}: {
  deviceIds: string[];
  onTrusted: () => void;
}) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [trustDevices, { isLoading }] = useTrustDevicesMutation();

  async function trustSelection() {
    const { error } = await trustDevices(deviceIds);
    if (error) return;
    showMessage(t('inventory.selection.done', { count: deviceIds.length }));
    onTrusted();
  }

  return (
    <Button
      icon="shield-check"
      label={t('inventory.selection.trust')}
      isDisabled={deviceIds.length === 0}
      isLoading={isLoading}
      onPress={trustSelection}
    />
  );
}
