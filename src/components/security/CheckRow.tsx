import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { isFinding } from '@/domain/security/outcomes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinDetails } from '@/i18n/joinDetails';
import { describeEvidence, formatCheckSubject } from '@/i18n/securityText';
import type { CheckEntry } from '@/types/securityViews';

import { FindingRow } from './FindingRow';

interface CheckRowProps {
  check: CheckEntry;
  gatewayDeviceId: string | null;
}

/** Opens the check's device. A network check opens the gateway, or Router guidance without one. */
export function CheckRow({ check, gatewayDeviceId }: CheckRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { host } = check;
  const isDeleted = host?.device.deleted;
  const deviceId = host ? host.device.id : gatewayDeviceId;

  function openSubject() {
    if (deviceId === null) navigation.navigate('RouterGuidance');
    else navigation.navigate('DeviceDetail', { deviceId });
  }

  const onPress = isDeleted ? undefined : openSubject;
  const name = formatCheckSubject(check);
  const address = joinDetails(host?.ip, isDeleted && t('device.deleted'));
  return isFinding(check) ? (
    <FindingRow check={check} subject={joinDetails(name, address)} onPress={onPress} />
  ) : (
    <Row title={name} details={[address, describeEvidence(check.evidence)]} onPress={onPress} />
  );
}
