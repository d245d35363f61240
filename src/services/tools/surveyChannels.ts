import { listAccessPoints } from '@/domain/tools/accessPoints';
import { findChannel } from '@/domain/tools/channels';
import { type AccessServices, requireAccess } from '@/services/entitlement/access';
import type { Services } from '@/types/services';
import type { ChannelOutcome } from '@/types/toolViews';

import { hasLocationAccess } from './hasLocationAccess';

export async function surveyChannels(
  services: AccessServices & Pick<Services, 'clock' | 'permissions' | 'wifi'>,
): Promise<ChannelOutcome> {
  await requireAccess(services);
  const networks = await services.wifi.getNearbyNetworks();
  if (networks === null) return { kind: 'unsupported' };
  if (!(await hasLocationAccess(services))) return { kind: 'locationRequired' };

  const wifiInfo = await services.wifi.getWifiInfo();
  const accessPoints = listAccessPoints(networks, wifiInfo);
  if (accessPoints.length === 0) return { kind: 'empty' };

  const currentChannel = wifiInfo && findChannel(wifiInfo.frequencyMhz);
  const observedAt = services.clock.getTime() - Math.min(...networks.map(({ ageMs }) => ageMs));
  return { kind: 'available', survey: { accessPoints, currentChannel, observedAt } };
}
