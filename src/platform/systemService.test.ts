import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { systemService } from './systemService';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('reports the version of the installed build', () => {
  expect(systemService.appVersion).toBe('1.2.3');
});

it("releases only the caller's own wake lock", () => {
  const releaseFirstLock = systemService.keepDisplayAwake();
  systemService.keepDisplayAwake();
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();

  releaseFirstLock();

  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

it('logs a refused wake lock', async () => {
  const error = new Error('The current activity is no longer available');
  activateKeepAwakeAsync.mockRejectedValueOnce(error);
  const loggedError = new Promise((resolve) => {
    jest.spyOn(console, 'warn').mockImplementationOnce((_message, cause) => resolve(cause));
  });

  systemService.keepDisplayAwake();

  expect(await loggedError).toBe(error);
});
