import * as ServiceDiscovery from '@inthepocket/react-native-service-discovery';
import { Platform } from 'react-native';

import serviceTypes from '@/config/bonjourServiceTypes.json';

import { bonjourBrowser } from './bonjourBrowser';

jest.mock('@inthepocket/react-native-service-discovery', () => ({
  addEventListener: jest.fn(),
  startSearch: jest.fn(),
  stopSearch: jest.fn(),
}));

const removeListener = jest.fn();
const activeSearches = new Set();
let peakSearchCount;

function emitService(overrides = {}) {
  const [, listener] = ServiceDiscovery.addEventListener.mock.lastCall;
  listener({
    name: 'Office printer',
    type: '_ipp._tcp.',
    domain: 'local.',
    hostName: 'printer.local.',
    addresses: ['fe80::1', '192.0.2.30'],
    port: 631,
    txt: { ty: 'LaserJet' },
    ...overrides,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  activeSearches.clear();
  peakSearchCount = 0;
  ServiceDiscovery.addEventListener.mockReturnValue({ remove: removeListener });
  ServiceDiscovery.stopSearch.mockImplementation(async (name) => activeSearches.delete(name));
  ServiceDiscovery.startSearch.mockImplementation(async (name) => {
    peakSearchCount = Math.max(peakSearchCount, activeSearches.add(name).size);
  });
});

afterEach(() => jest.clearAllTimers());

it('searches by the name without underscore and protocol', () => {
  bonjourBrowser.browseServices(['_pdl-datastream._tcp'], jest.fn());

  expect([...activeSearches]).toEqual(['pdl-datastream']);
});

it('reports a service without trailing dots or IPv6 addresses', () => {
  const onService = jest.fn();
  bonjourBrowser.browseServices(['_ipp._tcp'], onService);

  emitService();

  expect(onService).toHaveBeenCalledWith({
    instanceName: 'Office printer',
    serviceType: '_ipp._tcp',
    hostname: 'printer.local',
    addresses: ['192.0.2.30'],
    port: 631,
    txt: { ty: 'LaserJet' },
  });
});

it('reports a withheld hostname as null', () => {
  const onService = jest.fn();
  bonjourBrowser.browseServices(['_ipp._tcp'], onService);

  emitService({ hostName: null });

  expect(onService).toHaveBeenCalledWith(expect.objectContaining({ hostname: null }));
});

it("searches every type, in batches below Android's request limit", () => {
  bonjourBrowser.browseServices(serviceTypes, jest.fn());

  jest.advanceTimersByTime(3000);

  expect(new Set(ServiceDiscovery.startSearch.mock.calls.flat()).size).toBe(serviceTypes.length);
  expect(peakSearchCount).toBe(Platform.OS === 'android' ? 7 : serviceTypes.length);
});

it('leaves no search or listener after stopping', () => {
  const stopBrowsing = bonjourBrowser.browseServices(serviceTypes, jest.fn());
  jest.advanceTimersByTime(1500);

  stopBrowsing();
  jest.advanceTimersByTime(5000);

  expect(activeSearches.size).toBe(0);
  expect(removeListener).toHaveBeenCalledTimes(1);
});

it('logs a failed search and continues with the other types', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  ServiceDiscovery.startSearch.mockRejectedValueOnce(new Error('FAILURE_INTERNAL_ERROR'));

  bonjourBrowser.browseServices(['_ipp._tcp', '_hap._tcp'], jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect([...activeSearches]).toEqual(['hap']);
  expect(warn).toHaveBeenCalledTimes(1);
});
