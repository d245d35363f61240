import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { MacAddressRow } from '@/components/device/MacAddressRow';
import { GuidanceStep } from '@/components/guidance/GuidanceStep';
import { RouterLink } from '@/components/guidance/RouterLink';
import { CopyRow } from '@/components/shared/CopyRow';
import { Notice } from '@/components/shared/Notice';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { formatDeviceName } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { TabScreenProps } from '@/navigation/types';
import { useGetDeviceDetailQuery } from '@/store/api/devicesApi';

const STEPS = ['adminPage', 'findDevice', 'block', 'password'] as const;

export function RouterGuidanceScreen({ route }: TabScreenProps<'RouterGuidance'>) {
  const { t } = useTranslation();
  const { data: device } = useGetDeviceDetailQuery(route.params?.deviceId ?? skipToken);

  const deviceAddresses = device && (
    <RowGroup>
      <CopyRow
        value={device.ip}
        label={t('detail.ipAddress')}
        detail={joinDetails(t('detail.ipAddress'), formatDeviceName(device))}
      />
      <MacAddressRow macAddress={device.macAddress} />
    </RowGroup>
  );

  return (
    <Screen title={t('guidance.title')}>
      <ScrollContent>
        <Notice
          tone="info"
          icon="information-outline"
          title={t('guidance.intro.title')}
          message={t('guidance.intro.message')}
        />
        {STEPS.map((step, index) => (
          <GuidanceStep
            key={step}
            stepNumber={index + 1}
            title={t(`guidance.step.${step}.title`)}
            detail={t(`guidance.step.${step}.detail`)}
          >
            {step === 'adminPage' && <RouterLink networkId={device?.networkId} />}
            {step === 'findDevice' && deviceAddresses}
          </GuidanceStep>
        ))}
      </ScrollContent>
    </Screen>
  );
}
