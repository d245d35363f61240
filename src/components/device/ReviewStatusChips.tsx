import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { REVIEW_STATUSES, type ReviewStatus } from '@/types/device';

interface ReviewStatusChipsProps {
  value: ReviewStatus;
  onChange: (value: ReviewStatus) => void;
}

export function ReviewStatusChips({ value, onChange }: ReviewStatusChipsProps) {
  const { t } = useTranslation();
  const options = REVIEW_STATUSES.map((status) => ({
    value: status,
    label: t(`device.reviewStatus.${status}`),
  }));
  return (
    <ChoiceChips
      label={t('device.reviewStatus.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
