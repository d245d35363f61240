import { screen } from '@testing-library/react-native';

import { CHANNELS_POLL_INTERVAL_MS } from '@/config/tools';
import { SAMPLE_NEARBY_NETWORKS } from '@dev/sample/sampleNearbyNetworks';
import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, pressButton, pressControl } from '@dev/testing/renderApp';

import { advanceTimers, layOutChart, openTool } from './testing/toolActions';

const ADVICE = 'You’re on 6. Channel 11 is the least busy.';

let services;

const openChannels = () => openTool(services, /Nearby channels/);

beforeEach(() => {
  services = createTestServices();
  services.wifi.nearbyNetworks = SAMPLE_NEARBY_NETWORKS;
});

it('marks the connected network and names the least busy channel', async () => {
  await openChannels();

  expect(screen.getByText('Connected')).toBeVisible();
  expect(screen.getByText(ADVICE)).toBeVisible();
});

it('lists and charts the selected band', async () => {
  await openChannels();

  await pressControl('radio', '5 GHz');

  expect(screen.getByText('Channel 149 · 40 MHz wide')).toBeVisible();
  expect(layOutChart(/4 networks on 5 GHz/)).toHaveLength(4);
});

it('shows the age of cached results', async () => {
  services.wifi.nearbyNetworks = [{ ...SAMPLE_NEARBY_NETWORKS[0], ageMs: 190_000 }];

  await openChannels();

  expect(screen.getByText(/Updated 3 minutes ago/)).toBeVisible();
});

it('replaces the empty state after the next poll', async () => {
  services.wifi.nearbyNetworks = [];
  await openChannels();
  expect(screen.getByText('No networks seen yet')).toBeVisible();

  services.wifi.nearbyNetworks = SAMPLE_NEARBY_NETWORKS;
  await advanceTimers(CHANNELS_POLL_INTERVAL_MS);

  expect(screen.getByText(ADVICE)).toBeVisible();
});

it('stops polling in another tab', async () => {
  await openChannels();
  await openTab('Home');
  const getNearbyNetworks = jest.spyOn(services.wifi, 'getNearbyNetworks');

  await advanceTimers(3 * CHANNELS_POLL_INTERVAL_MS);

  expect(getNearbyNetworks).not.toHaveBeenCalled();
});

it('explains the iOS limit without asking for location', async () => {
  services.wifi.hasIosLimits = true;
  services.permissions.locationStatus = 'denied';

  await openChannels();

  expect(screen.getByRole('heading', { name: 'Not available on iPhone' })).toBeVisible();
});

it('lists networks once location is granted', async () => {
  services.permissions.locationStatus = 'denied';
  await openChannels();

  await pressButton('Allow location');

  expect(screen.getByText(ADVICE)).toBeVisible();
});

it('saves a snapshot that History opens', async () => {
  await openChannels();

  await pressButton('Save to History');
  await openTab('History');
  await pressButton(/10 networks/);

  expect(screen.getByText(ADVICE)).toBeVisible();
});
