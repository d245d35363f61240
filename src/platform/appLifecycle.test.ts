import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
])('reports the app state %s as %j', (status, expected) => {
  const states = [];
  appLifecycle.addStateListener((state) => states.push(state));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(status);

  expect(states).toEqual(expected);
});

it('removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.addStateListener(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
