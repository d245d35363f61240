import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/settings/BackupSection';
import { RetentionSection } from '@/components/settings/RetentionSection';
import { StorageUsageCard } from '@/components/settings/StorageUsageCard';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useGetStorageUsageQuery } from '@/store/api/storageApi';

export function StorageScreen() {
  const { t } = useTranslation();
  const query = useGetStorageUsageQuery();

  return (
    <Screen title={t('storage.title')}>
      <QueryView query={query}>
        {(usage) => (
          <ScrollContent>
            <StorageUsageCard usage={usage} />
            <RetentionSection />
            <BackupSection databaseBytes={usage.database.sizeBytes} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
