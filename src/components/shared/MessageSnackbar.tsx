import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissMessage } from '@/store/slices/messageSlice';
import { radius, spacing } from '@/theme/spacing';

import { announceOnIos } from './announceOnIos';

const MESSAGE_DURATION_MS = 4000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 132;

export function MessageSnackbar() {
  const dispatch = useAppDispatch();
  const { text, sequenceNumber } = useAppSelector((state) => state.message);

  useEffect(() => {
    if (text === null) return;
    // An open keyboard would cover the message.
    Keyboard.dismiss();
    announceOnIos(text);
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
