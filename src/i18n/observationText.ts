import { listPortsInState } from '@/domain/network/listPortsInState';
import type { Observation } from '@/types/scan';

import { i18n } from './index';

/** "2 open ports". Null for this phone, whose ports are never probed. */
export function formatOpenPortCount({ ports, responseMethod }: Observation): string | null {
  if (responseMethod === 'self') return null;
  const count = listPortsInState(ports, 'open').length;
  const isUnchecked = count === 0 && ports.every(({ state }) => state === 'inconclusive');
  return isUnchecked
    ? i18n.t('scan.result.portsNotChecked')
    : i18n.t('scan.result.openPorts', { count });
}
