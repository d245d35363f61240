import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './createNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { scanId: 'scan-1', deviceIds: ['device-1'] };
const BATCH = { ...TARGET, title: 'New device on Home', body: 'Pixel-7 (192.0.2.101)' };

function buildResponse(data: object = TARGET) {
  return { notification: { request: { identifier: 'notification-1', content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

it('shows notifications while the app is in the foreground', async () => {
  createNotifier();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('schedules a notification that carries its target', async () => {
  await createNotifier().schedule(BATCH);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: BATCH.title, body: BATCH.body, sound: true, data: TARGET },
    trigger: { channelId: 'new-devices' },
  });
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await createNotifier().schedule(BATCH);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('creates the Android channel before requesting permission', async () => {
  let channelNames;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    return { status: 'granted' };
  });

  await createNotifier().requestPermission();

  expect(channelNames).toEqual(Platform.OS === 'android' ? ['New devices'] : []);
});

describe('addTapListener', () => {
  const listener = jest.fn();

  it('reports a tap while the app runs', () => {
    createNotifier().addTapListener(listener);

    emitResponse(buildResponse());

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());

    createNotifier().addTapListener(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a launch tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    createNotifier().addTapListener(listener);

    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a notification without a valid target', () => {
    createNotifier().addTapListener(listener);

    emitResponse(buildResponse({ scanId: 7 }));

    expect(listener).not.toHaveBeenCalled();
  });
});

it('dismisses the delivered notifications', async () => {
  await createNotifier().dismissNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
