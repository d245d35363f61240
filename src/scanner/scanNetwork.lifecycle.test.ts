import { CONNECT_TIMEOUT_MS, PROGRESS_INTERVAL_MS } from '@/config/scan';

import {
  findPort,
  FIREWALL_OPTIONS,
  IOS_OPTIONS,
  listIps,
  PHONE_IP,
  runSimulatedScan,
} from './testing/runSimulatedScan';
import { installFakeTimers, SimulatedLan } from './testing/SimulatedLan';

installFakeTimers();

const GATEWAY = { ip: '192.0.2.1', tcp: { 53: '' } };
const ICMP_ONLY_HOST = { ip: '192.0.2.150', otherPortOutcome: 'timeout' };
const TCP_ONLY_HOST = { ip: '192.0.2.210', ...FIREWALL_OPTIONS, tcp: { 8443: '' } };
const HOSTS = [GATEWAY, ICMP_ONLY_HOST, TCP_ONLY_HOST];

afterEach(() => jest.restoreAllMocks());

it('ends with every address probed and every socket closed', async () => {
  const scan = await runSimulatedScan(new SimulatedLan(HOSTS));

  expect(scan).toMatchObject({ hostsProbed: 254, hostsTotal: 254, leakedSocketCount: 0 });
});

describe('progress', () => {
  it('is reported at most once in each PROGRESS_INTERVAL_MS', async () => {
    const { reports } = await runSimulatedScan(new SimulatedLan(HOSTS));

    const intervals = reports.slice(1).map(({ timeMs }, index) => timeMs - reports[index].timeMs);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(PROGRESS_INTERVAL_MS);
  });

  it('is not reported after the result', async () => {
    const { reports, durationMs } = await runSimulatedScan(new SimulatedLan(HOSTS));

    expect(reports.at(-1).timeMs).toBeLessThanOrEqual(durationMs);
  });

  it('lists a host before its ports have results', async () => {
    const { reports } = await runSimulatedScan(new SimulatedLan([ICMP_ONLY_HOST]));

    const { hosts } = reports.find((report) => report.hosts.length === 2);
    expect(findPort(hosts[1], 22).state).toBe('inconclusive');
  });

  it('keeps the object identity of an unchanged host', async () => {
    const { reports, responders } = await runSimulatedScan(new SimulatedLan(HOSTS));

    expect(reports[0].hosts[1]).toBe(responders[0]);
  });

  it('marks the responders complete before the silent addresses are probed', async () => {
    const { reports } = await runSimulatedScan(new SimulatedLan(HOSTS, IOS_OPTIONS));

    const report = reports.find(({ areRespondersComplete }) => areRespondersComplete);
    expect(listIps(report.hosts)).toEqual([PHONE_IP, GATEWAY.ip, ICMP_ONLY_HOST.ip]);
    expect(report.hostsProbed).toBe(3);
  });

  it('lists only complete hosts once the responders are complete', async () => {
    const scan = await runSimulatedScan(new SimulatedLan(HOSTS, IOS_OPTIONS));

    const reports = scan.reports.filter(({ areRespondersComplete }) => areRespondersComplete);
    expect([...new Set(reports.flatMap(({ hosts }) => hosts))]).toEqual(scan.hosts);
  });
});

describe('cancellation', () => {
  it.each([51, 701, 3301, 20_001])(
    'at %i ms closes every socket within one connect timeout',
    async (abortTimeMs) => {
      const scan = await runSimulatedScan(new SimulatedLan(HOSTS, IOS_OPTIONS), { abortTimeMs });

      expect(scan.durationMs).toBeLessThanOrEqual(abortTimeMs + CONNECT_TIMEOUT_MS);
      expect(scan.leakedSocketCount).toBe(0);
    },
  );

  it.each([0, 51, 3301])('at %i ms stops all requests and progress', async (abortTimeMs) => {
    const lan = new SimulatedLan(HOSTS, IOS_OPTIONS);

    const { reports } = await runSimulatedScan(lan, { abortTimeMs });

    const events = [...lan.pings, ...lan.datagrams, ...lan.connections, ...reports];
    expect(events.filter(({ timeMs }) => timeMs >= abortTimeMs)).toEqual([]);
  });

  it('keeps finished ports and leaves the others inconclusive', async () => {
    const scan = await runSimulatedScan(new SimulatedLan(HOSTS), { abortTimeMs: 400 });

    expect(scan.responders.map((host) => findPort(host, 23).state)).toEqual([
      'closed',
      'inconclusive',
    ]);
    expect(scan.hostsProbed).toBe(2);
  });
});

describe('a failing transport', () => {
  const error = new Error('EPERM');
  const throwError = () => {
    throw error;
  };

  it.each([
    ['icmp', { openSession: throwError }],
    ['udp', { supportsMulticast: true, openSocket: throwError }],
    ['bonjour', { browseServices: throwError }],
    ['bonjour', { browseServices: () => throwError }],
  ])('(%s) is logged, and the scan completes', async (name, transport) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    const scan = await runSimulatedScan(new SimulatedLan([GATEWAY]), {
      wifi: { ip: '192.0.2.2', prefixLength: 28 },
      transports: { [name]: transport },
    });

    expect(scan).toMatchObject({ responders: [{ ip: GATEWAY.ip }], leakedSocketCount: 0 });
    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
  });
});
