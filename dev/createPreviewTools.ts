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
// TCP retransmits, so a lost request arrives late. Null would fail a test at its first request.
const getUnstableServerRttMs = () => getUnstableRttMs() ?? 3000;

interface Simulation {
  failure?: RequestFailure;
  getGatewayRttMs?: () => number | null;
  getServerRttMs?: () => number | null;
}

/** Tests use the dev server until a panel action selects a simulated connection. */
export function createPreviewTools(apiClient: ApiClient, fakes: FakeServices) {
  const devServerApi = createSpeedApi(apiClient);
  let activeSimulation: Simulation | null = null;
  const getApi = () => (activeSimulation ? fakes.speedApi : devServerApi);
  fakes.wifi.nearbyNetworks = SAMPLE_NEARBY_NETWORKS;
  fakes.icmp.getRttMs = getStableGatewayRttMs;
  fakes.speedApi.mbps = { download: 248, upload: 41 };

  const speedApi: SpeedApi = {
    serverName: devServerApi.serverName,
    sendPing: (options) => getApi().sendPing(options),
    downloadBytes: (byteCount, options) => getApi().downloadBytes(byteCount, options),
    uploadBytes: (byteCount, options) => getApi().uploadBytes(byteCount, options),
  };

  function createSimulationAction(label: string, simulation: Simulation): PanelAction {
    return {
      label,
      isActive: () => activeSimulation === simulation,
      run: () => {
        activeSimulation = simulation;
        fakes.speedApi.failure = simulation.failure ?? null;
        fakes.speedApi.getRttMs = simulation.getServerRttMs ?? getStableServerRttMs;
        fakes.icmp.getRttMs = simulation.getGatewayRttMs ?? getStableGatewayRttMs;
        return `Tests simulate: ${label}.`;
      },
    };
  }

  function selectDevServer(): string {
    activeSimulation = null;
    fakes.icmp.getRttMs = getStableGatewayRttMs;
    return `Tests use ${apiClient.baseUrl}.`;
  }

  function toggleIosLimits(): string {
    fakes.wifi.hasIosLimits = !fakes.wifi.hasIosLimits;
    return `Radio values and nearby networks withheld: ${fakes.wifi.hasIosLimits}.`;
  }

  const section: PanelSection = {
    title: 'Tools',
    description:
      'Hide what an iPhone hides, and choose the connection that the speed and stability tests measure.',
    actions: [
      { label: 'Toggle iOS limits', run: toggleIosLimits, isActive: () => fakes.wifi.hasIosLimits },
      { label: 'Test the dev server', run: selectDevServer, isActive: () => !activeSimulation },
      createSimulationAction('Stable broadband', {}),
      createSimulationAction('Unstable Wi-Fi', {
        getGatewayRttMs: getUnstableRttMs,
        getServerRttMs: getUnstableServerRttMs,
      }),
      createSimulationAction('Unstable internet', { getServerRttMs: getUnstableServerRttMs }),
      createSimulationAction('Gateway ignores ping', { getGatewayRttMs: () => null }),
      createSimulationAction('Test server times out', { getServerRttMs: () => null }),
      createSimulationAction('Test server refuses', { failure: 'refused' }),
      createSimulationAction('Test server rate limit', { failure: 'rateLimited' }),
      createSimulationAction('Captive portal', { failure: 'foreignResponse' }),
    ],
  };
  return { services: { speedApi }, section };
}
