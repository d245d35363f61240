import '@/platform/testing/installNativeModuleMocks';

import { screen } from '@testing-library/react-native';

import { launchEntry } from '@/platform/testing/launchEntry';

import { pressButton } from './testing/renderApp';

it('reloads the open screen after a panel action', async () => {
  await launchEntry(require.resolve('./phoneEntry'));

  await pressButton('Advance to day 15');

  expect(screen.getByText('Your free trial has ended')).toBeVisible();
});
