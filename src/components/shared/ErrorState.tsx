import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/types/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

export function ErrorState({ code, onRetry }: { code: ErrorCode; onRetry: () => void }) {
  const { t } = useTranslation();
  const title = t(`errors.${code}.title`);
  const message = t(`errors.${code}.message`);

  return (
    <ScrollContent>
      {code === 'notFound' ? (
        <EmptyState icon="delete-empty-outline" tone="neutral" title={title} message={message} />
      ) : (
        <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
