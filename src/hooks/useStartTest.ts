import { useTranslation } from 'react-i18next';

import { MAX_SPEED_TEST_MEGABYTES } from '@/config/tools';
import { useGetInternetConnectionQuery } from '@/store/api/toolsApi';
import { useAppStore } from '@/store/hooks';
import { startTest } from '@/store/slices/internetTestSlice';
import type { TestKind } from '@/types/toolViews';

import { useAccessGuard } from './useAccessGuard';
import { useAppNavigation } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';
import { useShowMessage } from './useShowMessage';

const TEST_ROUTES = { speed: 'SpeedTest', stability: 'StabilityTest' } as const;

/** Returns a function that starts the test on its screen. A speed test asks before using mobile data. */
export function useStartTest(kind: TestKind): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const runWithAccess = useAccessGuard();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const isOnMobileData = useGetInternetConnectionQuery().data?.connectionType === 'cellular';

  function confirmMobileData(): Promise<boolean> {
    return requestConfirmation({
      title: t('tools.speed.mobileData.title'),
      message: t('tools.speed.mobileData.message', { megabytes: MAX_SPEED_TEST_MEGABYTES }),
      confirmLabel: t('tools.speed.mobileData.confirm'),
    });
  }

  async function runTest() {
    if (kind === 'speed' && isOnMobileData && !(await confirmMobileData())) return;
    if (store.getState().internetTest[kind].isRunning) return;

    navigation.navigate(TEST_ROUTES[kind]);
    const action = await store.dispatch(startTest({ kind, isMobileDataAllowed: isOnMobileData }));
    if (startTest.fulfilled.match(action) && action.payload.kind === 'cancelled') {
      showMessage(t('tools.test.cancelled'));
    }
  }

  return () => runWithAccess(runTest);
}
