import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { formatDate } from '@/i18n/dateText';
import { formatContents, formatSize } from '@/i18n/storageText';
import { CARD_PADDING, CONTENT_GAP } from '@/theme/spacing';
import type { StorageUsage } from '@/types/storage';

export function StorageUsageCard({ usage: { database, exportBytes } }: { usage: StorageUsage }) {
  const { t } = useTranslation();
  const { oldestScanAt } = database;

  return (
    <RowGroup>
      <View accessible style={styles.total}>
        <IconTile icon="database-outline" size={56} />
        <View style={styles.text}>
          <AppText variant="display" color="primary">
            {formatSize(database.sizeBytes + exportBytes)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('storage.usage.label')}
          </AppText>
        </View>
      </View>
      <Row
        title={formatContents(database)}
        details={[
          oldestScanAt !== null &&
            t('storage.usage.oldestScan', { date: formatDate(oldestScanAt) }),
        ]}
      />
      {exportBytes > 0 && (
        <Row
          title={t('storage.usage.exports', { size: formatSize(exportBytes) })}
          details={[t('storage.usage.exportsDetail')]}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP, padding: CARD_PADDING },
  text: { flex: 1 },
});
