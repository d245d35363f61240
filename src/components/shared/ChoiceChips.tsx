import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';

/** Gives two equal columns in a compact layout, and one at the largest font scales. */
const GRID_CELL_WIDTH = 115;

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Scrolls to the screen's edges on one line. Otherwise the chips fill the width and wrap. */
  isScrollable?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceChipsProps<Value>) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isGrid = useIsCompactLayout() && !isScrollable && options.length % 2 === 0;
  const selectedColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedColors = { backgroundColor: colors.surface, borderColor: colors.border };

  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={({ pressed }) => [
          styles.touchArea,
          isGrid && { flexBasis: GRID_CELL_WIDTH * fontScale },
          pressed && styles.pressed,
        ]}
      >
        <View
          style={[
            styles.chip,
            isScrollable && styles.scrollableChip,
            isSelected ? selectedColors : unselectedColors,
          ]}
        >
          <AppText variant="label" color={isSelected ? 'primary' : 'text'} isCentered>
            {option.label}
          </AppText>
        </View>
      </Pressable>
    );
  });

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapped]}
    >
      {chips}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  group: { flexDirection: 'row', columnGap: 6 },
  inset: { paddingHorizontal: spacing.md },
  wrapped: { flexWrap: 'wrap' },
  touchArea: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pressed: { opacity: 0.6 },
  chip: { borderWidth: 1, borderRadius: radius.pill, paddingHorizontal: 5, paddingVertical: 7 },
  scrollableChip: { paddingHorizontal: 10 },
});
