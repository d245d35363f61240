import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scan/ScanButton';
import { Hero } from '@/components/shared/Hero';
import { getSubnetCidr } from '@/domain/network/ipAddress';
import { describeNetwork, formatNetworkName } from '@/i18n/networkText';
import type { WifiInfo } from '@/types/wifi';

interface NetworkHeroProps {
  wifi: WifiInfo | null;
  customName: string | null;
}

export function NetworkHero({ wifi, customName }: NetworkHeroProps) {
  const { t } = useTranslation();
  return (
    <Hero
      icon={wifi ? 'wifi' : 'wifi-off'}
      title={wifi ? formatNetworkName({ customName, ssid: wifi.ssid }) : t('home.noWifi')}
      subtitle={
        wifi
          ? describeNetwork({ gatewayIp: wifi.gatewayIp, subnetCidr: getSubnetCidr(wifi) })
          : t('home.noWifiDetail')
      }
    >
      <ScanButton variant="header" />
    </Hero>
  );
}
