import { AppState } from 'react-native';

import { requestLocalNetwork } from './requestLocalNetwork';
import { buildNativeWifiInfo, LocalNetwork, resetLocalNetwork } from './testing/localNetworkMock';

jest.mock('../../modules/local-network', () => jest.requireActual('./testing/localNetworkMock'));

beforeEach(() => {
  jest.useFakeTimers();
  resetLocalNetwork();
  AppState.currentState = 'active';
  LocalNetwork.getWifiInfo.mockResolvedValue(buildNativeWifiInfo());
  LocalNetwork.requestLocalNetworkPermission.mockResolvedValue(true);
});

it('returns true without a delay when access is granted', async () => {
  expect(await requestLocalNetwork()).toBe(true);
});

it('tests an address that is neither the phone nor a DNS server', async () => {
  const wifi = buildNativeWifiInfo({ ip: '192.0.2.2', dnsServers: ['192.0.2.1'] });
  LocalNetwork.getWifiInfo.mockResolvedValue(wifi);

  await requestLocalNetwork();

  expect(LocalNetwork.requestLocalNetworkPermission).toHaveBeenCalledWith('192.0.2.3');
});

it('waits for the answer while the prompt is open', async () => {
  LocalNetwork.requestLocalNetworkPermission.mockResolvedValue(false);
  const isGranted = requestLocalNetwork();
  AppState.currentState = 'inactive';
  await jest.advanceTimersByTimeAsync(30_000);

  LocalNetwork.requestLocalNetworkPermission.mockResolvedValue(true);
  AppState.currentState = 'active';
  await jest.runAllTimersAsync();

  expect(await isGranted).toBe(true);
});

it.each(['active', 'background'])('returns false when denied in the %s state', async (state) => {
  AppState.currentState = state;
  LocalNetwork.requestLocalNetworkPermission.mockResolvedValue(false);

  const isGranted = requestLocalNetwork();
  await jest.runAllTimersAsync();

  expect(await isGranted).toBe(false);
});

it('does not report a denial without Wi-Fi', async () => {
  LocalNetwork.getWifiInfo.mockResolvedValue(null);

  expect(await requestLocalNetwork()).toBe(true);
  expect(LocalNetwork.requestLocalNetworkPermission).not.toHaveBeenCalled();
});
