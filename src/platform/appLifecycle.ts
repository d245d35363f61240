import { AppState } from 'react-native';

import type { AppLifecycle } from '@/types/services';

export const appLifecycle: AppLifecycle = {
  addStateListener(listener) {
    // iOS reports `inactive` under a system prompt or the app switcher, where the app still runs.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener('foreground');
      if (status === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
