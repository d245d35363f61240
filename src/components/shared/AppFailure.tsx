import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/ThemeProvider';
import type { ErrorCode } from '@/types/errors';

import { ErrorState } from './ErrorState';

/** A full-screen error for when the navigator cannot be shown. */
export function AppFailure({ code, onRetry }: { code: ErrorCode; onRetry: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ErrorState code={code} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
