import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRestoreMessage } from '@/i18n/storageText';
import { discardBackup, pickBackup } from '@/services/backup/pickBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { shareBackup } from '@/services/backup/shareBackup';
import { TAG_TYPES } from '@/store/api/baseApi';
import type { BackupDefect, ValidatedBackup } from '@/types/backup';

import { useConfirmation } from './useConfirmation';
import { useLongOperation } from './useLongOperation';
import { useShowMessage } from './useShowMessage';

type BackupFailure = BackupDefect | 'databaseOversized';

export function useBackup() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [runShare, { isRunning: isSharing }] = useLongOperation(shareBackup, ['Inventory']);
  const [runPick, { isRunning: isValidating }] = useLongOperation(pickBackup);
  const [runRestore, { isRunning: isRestoring }] = useLongOperation(restoreBackup, TAG_TYPES);
  const [runDiscard] = useLongOperation(discardBackup, ['Inventory']);
  const isBusy = isSharing || isValidating || isRestoring;

  async function startBackup() {
    if (isBusy) return;
    setFailure(null);
    const outcome = await runShare();
    if (outcome === null) showMessage(t('storage.backup.failed'));
    else if (outcome.kind === 'oversized') setFailure('databaseOversized');
  }

  async function confirmRestore(backup: ValidatedBackup) {
    const isConfirmed = await requestConfirmation({
      title: t('storage.restore.confirmTitle'),
      message: formatRestoreMessage(backup),
      confirmLabel: t('storage.restore.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      await runDiscard(backup);
      return;
    }
    const hasFailed = (await runRestore(backup)) === null;
    showMessage(t(hasFailed ? 'storage.restore.failed' : 'storage.restore.done'));
  }

  async function startRestore() {
    if (isBusy) return;
    setFailure(null);
    const outcome = await runPick();
    if (outcome?.kind === 'rejected') setFailure(outcome.defect);
    if (outcome?.kind === 'validated') await confirmRestore(outcome.backup);
  }

  return { startBackup, startRestore, failure, isSharing, isValidating, isRestoring };
}
