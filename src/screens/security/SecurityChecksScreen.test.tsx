import { screen } from '@testing-library/react-native';

import { deleteDevice } from '@/services/devices/deleteDevice';
import { recordCancelledScan } from '@/services/scan/testing/partialScans';
import { findDevice } from '@/services/scan/testing/queries';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { openDevice, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER } from '@dev/testing/testHosts';

const TELNET_HOST = buildHost({ ip: '192.0.2.66', hostname: 'old-switch', openPorts: [23] });
const FILTERED_HOST = buildHost({
  ip: '192.0.2.120',
  hostname: 'office-pc',
  otherPortState: 'filtered',
});

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openSecurityChecks() {
  await renderApp(services);
  await pressButton('Covers only the checks that ran');
}

it('lists a failure before a warning', async () => {
  await recordScan(services, [PRINTER, TELNET_HOST]);

  await openSecurityChecks();

  const titles = screen.getAllByText(/port is open$/).map(({ props }) => props.children);
  expect(titles).toEqual(['Telnet port is open', 'Direct printing port is open']);
});

it('opens the device of a finding, which repeats the evidence and advice', async () => {
  await recordScan(services, [TELNET_HOST]);
  await openSecurityChecks();

  await pressButton('Telnet port is open');

  expect(screen.getByRole('heading', { name: 'old-switch' })).toBeVisible();
  expect(screen.getByText(/^Port 23 accepted a connection/)).toBeVisible();
  expect(screen.getByText(/^Telnet sends passwords unencrypted/)).toBeVisible();
});

it('opens the gateway from a network finding', async () => {
  services.wifi.setWifiInfo(buildWifiInfo({ security: 'open' }));
  await recordScan(services, [GATEWAY]);
  await openSecurityChecks();

  await pressButton('Wi-Fi encryption is weak or off');

  expect(screen.getByRole('heading', { name: 'Router' })).toBeVisible();
});

it('shows the finding of a deleted device without a link', async () => {
  await recordScan(services, [TELNET_HOST]);
  await deleteDevice(services, (await findDevice(services, 'old-switch')).id);

  await openSecurityChecks();

  expect(screen.getByText('old-switch · 192.0.2.66 · Deleted')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Telnet port is open' })).toBeNull();
});

it('expands a passed rule to the evidence of each device', async () => {
  await recordScan(services, [GATEWAY, PRINTER]);
  await openSecurityChecks();

  await pressControl('radio', 'Passed 16');
  await pressButton('Telnet');

  expect(screen.getAllByText('Port 23 refused the connection.')).toHaveLength(2);
});

it('does not call a network without findings secure', async () => {
  await recordScan(services, [GATEWAY]);

  await openSecurityChecks();

  expect(screen.getByText('No problems found')).toBeVisible();
  expect(screen.getByText(/secure/)).toHaveTextContent(/doesn’t certify/);
});

it('shows no score when every check is inconclusive', async () => {
  services.wifi.setWifiInfo(buildWifiInfo({ security: null }));
  await recordScan(services, [FILTERED_HOST]);

  await openSecurityChecks();

  expect(screen.getByText('Not enough evidence')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Inconclusive 10' })).toBeChecked();
});

it('marks the score of a cancelled scan as partial', async () => {
  await recordCancelledScan(services, [GATEWAY]);

  await openSecurityChecks();

  expect(screen.getByText('Partial score')).toBeVisible();
});

it('does not report a filtered device as free of problems', async () => {
  await recordScan(services, [FILTERED_HOST]);
  await renderApp(services);

  await openDevice('office-pc');

  expect(screen.getByText('Not enough evidence')).toBeVisible();
});
