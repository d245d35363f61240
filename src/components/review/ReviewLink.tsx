import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { listReviewQueue } from '@/domain/search/listReviewQueue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DeviceSummary } from '@/types/deviceViews';

/** Opens Device review. Renders nothing if none of `devices` is in the review queue. */
export function ReviewLink({ devices }: { devices: DeviceSummary[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const networkId = listReviewQueue(devices)[0]?.networkId;
  if (!networkId) return null;

  return (
    <RowGroup>
      <Row
        icon="tag-check-outline"
        title={t('inventory.review.title')}
        details={[t('inventory.review.detail')]}
        onPress={() => navigation.navigate('DeviceReview', { networkId })}
      />
    </RowGroup>
  );
}
