import { screen } from '@testing-library/react-native';

import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

const TELNET_HOST = buildHost({ ip: '192.0.2.66', hostname: 'old-switch', openPorts: [23] });
const FILTERED_HOST = buildHost({
  ip: '192.0.2.120',
  hostname: 'office-pc',
  otherPortState: 'filtered',
});

it('6. Inconclusive checks: lists a filtered device and leaves it out of the score', async () => {
  const services = createTestServices();
  await recordScan(services, [TELNET_HOST]);
  await renderApp(services);
  expect(screen.getByLabelText('Security score: 82 out of 100')).toBeVisible();

  services.scanProbe.hosts = [TELNET_HOST, FILTERED_HOST];
  await pressButton('Scan now');
  await pressButton('1 problem to fix');
  await pressControl('radio', 'Inconclusive 9');
  await pressButton('Telnet');

  expect(screen.getByText(/^9 of 18 checks gave an answer/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'office-pc' })).toHaveTextContent(
    /Port 23 didn’t answer/,
  );
  expect(screen.getByLabelText('Security score: 82 out of 100')).toBeVisible();
});
