import { useTranslation } from 'react-i18next';

import { CopyRow } from '@/components/shared/CopyRow';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { formatDeviceName } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { DeviceDetail } from '@/types/deviceViews';

import { MacAddressRow } from './MacAddressRow';

/** The addresses, maker and model, and how the latest scan recognized the device. */
export function DeviceFacts({ device }: { device: DeviceDetail }) {
  const { t } = useTranslation();
  const { maker, matchMethod } = device;
  const model = device.model === formatDeviceName(device) ? null : device.model;

  return (
    <RowGroup>
      {device.addresses.map((ip) => (
        <CopyRow key={ip} value={ip} label={t('detail.ipAddress')} />
      ))}
      <MacAddressRow macAddress={device.macAddress} />
      {model !== null && (
        <Row
          title={model}
          details={[joinDetails(t('detail.model'), maker && t('detail.madeBy', { maker }))]}
        />
      )}
      {model === null && maker !== null && <Row title={maker} details={[t('detail.maker')]} />}
      {!device.identityUnconfirmed && (
        <Row
          title={t(`detail.match.${matchMethod}.title`)}
          details={[t(`detail.match.${matchMethod}.detail`)]}
          trailing={matchMethod !== 'new' && <Icon name="check-decagram" color="success" />}
        />
      )}
    </RowGroup>
  );
}
