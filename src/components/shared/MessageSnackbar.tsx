import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissMessage } from '@/store/slices/messageSlice';
import { radius, spacing } from '@/theme/spacing';

const MESSAGE_DURATION_MS = 4000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

export function MessageSnackbar() {
  const dispatch = useAppDispatch();
  const { text, sequenceNumber } = useAppSelector((state) => state.message);

  useEffect(() => {
    if (text === null) return;
    // An open keyboard would cover the message.
    Keyboard.dismiss();
    // The snackbar is a live region, which only Android announces.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text, sequenceNumber]);

  if (text === null) return null;

  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={MESSAGE_DURATION_MS}
      onDismiss={() => dispatch(dismissMessage())}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: radius.control, marginHorizontal: spacing.md },
});
