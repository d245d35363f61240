import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Footnote } from '@/components/shared/Footnote';
import { formatNetworkName } from '@/i18n/networkText';
import { useFindCurrentNetworkQuery, useListNetworksQuery } from '@/store/api/networksApi';
import { useGetWifiInfoQuery, useOpenUrlMutation } from '@/store/api/systemApi';

/**
 * Links to the current gateway. For a `networkId` that the phone has not joined there is no link,
 * since the same address would open another network's router.
 */
export function RouterLink({ networkId }: { networkId?: string }) {
  const { t } = useTranslation();
  const [openUrl] = useOpenUrlMutation();
  const gatewayIp = useGetWifiInfoQuery().data?.gatewayIp;
  const { data: currentNetwork, isLoading } = useFindCurrentNetworkQuery();
  const network = useListNetworksQuery().data?.find(({ id }) => id === networkId);
  if (isLoading) return null;

  if (network && network.id !== currentNetwork?.id) {
    return <Footnote text={t('guidance.otherNetwork', { network: formatNetworkName(network) })} />;
  }
  if (!gatewayIp) return <Footnote text={t('guidance.noGateway')} />;
  return (
    <Button
      variant="outlined"
      icon="open-in-new"
      label={t('guidance.open', { ip: gatewayIp })}
      onPress={() => openUrl(`http://${gatewayIp}/`)}
    />
  );
}
