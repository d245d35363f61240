import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { CARD_PADDING, CONTENT_GAP, spacing } from '@/theme/spacing';

interface LegalTopicProps {
  icon: IconName;
  title: string;
  text: string;
}

export function LegalTopic({ icon, title, text }: LegalTopicProps) {
  return (
    <View style={styles.topic}>
      <View style={styles.header}>
        <IconTile icon={icon} size={32} />
        <AppText variant="strong" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.sm, padding: CARD_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', gap: CONTENT_GAP },
  title: { flex: 1 },
});
