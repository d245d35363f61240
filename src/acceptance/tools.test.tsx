import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, renderApp } from '@dev/testing/renderApp';

it('12. Offline tools: disables the speed test and shows a message', async () => {
  const services = createTestServices();
  services.wifi.setMobileData(false);
  services.wifi.setWifiInfo(null);
  await renderApp(services);

  await openTab('Tools');

  expect(screen.getByRole('button', { name: 'Run test' })).toBeDisabled();
  expect(screen.getByText(/Connect to Wi-Fi or turn on mobile data/)).toBeVisible();
});
