import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/shared/Icon';
import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { Row } from '@/components/shared/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNetworkActions } from '@/hooks/useNetworkActions';
import { formatDay } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { describeNetwork, formatNetworkName, describeNetworkOption } from '@/i18n/networkText';
import type { NetworkSummary } from '@/types/scanViews';

interface NetworkRowProps {
  network: NetworkSummary;
  otherNetworks: NetworkSummary[];
  isConnected: boolean;
  now: number;
}

export function NetworkRow({ network, otherNetworks, isConnected, now }: NetworkRowProps) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const mergeSheet = useDisclosure();
  const { openRename, confirmMerge, confirmDeletion } = useNetworkActions(network);

  const menuOptions: SheetOption[] = [
    {
      key: 'rename',
      icon: 'pencil-outline',
      title: t('network.rename.action'),
      onPress: openRename,
    },
    {
      key: 'merge',
      icon: 'set-merge',
      title: t('network.merge.action'),
      details: [t('network.merge.detail')],
      onPress: mergeSheet.open,
    },
    {
      key: 'delete',
      icon: 'delete-outline',
      iconTone: 'error',
      title: t('network.delete.action'),
      onPress: confirmDeletion,
    },
  ];
  const mergeOptions: SheetOption[] = otherNetworks.map((other) => ({
    key: other.id,
    icon: 'wifi',
    title: formatNetworkName(other),
    details: [describeNetworkOption(other)],
    onPress: () => confirmMerge(other),
  }));
  const activity = joinDetails(
    t('device.count', { count: network.deviceCount }),
    t('network.lastScanned', { day: formatDay(network.lastSeen, now, 'inline') }),
  );

  return (
    <>
      <Row
        icon="wifi"
        iconTone={isConnected ? 'primary' : 'neutral'}
        title={formatNetworkName(network)}
        details={[isConnected && t('network.connected'), describeNetwork(network), activity]}
        trailing={<Icon name="dots-vertical" />}
        onPress={menu.open}
      />
      <OptionSheet
        title={formatNetworkName(network)}
        disclosure={menu}
        options={menuOptions.filter(({ key }) => key !== 'merge' || otherNetworks.length > 0)}
      />
      <OptionSheet
        title={t('network.merge.action')}
        disclosure={mergeSheet}
        options={mergeOptions}
      />
    </>
  );
}
