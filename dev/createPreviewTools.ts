import { random } from 'es-toolkit';

import type { ApiClient } from '@/api/createApiClient';
import { createSpeedApi } from '@/api/createSpeedApi';
import type { RequestFailure } from '@/types/errors';
import type { SpeedApi } from '@/types/speedApi';

import type { FakeServices } from './fakes/createFakeServices';
import type { PanelAction, PanelSection } from './panel/types';
import { SAMPLE_NEARBY_NETWORKS } from './sample/sampleNearbyNetworks';

const getStableGatewayRttMs = () => random(2, 6);
const getStableServerRttMs = () => random(12, 19);
const getUnstableRttMs = () => (Math.random() < 0.08 ? null : random(20, 190));

interface Simulation {
  failure?: RequestFailure;
  getGatewayRttMs?: () => number | null;
  getServerRttMs?: () => number | null;
}

/** Tests use the dev server until a panel action selects a simulated connection. */
export function createPreviewTools(apiClient: ApiClient, fakes: FakeServices) {
  const devServerApi = createSpeedApi(apiClient);
  let selectedApi = devServerApi;
  fakes.wifi.nearbyNetworks = SAMPLE_NEARBY_NETWORKS;
  fakes.icmp.getRttMs = getStableGatewayRttMs;
  fakes.speedApi.mbps = { download: 248, upload: 41 };

  const speedApi: SpeedApi = {
    serverName: devServerApi.serverName,
    sendPing: (options) => selectedApi.sendPing(options),
    downloadBytes: (byteCount, options) => selectedApi.downloadBytes(byteCount, options),
    uploadBytes: (byteCount, options) => selectedApi.uploadBytes(byteCount, options),
  };

  function createSimulationAction(label: string, simulation: Simulation): PanelAction {
    return {
      label,
      run: () => {
        selectedApi = fakes.speedApi;
        fakes.speedApi.failure = simulation.failure ?? null;
        fakes.speedApi.getRttMs = simulation.getServerRttMs ?? getStableServerRttMs;
        fakes.icmp.getRttMs = simulation.getGatewayRttMs ?? getStableGatewayRttMs;
        return `Tests simulate: ${label}.`;
      },
    };
  }

  function selectDevServer(): string {
    selectedApi = devServerApi;
    fakes.icmp.getRttMs = getStableGatewayRttMs;
    return `Tests use ${apiClient.baseUrl}.`;
  }

  function toggleIosLimits(): string {
    fakes.wifi.hasIosLimits = !fakes.wifi.hasIosLimits;
    return `Radio values and nearby networks withheld: ${fakes.wifi.hasIosLimits}.`;
  }

  const section: PanelSection = {
    title: 'Tools',
    actions: [
      { label: 'Toggle iOS limits', run: toggleIosLimits },
      { label: 'Test the dev server', run: selectDevServer },
      createSimulationAction('Stable broadband', {}),
      createSimulationAction('Unstable Wi-Fi', {
        getGatewayRttMs: getUnstableRttMs,
        getServerRttMs: getUnstableRttMs,
      }),
      createSimulationAction('Unstable internet', { getServerRttMs: getUnstableRttMs }),
      createSimulationAction('Gateway ignores ping', { getGatewayRttMs: () => null }),
      createSimulationAction('Test server times out', { getServerRttMs: () => null }),
      createSimulationAction('Test server refuses', { failure: 'refused' }),
      createSimulationAction('Test server rate limit', { failure: 'rateLimited' }),
      createSimulationAction('Captive portal', { failure: 'foreignResponse' }),
    ],
  };
  return { services: { speedApi }, section };
}
