import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordToolResult } from '@dev/testing/recordToolResult';
import { openTab, pressButton } from '@dev/testing/renderApp';

import { advanceTimers, layOutChart, openTool } from './testing/toolActions';

const TEST_DURATION_MS = 17_000;

let services;

beforeEach(() => {
  services = createTestServices();
  services.speedApi.mbps = { download: 20, upload: 10 };
});

it('shows the latency and the phase during the download', async () => {
  await openTool(services, 'Run test');

  await advanceTimers(3000);

  expect(screen.getByRole('progressbar', { name: 'Measuring download…' })).toBeVisible();
  expect(screen.getByLabelText('14 ms latency')).toBeVisible();
  expect(layOutChart(/Upload: Not measured/)).toHaveLength(2);
});

it('shows the finished result on the Tools tab', async () => {
  await openTool(services, 'Run test');
  await advanceTimers(TEST_DURATION_MS);

  await pressButton('Back');

  expect(screen.getByLabelText('20 Mbps down')).toBeVisible();
});

it.each([
  ['the cancel button', () => pressButton('Cancel')],
  ['going back', () => pressButton('Back')],
  ['another tab', () => openTab('Home')],
])('is cancelled by %s', async (_name, interruptTest) => {
  await openTool(services, 'Run test');

  await interruptTest();

  expect(screen.getByText('Test cancelled. Nothing was saved.')).toBeOnTheScreen();
  expect(services.speedApi.pendingTransferCount).toBe(0);
});

it('sends nothing when the user declines mobile data', async () => {
  services.wifi.setWifiInfo(null);
  await openTool(services, 'Run test');

  await pressButton('Cancel');

  expect(services.speedApi.pingCount).toBe(0);
});

it('runs on mobile data after a confirmation', async () => {
  services.wifi.setWifiInfo(null);
  await openTool(services, 'Run test');

  await pressButton('Use mobile data');
  await advanceTimers(TEST_DURATION_MS);
  await openTab('History');

  expect(screen.getByRole('button', { name: /Speed test/ })).toHaveTextContent(/Mobile data/);
});

it('explains a captive portal and offers a retry', async () => {
  services.speedApi.failure = 'foreignResponse';

  await openTool(services, 'Run test');

  expect(screen.getByText('This network may need you to sign in')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('opens an earlier result', async () => {
  await recordToolResult(services);
  await openTool(services, /Today.*Maple Street/);

  await pressButton(/248 Mbps down · 41 up/);

  expect(screen.getByText('Test server: api.example.com')).toBeVisible();
});

it('draws no empty chart after a failure', async () => {
  services.speedApi.failure = 'refused';

  await openTool(services, 'Run test');

  expect(screen.queryByRole('img', { name: /^Chart of speed/ })).toBeNull();
});
