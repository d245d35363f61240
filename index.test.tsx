import '@/platform/testing/installNativeModuleMocks';

import { screen } from '@testing-library/react-native';

import { openExpoConnection } from '@/platform/openExpoConnection';
import { launchEntry } from '@/platform/testing/launchEntry';
import { openPortsByIp } from '@/platform/testing/socketModuleMocks';
import { flushUpdates, pressButton } from '@dev/testing/renderApp';

const MAX_SCAN_DURATION_MS = 20_000;

it('goes from the first launch through onboarding to a saved scan', async () => {
  openPortsByIp.set('192.0.2.1', [80]).set('192.0.2.5', []);
  process.env.EXPO_PUBLIC_API_URL = 'https://localhost';
  await launchEntry(require.resolve('./index'));

  await pressButton('Scan now');
  await flushUpdates(() => jest.advanceTimersByTimeAsync(MAX_SCAN_DURATION_MS));

  const connection = await openExpoConnection();
  const rows = await connection.queryRows(
    `SELECT ssid, status, ip FROM observations JOIN scans USING (scan_key)
     JOIN networks ON networks.id = network_id ORDER BY ip`,
  );
  const expectedIps = ['192.0.2.1', '192.0.2.10', '192.0.2.5'];
  expect(rows).toEqual(
    expectedIps.map((ip) => ({ ssid: 'Maple Street', status: 'completed', ip })),
  );
  expect(screen.getByText(/^192\.0\.2\.5/)).toBeVisible();
});
