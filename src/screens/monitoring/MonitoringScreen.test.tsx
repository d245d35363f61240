import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { deleteScan } from '@/services/history/deleteScan';
import { getSettings } from '@/services/settings/settings';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { createMonitoredServices, HOME_HOSTS, recordBackgroundRun } from '@dev/testing/monitoring';
import { recordScan } from '@dev/testing/recordScan';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
import { GATEWAY, VISITOR } from '@dev/testing/testHosts';

async function openMonitoring(services) {
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Alerts & monitoring');
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

it('starts with alerts on and monitoring off', async () => {
  await openMonitoring(createTestServices());

  expect(getSwitch('New-device alerts')).toBeChecked();
  expect(getSwitch('Monitoring')).not.toBeChecked();
});

describe('alerts', () => {
  it('stores the toggle', async () => {
    const services = createTestServices();
    await openMonitoring(services);

    await pressControl('switch', 'New-device alerts');

    expect((await getSettings(services)).newDeviceAlerts).toBe(false);
  });

  it('offers the system settings when notifications are blocked', async () => {
    const services = createTestServices();
    services.notifier.permissionStatus = 'blocked';
    await openMonitoring(services);

    await pressButton('Open phone settings');

    expect(services.permissions.systemSettingsOpenCount).toBe(1);
  });

  it('prompts while the system still allows a prompt', async () => {
    const services = createTestServices();
    services.notifier.permissionStatus = 'denied';
    await openMonitoring(services);

    await pressButton('Allow notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('turning monitoring on', () => {
  it('chooses the current network and registers the task', async () => {
    const services = createTestServices();
    await recordScan(services, HOME_HOSTS);
    await openMonitoring(services);

    await pressControl('switch', 'Monitoring');

    expect(getSwitch('Maple Street')).toBeChecked();
    expect(services.backgroundScheduler.intervalHours).toBe(6);
  });

  it('moves the switch before the setting is stored', async () => {
    const services = createTestServices();
    await recordScan(services, HOME_HOSTS);
    await openMonitoring(services);
    jest.spyOn(services.settingsStorage, 'setItem').mockImplementationOnce(() => delay(1000));

    await pressControl('switch', 'Monitoring');

    expect(getSwitch('Monitoring')).toBeChecked();
    expect(screen.queryByText('No network is monitored')).toBeNull();
    await flushUpdates(() => jest.advanceTimersByTimeAsync(1000));
  });

  it('moves the switch back when the setting cannot be stored', async () => {
    const services = createTestServices();
    await recordScan(services, HOME_HOSTS);
    await openMonitoring(services);
    jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressControl('switch', 'Monitoring');

    expect(getSwitch('Monitoring')).not.toBeChecked();
  });

  it('says when the network cannot be recognized', async () => {
    const services = createTestServices();
    await recordScan(services, [{ ...GATEWAY, clues: [] }]);
    await openMonitoring(services);

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('Maple Street can’t be recognized yet')).toBeVisible();
  });

  it('asks for Wi-Fi and stays off without it', async () => {
    const services = createTestServices();
    services.wifi.setWifiInfo(null);
    await openMonitoring(services);

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('Connect to your Wi-Fi first')).toBeVisible();
    expect(getSwitch('Monitoring')).not.toBeChecked();
  });

  it('runs the first scan in place and then succeeds', async () => {
    const services = createTestServices();
    services.scanProbe.hosts = HOME_HOSTS;
    await openMonitoring(services);
    await pressControl('switch', 'Monitoring');

    await pressButton('Scan and turn on');

    expect(getSwitch('Maple Street')).toBeChecked();
  });

  it('offers the system settings when the first scan is refused', async () => {
    const services = createTestServices();
    services.permissions.isLocalNetworkGranted = false;
    await openMonitoring(services);
    await pressControl('switch', 'Monitoring');

    await pressButton('Scan and turn on');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
    expect(services.backgroundScheduler.intervalHours).toBeNull();
  });

  it('opens the paywall while access is locked', async () => {
    const services = createTestServices();
    await recordScan(services, HOME_HOSTS);
    await endTrial(services);
    await openMonitoring(services);

    await pressControl('switch', 'Monitoring');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
    expect(services.backgroundScheduler.intervalHours).toBeNull();
  });
});

describe('with monitoring on', () => {
  let services;

  beforeEach(async () => {
    services = await createMonitoredServices();
  });

  it('registers a new interval and summarizes it in Settings', async () => {
    await openMonitoring(services);

    await pressControl('radio', '12 h');
    await pressButton('Back');

    expect(services.backgroundScheduler.intervalHours).toBe(12);
    expect(screen.getByText('Alerts on · checks about every 12 h')).toBeVisible();
  });

  it('unregisters the task when it is turned off, also while access is locked', async () => {
    await endTrial(services);
    await openMonitoring(services);

    await pressControl('switch', 'Monitoring');

    expect(services.backgroundScheduler.intervalHours).toBeNull();
  });

  it('says that runs are paused while access is locked', async () => {
    await endTrial(services);

    await openMonitoring(services);

    expect(screen.getByText('Monitoring is paused')).toBeVisible();
  });

  it('says when no network is monitored', async () => {
    await openMonitoring(services);

    await pressControl('switch', 'Maple Street');

    expect(screen.getByText('No network is monitored')).toBeVisible();
  });

  it('shows a run that ends after the app has returned', async () => {
    await openMonitoring(services);
    services.scanProbe.pauseNextScan();
    await flushUpdates(() => void recordBackgroundRun(services, [...HOME_HOSTS, VISITOR]));
    await flushUpdates(() => services.lifecycle.setState('foreground'));

    await flushUpdates(() => services.scanProbe.resumeScan());

    expect(screen.getByText(/^Today, .* · 1 new device$/)).toBeVisible();
  });

  it('opens the scan of the last run', async () => {
    await recordBackgroundRun(services, HOME_HOSTS);
    await openMonitoring(services);

    await pressButton(/no new devices/);

    expect(screen.getByRole('heading', { name: 'Scan result' })).toBeVisible();
  });

  it('shows only the time of a run whose scan was deleted', async () => {
    const { scan } = await recordBackgroundRun(services, HOME_HOSTS);
    await deleteScan(services, scan.id);

    await openMonitoring(services);

    expect(screen.getByText(/^Today, [^·]*$/)).toBeVisible();
  });

  it('gives the reason for a skipped run', async () => {
    services.wifi.setWifiInfo(null);
    await recordBackgroundRun(services, []);

    await openMonitoring(services);

    expect(screen.getByText('Skipped: you weren’t on Wi-Fi')).toBeVisible();
  });
});
