import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { serializeCalls } from './serializeCalls';
import type { NotificationPermission, Notifications, Reminder } from './types';

const CHANNEL_ID = 'festival-reminders';

function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('festivalCalendar.notification.channel'),
      importance: AndroidImportance.DEFAULT,
    });
  }
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await createChannel();
  const status = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return toPermission(status);
}

async function replaceSchedule(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) {
    await createChannel();
  }
  for (const { occasionId, title, body, triggerAt } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true, data: { occasionId } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (occasionId: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const occasionId = response?.notification.request.content.data?.occasionId;
    if (typeof occasionId === 'string') {
      clearLastNotificationResponse();
      listener(occasionId);
    }
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission,
    replaceReminders: serializeCalls(replaceSchedule),
    subscribeToTaps,
  };
}
