import * as Notifications from 'expo-notifications';

import type { LocalNotifications } from '@/adapters';

import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'crew';

/** Android's settings list the notifications under `channelName`. */
export function createLocalNotifications(channelName: string): LocalNotifications {
  /** Idempotent, and a no-op on iOS. Android 13 shows no permission prompt without a channel. */
  async function createChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return toPermissionStatus(response);
    },

    async show({ title, body, targetUid }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: targetUid === null ? {} : { targetUid } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      function deliverTap(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        const targetUid = response.notification.request.content.data?.targetUid;
        listener(typeof targetUid === 'string' ? targetUid : null);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      deliverTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
