import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { darkColors } from '@/theme/colors';
import { CONTENT_GAP } from '@/theme/spacing';
import type { NotificationBatch } from '@/types/services';
import { PanelButton } from '@dev/panel/PanelButton';

import type { BrowserNotifier } from './BrowserNotifier';

/** Stands in for the system's notification tray. It takes its own space, so it covers no control. */
export function NotificationBanner({ notifier }: { notifier: BrowserNotifier }) {
  const [batch, setBatch] = useState<NotificationBatch>();
  useEffect(() => notifier.batchListeners.add(setBatch), [notifier]);
  if (!batch) return null;

  const dismissBanner = () => void notifier.dismissNotifications();
  const openTarget = () => {
    notifier.tapNotification(batch);
    dismissBanner();
  };

  return (
    <View role="alert" style={styles.banner}>
      <Pressable
        role="button"
        aria-label="Open notification"
        onPress={openTarget}
        style={styles.content}
      >
        <Text style={styles.source}>Notification from Netroster</Text>
        <Text style={styles.title}>{batch.title}</Text>
        <Text style={styles.body}>{batch.body}</Text>
      </Pressable>
      <PanelButton label="Clear" onPress={dismissBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTENT_GAP,
    padding: CONTENT_GAP,
    backgroundColor: darkColors.surface,
  },
  content: { flex: 1, gap: 2 },
  source: { color: darkColors.primary, fontSize: 12 },
  title: { color: darkColors.text, fontWeight: 'bold' },
  body: { color: darkColors.secondaryText },
});
