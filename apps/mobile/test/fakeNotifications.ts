import type { NotificationPermission, Notifications, Reminder } from '../src/services/types';

export type FakeNotificationCenter = {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  reminders: Reminder[];
  /** The occasion of the reminder that launches the app. */
  launchOccasionId: string | null;
  /** Null while the app is not listening. */
  tapReminder: ((occasionId: string) => void) | null;
};

export function createFakeNotificationCenter(): FakeNotificationCenter {
  return {
    permission: 'undetermined',
    promptAnswer: 'granted',
    reminders: [],
    launchOccasionId: null,
    tapReminder: null,
  };
}

export function createFakeNotifications(center: FakeNotificationCenter): Notifications {
  return {
    getPermission: async () => center.permission,
    requestPermission: async () => (center.permission = center.promptAnswer),
    async replaceReminders(reminders) {
      center.reminders = reminders;
    },
    subscribeToTaps(listener) {
      center.tapReminder = listener;
      if (center.launchOccasionId) {
        listener(center.launchOccasionId);
        center.launchOccasionId = null;
      }
      return () => (center.tapReminder = null);
    },
  };
}
