import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { CARD_PADDING, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { announceOnIos } from './announceOnIos';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { ButtonGroup } from './ButtonGroup';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  buttons?: ButtonProps[];
}

export function Notice({ tone, icon, title, message, buttons }: NoticeProps) {
  const colors = useColors();
  useEffect(() => announceOnIos(title), [title]);

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.header}>
        <Icon name={icon} color={tone} />
        <AppText variant="strong" color={tone} role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {buttons && <ButtonGroup buttons={buttons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: CARD_PADDING, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
