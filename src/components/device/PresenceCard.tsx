import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { formatDay } from '@/i18n/dateText';
import { useColors } from '@/theme/ThemeProvider';
import type { PresenceEntry } from '@/types/deviceViews';

/** One bar for each recent scan, from the second scan on. An absence is lower as well as paler. */
export function PresenceCard({ presence, now }: { presence: PresenceEntry[]; now: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const firstEntry = presence[0];
  const lastEntry = presence[presence.length - 1];
  if (!firstEntry || !lastEntry || firstEntry === lastEntry) return null;

  const presentCount = presence.filter((entry) => entry.isPresent).length;
  const presentStyle = { height: 22, backgroundColor: colors.primary };
  const absentStyle = { height: 8, backgroundColor: colors.border };

  return (
    <Card>
      <AppText variant="strong">
        {t('detail.history.presence', { presentCount, count: presence.length })}
      </AppText>
      <View aria-hidden style={styles.bars}>
        {presence.map(({ scanId, isPresent }) => (
          <View key={scanId} style={[styles.bar, isPresent ? presentStyle : absentStyle]} />
        ))}
      </View>
      <View style={styles.axis}>
        {[firstEntry, lastEntry].map(({ startedAt }, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {formatDay(startedAt, now)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
