import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';

import { spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';

/** Reveals a Delete button. The row must offer deletion without the gesture too. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const colors = useColors();

  function renderDeleteButton(swipeable: SwipeableMethods) {
    function deleteRow() {
      swipeable.close();
      onDelete();
    }
    return (
      <TouchableRipple
        aria-hidden
        tabIndex={-1}
        onPress={deleteRow}
        style={[styles.button, { backgroundColor: colors.errorContainer }]}
      >
        <AppText variant="strong" color="error">
          {t('common.delete')}
        </AppText>
      </TouchableRipple>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
