import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import type { TestFailure } from '@/types/toolViews';

export function TestFailureNotice({ reason }: { reason: TestFailure }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={reason === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(`tools.failure.${reason}.title`)}
      message={t(`tools.failure.${reason}.message`)}
    />
  );
}
