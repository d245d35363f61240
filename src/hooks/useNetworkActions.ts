import { useTranslation } from 'react-i18next';

import { formatNetworkName } from '@/i18n/networkText';
import { useDeleteNetworkMutation, useMergeNetworksMutation } from '@/store/api/networksApi';
import type { Network } from '@/types/network';

import { useAppNavigation } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';
import { useShowMessage } from './useShowMessage';

export function useNetworkActions(network: Network) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const [mergeNetworks] = useMergeNetworksMutation();
  const [deleteNetwork] = useDeleteNetworkMutation();
  const name = formatNetworkName(network);

  function openRename() {
    navigation.navigate('NetworkRename', {
      networkId: network.id,
      customName: network.customName ?? '',
      automaticName: formatNetworkName({ ssid: network.ssid }),
    });
  }

  async function confirmMerge(knownNetwork: Network) {
    const isConfirmed = await requestConfirmation({
      title: t('network.merge.title'),
      message: t('network.merge.message', { name, knownName: formatNetworkName(knownNetwork) }),
      confirmLabel: t('network.merge.confirm'),
    });
    if (!isConfirmed) return;

    const { error } = await mergeNetworks({
      networkId: network.id,
      knownNetworkId: knownNetwork.id,
    });
    if (!error) showMessage(t('network.merge.done'));
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('network.delete.title', { name }),
      message: t('network.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteNetwork(network.id);
  }

  return { openRename, confirmMerge, confirmDeletion };
}
