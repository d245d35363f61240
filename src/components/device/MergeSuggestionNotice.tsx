import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMergeDevices } from '@/hooks/useMergeDevices';
import { formatDeviceName } from '@/i18n/deviceText';
import type { DeviceSummary, MergeSuggestion } from '@/types/deviceViews';

interface MergeSuggestionNoticeProps {
  device: DeviceSummary;
  suggestion: MergeSuggestion;
}

export function MergeSuggestionNotice({ device, suggestion }: MergeSuggestionNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mergeDevices = useMergeDevices();
  const other = suggestion.device;

  function openOtherDevice() {
    // Unlike `navigate`, `push` adds a screen for each press of a double press.
    if (navigation.isFocused()) navigation.push('DeviceDetail', { deviceId: other.id });
  }

  return (
    <Notice
      tone="info"
      icon="set-merge"
      title={t('detail.merge.suggestionTitle', { name: formatDeviceName(other) })}
      message={t(`detail.merge.reason.${suggestion.reason}`)}
      buttons={[
        { label: t('detail.merge.confirm'), onPress: () => mergeDevices(device, other) },
        {
          label: t('detail.merge.compare'),
          variant: 'outlined',
          onPress: openOtherDevice,
        },
      ]}
    />
  );
}
