import { delay, range } from 'es-toolkit';
import { AppState } from 'react-native';

import { convertIpToNumber, convertNumberToIp } from '@/domain/network/ipAddress';
import type { WifiInfo } from '@/types/wifi';

import { LocalNetwork } from '../../modules/local-network';
import { wifiService } from './wifiService';

/** Also the time that iOS gets to present the prompt. */
const PROMPT_POLL_INTERVAL_MS = 1000;
const MAX_CANDIDATE_ADDRESSES = 8;

/** Access to the phone itself or to a DNS server needs no permission, so it would prove nothing. */
function findTestAddress(wifi: WifiInfo): string | undefined {
  const subnetSize = 2 ** (32 - wifi.prefixLength);
  const subnetStart = Math.floor(convertIpToNumber(wifi.ip) / subnetSize) * subnetSize;
  const exemptAddresses = [wifi.ip, ...wifi.dnsServers];
  return range(1, Math.min(subnetSize - 1, MAX_CANDIDATE_ADDRESSES + 1))
    .map((offset) => convertNumberToIp(subnetStart + offset))
    .find((ip) => !exemptAddresses.includes(ip));
}

/** The app is `inactive` while a system prompt covers it. */
async function waitForPromptAnswer(): Promise<void> {
  do {
    await delay(PROMPT_POLL_INTERVAL_MS);
  } while (AppState.currentState === 'inactive');
}

/** iOS only. True without Wi-Fi, where the system can neither prompt nor deny. */
export async function requestLocalNetwork(): Promise<boolean> {
  const wifi = await wifiService.getWifiInfo();
  const ip = wifi && findTestAddress(wifi);
  if (!ip || (await LocalNetwork.requestLocalNetworkPermission(ip))) return true;

  // An unanswered prompt also reads as denied.
  await waitForPromptAnswer();
  return LocalNetwork.requestLocalNetworkPermission(ip);
}
