import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanPickerSheet } from '@/components/scan/ScanPickerSheet';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDay, formatTime } from '@/i18n/dateText';
import { spacing } from '@/theme/spacing';
import type { Scan } from '@/types/scan';

interface ScanFieldProps {
  label: string;
  sheetTitle: string;
  scan: Scan;
  onSelect: (scanId: string) => void;
}

function ScanField({ label, sheetTitle, scan, onSelect }: ScanFieldProps) {
  const now = useCurrentTime();
  const sheet = useDisclosure();
  return (
    <View style={styles.field}>
      <Card onPress={sheet.open} style={styles.fieldContent}>
        <View style={styles.fieldLabel}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <Icon name="menu-down" size={18} />
        </View>
        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
          {formatDay(scan.startedAt, now)}
        </AppText>
        <AppText maxFontSizeMultiplier={1.3}>{formatTime(scan.startedAt)}</AppText>
      </Card>
      <ScanPickerSheet
        title={sheetTitle}
        disclosure={sheet}
        networkId={scan.networkId}
        selectedScanId={scan.id}
        onSelect={onSelect}
      />
    </View>
  );
}

interface ScanRangePickerProps {
  before: Scan;
  after: Scan;
  onChange: (range: { beforeScanId: string; afterScanId: string }) => void;
}

export function ScanRangePicker({ before, after, onChange }: ScanRangePickerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.range}>
      <ScanField
        label={t('changes.from')}
        sheetTitle={t('changes.pickBefore')}
        scan={before}
        onSelect={(beforeScanId) => onChange({ beforeScanId, afterScanId: after.id })}
      />
      <Icon name="arrow-right" size={18} />
      <ScanField
        label={t('changes.to')}
        sheetTitle={t('changes.pickAfter')}
        scan={after}
        onSelect={(afterScanId) => onChange({ beforeScanId: before.id, afterScanId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  fieldContent: { gap: 0 },
  fieldLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
