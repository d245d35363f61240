import { useTranslation } from 'react-i18next';

import { useDeleteToolResultMutation } from '@/store/api/toolsApi';

import { useConfirmation } from './useConfirmation';

/** Returns a function that deletes the result after a confirmation, and resolves with its success. */
export function useDeleteToolResult(resultId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [deleteToolResult] = useDeleteToolResultMutation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteResult.title'),
      message: t('history.deleteResult.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && !(await deleteToolResult(resultId)).error;
  };
}
