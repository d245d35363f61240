import { useIsFocused } from '@react-navigation/native';

/** Returns query options that load on mount, and then poll while the screen is focused. */
export function useFocusedPolling(intervalMs: number) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, refetchOnMountOrArgChange: true };
}
