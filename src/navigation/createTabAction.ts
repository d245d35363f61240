import { CommonActions } from '@react-navigation/native';

import type { TabParams, TabStackParams } from './types';

/** Opens `screen` in `tab`, above the tab's first screen, and closes what covers the tabs. */
export function createTabAction<Name extends keyof TabStackParams>(
  tab: keyof TabParams,
  screen: Name,
  params: TabStackParams[Name],
) {
  const isFirstScreen = tab === `${screen}Tab`;
  const tabParams = { screen, params, initial: isFirstScreen, pop: true };
  return CommonActions.navigate('Tabs', { screen: tab, params: tabParams }, { pop: true });
}
