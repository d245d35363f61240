import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/hooks/useConfirmation';
import { useLongOperation } from '@/hooks/useLongOperation';
import { useShowMessage } from '@/hooks/useShowMessage';
import { deleteAllData } from '@/services/storage/deleteAllData';
import { TAG_TYPES } from '@/store/api/baseApi';

import { OperationRow } from './OperationRow';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const [runDeletion, { isRunning }] = useLongOperation(deleteAllData, TAG_TYPES);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('storage.deleteAll.confirmTitle'),
      message: t('storage.deleteAll.confirmMessage'),
      confirmLabel: t('storage.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const hasFailed = (await runDeletion()) === null;
    showMessage(t(hasFailed ? 'storage.deleteAll.failed' : 'storage.deleteAll.done'));
  }

  return (
    <OperationRow
      icon="trash-can-outline"
      iconTone="error"
      title={t('storage.deleteAll.title')}
      detail={t('storage.deleteAll.detail')}
      runningDetail={t('storage.deleteAll.running')}
      isRunning={isRunning}
      onPress={confirmDeletion}
    />
  );
}
