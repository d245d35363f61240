import { useTranslation } from 'react-i18next';

import { CopyRow } from '@/components/shared/CopyRow';
import { Row } from '@/components/shared/Row';
import { isPrivateMacAddress } from '@/domain/network/macAddress';
import { joinDetails } from '@/i18n/joinDetails';

export function MacAddressRow({ macAddress }: { macAddress: string | null }) {
  const { t } = useTranslation();
  const label = t('detail.macAddress');

  if (macAddress === null) {
    return (
      <Row
        title={t('common.notAvailable')}
        details={[joinDetails(label, t('detail.macUnavailable'))]}
      />
    );
  }
  const detail = joinDetails(label, isPrivateMacAddress(macAddress) && t('detail.macPrivate'));
  return <CopyRow value={macAddress.toUpperCase()} label={label} detail={detail} />;
}
