import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/i18n';
import type {
  NotificationBatch,
  NotificationTarget,
  Notifier,
  PermissionStatus,
  Unsubscribe,
} from '@/types/services';

import { convertPermission } from './convertPermission';

const CHANNEL_ID = 'new-devices';

const targetSchema = z.object({ scanId: z.string(), deviceIds: z.array(z.string()) });

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notification.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android shows no prompt until the app has a channel.
  await createChannel();
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return convertPermission(response);
}

async function schedule({ title, body, scanId, deviceIds }: NotificationBatch): Promise<void> {
  if ((await getPermissionStatus()) !== 'granted') return;

  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { scanId, deviceIds } },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // The tap that launches the app can arrive both as the last response and as an event.
  const reportedIds = new Set<string>();

  function addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe {
    function reportResponse({ notification }: Notifications.NotificationResponse): void {
      const { identifier, content } = notification.request;
      if (reportedIds.has(identifier)) return;
      reportedIds.add(identifier);
      Notifications.clearLastNotificationResponse();

      const target = targetSchema.safeParse(content.data);
      if (target.success) listener(target.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    schedule,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
    getPermissionStatus,
    requestPermission,
    addTapListener,
  };
}
