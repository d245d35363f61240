import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUpdateDeviceMutation } from '@/store/api/devicesApi';
import type { DeviceSummary } from '@/types/deviceViews';

import { ReviewStatusChips } from './ReviewStatusChips';

/** Saves the review status, and links an unknown or suspicious device to Router guidance. */
export function ReviewStatusSection({ device }: { device: DeviceSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateDevice] = useUpdateDeviceMutation();
  const { id: deviceId, reviewStatus } = device;

  return (
    <>
      <ReviewStatusChips
        value={reviewStatus}
        onChange={(value) => updateDevice({ deviceId, edits: { reviewStatus: value } })}
      />
      {(reviewStatus === 'unknown' || reviewStatus === 'suspicious') && (
        <RowGroup>
          <Row
            icon="router-wireless-settings"
            iconTone={reviewStatus === 'suspicious' ? 'error' : 'warning'}
            title={t('guidance.link.title')}
            details={[t('guidance.link.detail')]}
            onPress={() => navigation.navigate('RouterGuidance', { deviceId })}
          />
        </RowGroup>
      )}
    </>
  );
}
