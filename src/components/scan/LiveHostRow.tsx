import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_TYPE_ICONS } from '@/components/device/deviceIcons';
import { Row } from '@/components/shared/Row';
import { identifyDevice } from '@/domain/identification/identifyDevice';
import { selectName } from '@/domain/inventory/names';
import { listPortsInState } from '@/domain/network/listPortsInState';
import { formatDeviceName } from '@/i18n/deviceText';
import type { DiscoveredHost } from '@/types/probe';

interface LiveHostRowProps {
  host: DiscoveredHost;
  isGateway: boolean;
  areCluesComplete: boolean;
}

/** Shows what a host reports. Saved names appear only after matching, which needs the whole scan. */
export const LiveHostRow = memo(function LiveHostRow({
  host,
  isGateway,
  areCluesComplete,
}: LiveHostRowProps) {
  const { t } = useTranslation();
  const { clues } = host;
  const isThisPhone = host.responseMethod === 'self';
  const openPorts = listPortsInState(host.ports, 'open');
  const { deviceType, model } = identifyDevice({ clues, openPorts, isGateway, isThisPhone });
  const lastKnownName = selectName(clues)?.name ?? null;
  const isPending = !areCluesComplete && !lastKnownName && !model && deviceType === 'unknown';
  const name = formatDeviceName({
    customName: null,
    isThisPhone,
    lastKnownName,
    model,
    deviceType,
  });

  return (
    <Row
      icon={DEVICE_TYPE_ICONS[deviceType]}
      iconTone={isPending ? 'neutral' : 'primary'}
      title={isPending ? t('scan.progress.lookingForName') : name}
      details={[host.ip]}
    />
  );
});
