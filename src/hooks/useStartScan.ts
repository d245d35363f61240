import { useAppStore } from '@/store/hooks';
import { startScan } from '@/store/slices/scanSlice';

import { useAccessGuard } from './useAccessGuard';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that opens the progress screen, starting a scan unless one is running.
 * Without access it opens the paywall instead of starting a scan.
 */
export function useStartScan(): () => void {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const runWithAccess = useAccessGuard();
  const isScanRunning = () => store.getState().scan.isRunning;

  function openProgress() {
    if (!isScanRunning()) void store.dispatch(startScan());
    navigation.navigate('ScanProgress');
  }

  return () => (isScanRunning() ? openProgress() : runWithAccess(openProgress));
}
