import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceActions } from '@/components/device/DeviceActions';
import { DeviceFacts } from '@/components/device/DeviceFacts';
import { DeviceHero } from '@/components/device/DeviceHero';
import { DeviceHistorySection } from '@/components/device/DeviceHistorySection';
import { EstimateSection } from '@/components/device/EstimateSection';
import { IdentityNotice } from '@/components/device/IdentityNotice';
import { MergedRecordsSection } from '@/components/device/MergedRecordsSection';
import { MergeSuggestionNotice } from '@/components/device/MergeSuggestionNotice';
import { NamesSection } from '@/components/device/NamesSection';
import { NoteSection } from '@/components/device/NoteSection';
import { PortsSection } from '@/components/device/PortsSection';
import { ReviewStatusSection } from '@/components/device/ReviewStatusSection';
import { DeviceFindingsSection } from '@/components/security/DeviceFindingsSection';
import { QueryFallback } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDeviceName } from '@/i18n/deviceText';
import type { TabScreenProps } from '@/navigation/types';
import { useGetDeviceDetailQuery } from '@/store/api/devicesApi';

/** The scroll offset at which the hero's title has passed under the header. */
const HERO_TITLE_OFFSET = 40;

export function DeviceDetailScreen({ navigation, route }: TabScreenProps<'DeviceDetail'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const menu = useDisclosure();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const query = useGetDeviceDetailQuery(route.params.deviceId);
  const device = query.data;

  if (!device || query.error) {
    return (
      <Screen title={t('detail.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const deviceId = device.id;
  const [mergeSuggestion] = device.mergeSuggestions;
  const hasFailedCheck = device.checks.some(({ outcome }) => outcome === 'fail');
  const findingsSection = <DeviceFindingsSection checks={device.checks} />;
  const editDevice = () =>
    navigation.navigate('DeviceEdit', { deviceId, initialField: 'customName' });

  return (
    <Screen
      title={isHeroHidden ? formatDeviceName(device) : undefined}
      actions={[
        { icon: 'pencil-outline', label: t('detail.edit'), onPress: editDevice },
        { icon: 'dots-vertical', label: t('detail.more'), onPress: menu.open },
      ]}
    >
      <ScrollContent
        hero={<DeviceHero device={device} now={now} />}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > HERO_TITLE_OFFSET)
        }
      >
        {device.identityUnconfirmed ? (
          <IdentityNotice device={device} />
        ) : (
          <ReviewStatusSection device={device} />
        )}
        <DeviceFacts device={device} />
        {mergeSuggestion && <MergeSuggestionNotice device={device} suggestion={mergeSuggestion} />}
        {hasFailedCheck && findingsSection}
        {!device.isThisPhone && <EstimateSection device={device} />}
        <NoteSection device={device} />
        <NamesSection device={device} now={now} />
        {!device.isThisPhone && <PortsSection ports={device.ports} />}
        {!hasFailedCheck && !device.isThisPhone && findingsSection}
        <DeviceHistorySection device={device} now={now} />
        <MergedRecordsSection records={device.mergedRecords} now={now} />
        <DeviceActions device={device} menu={menu} />
      </ScrollContent>
    </Screen>
  );
}
