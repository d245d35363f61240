import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Tone } from '@/theme/colors';
import { CARD_PADDING, CONTENT_GAP, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { IconTile } from './IconTile';
import { StatusChip, type StatusChipProps } from './StatusChip';

/** A longer label leaves too little width for the title, so its chip goes under the text. */
const MAX_TRAILING_CHIP_LENGTH = 12;

export interface RowProps {
  title: string;
  /** Secondary lines. Falsy entries are skipped. */
  details?: (string | null | undefined | false)[];
  icon?: IconName;
  iconTone?: Tone;
  chips?: StatusChipProps[];
  /** Defaults to a chevron in a pressable row that has no chips and no action. */
  trailing?: ReactNode;
  /** A second control, outside the row's own press area. */
  action?: IconButtonProps;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

function RowContent({
  title,
  details = [],
  icon,
  iconTone,
  chips = [],
  trailing,
  action,
  onPress,
}: RowProps) {
  const isCompact = useIsCompactLayout();
  const chipLength = chips.reduce((length, chip) => length + chip.label.length, 0);
  const areChipsTrailing = !isCompact && chipLength <= MAX_TRAILING_CHIP_LENGTH;
  const chipElements = chips.map((chip) => <StatusChip key={chip.label} {...chip} />);
  const hasChevron = onPress && trailing === undefined && chips.length === 0 && !action;

  return (
    <View style={[styles.content, action && styles.contentBeforeAction]}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {compact(details).map((detail, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ))}
        {!areChipsTrailing && chips.length > 0 && <View style={styles.chips}>{chipElements}</View>}
      </View>
      {areChipsTrailing && chipElements}
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </View>
  );
}

export function Row(props: RowProps) {
  const { action, role = 'button', isChecked, isExpanded, onPress, onLongPress } = props;
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role={role}
          aria-checked={isChecked}
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.main}
        >
          <RowContent {...props} />
        </TouchableRipple>
      ) : (
        <View accessible style={styles.main}>
          <RowContent {...props} />
        </View>
      )}
      {action && (
        <View style={styles.action}>
          <IconButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTENT_GAP,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  contentBeforeAction: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 3 },
  action: { marginHorizontal: 3 },
});
