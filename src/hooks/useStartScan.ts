import { useAppStore } from '@/store/hooks';
import { startScan } from '@/store/slices/scanSlice';

import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the progress screen, starting a scan unless one is running. */
export function useStartScan(): () => void {
  const navigation = useAppNavigation();
  const store = useAppStore();

  return () => {
    if (!store.getState().scan.isRunning) void store.dispatch(startScan());
    navigation.navigate('ScanProgress');
  };
}
