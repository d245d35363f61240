import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { flushUpdates, pressButton } from '@dev/testing/renderApp';

/** Evaluates the entry, renders the component that it registers, and completes onboarding. */
export async function launchEntry(entryPath: string): Promise<void> {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(entryPath);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await flushUpdates();

  do {
    await pressButton('Continue');
  } while (screen.queryByRole('button', { name: 'Continue' }));
}
