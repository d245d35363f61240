import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnlockButton } from '@/hooks/useUnlockButton';
import { createTabAction } from '@/navigation/createTabAction';
import { getErrorCode } from '@/store/api/baseApi';

/** A `QueryView` that offers the plans when its query is refused for lack of access. */
export function ToolQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unlockButton = useUnlockButton();
  if (getErrorCode(props.query.error) !== 'accessLocked') return <QueryView {...props} />;

  return (
    <ScrollContent>
      <EmptyState
        icon="lock-outline"
        title={t('tools.locked.title')}
        message={t('tools.locked.message')}
      >
        <Button {...unlockButton} />
        <Button
          variant="text"
          label={t('tools.locked.history')}
          onPress={() => navigation.dispatch(createTabAction('HistoryTab', 'History', undefined))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
