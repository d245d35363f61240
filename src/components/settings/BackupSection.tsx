import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Footnote } from '@/components/shared/Footnote';
import { Notice } from '@/components/shared/Notice';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { ANDROID_BACKUP_QUOTA_BYTES, MAX_BACKUP_BYTES } from '@/config/storage';
import { useBackup } from '@/hooks/useBackup';
import { formatSize } from '@/i18n/storageText';

import { OperationRow } from './OperationRow';

export function BackupSection({ databaseBytes }: { databaseBytes: number }) {
  const { t } = useTranslation();
  const { startBackup, startRestore, failure, isSharing, isValidating, isRestoring } = useBackup();
  const quota = formatSize(ANDROID_BACKUP_QUOTA_BYTES);
  const hasQuota = Platform.OS === 'android';
  const isOverQuota = hasQuota && databaseBytes > ANDROID_BACKUP_QUOTA_BYTES;

  return (
    <Section title={t('storage.backup.section')}>
      {failure && (
        <Notice
          tone="error"
          icon="file-alert-outline"
          title={t(`storage.failures.${failure}.title`)}
          message={t(`storage.failures.${failure}.message`, {
            limit: formatSize(MAX_BACKUP_BYTES),
          })}
        />
      )}
      <RowGroup>
        <OperationRow
          icon="export-variant"
          title={t('storage.backup.title')}
          detail={t('storage.backup.detail')}
          runningDetail={t('storage.backup.running')}
          isRunning={isSharing}
          onPress={startBackup}
        />
        <OperationRow
          icon="backup-restore"
          title={t('storage.restore.title')}
          detail={t('storage.restore.detail')}
          runningDetail={t(isRestoring ? 'storage.restore.running' : 'storage.restore.checking')}
          isRunning={isValidating || isRestoring}
          onPress={startRestore}
        />
      </RowGroup>
      <Footnote text={t('storage.backup.footnote')} />
      {isOverQuota ? (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('storage.backup.overQuota.title')}
          message={t('storage.backup.overQuota.message', { quota })}
        />
      ) : (
        <Footnote
          text={t(`storage.backup.${hasQuota ? 'android' : 'system'}Footnote`, { quota })}
        />
      )}
    </Section>
  );
}
