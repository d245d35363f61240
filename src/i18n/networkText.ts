import type { Network } from '@/types/network';
import type { NetworkSummary } from '@/types/scanViews';

import { i18n } from './index';
import { joinDetails } from './joinDetails';

export function formatNetworkName(network: Partial<Pick<Network, 'customName' | 'ssid'>>): string {
  return network.customName ?? network.ssid ?? i18n.t('network.unknown');
}

export function describeNetwork({
  gatewayIp,
  subnetCidr,
}: Pick<Network, 'gatewayIp' | 'subnetCidr'>): string {
  return joinDetails(gatewayIp && i18n.t('network.router', { ip: gatewayIp }), subnetCidr);
}

/** Tells networks with equal names apart in a list of options. */
export function describeNetworkOption({ deviceCount, subnetCidr }: NetworkSummary): string {
  return joinDetails(i18n.t('device.count', { count: deviceCount }), subnetCidr);
}
