import type { NotificationPermission, Notifications } from '../../src/services/types';

const PERMISSION_KEY = 'notificationPermission';
const REMINDERS_KEY = 'scheduledReminders';
const TAP_PARAMETER = 'reminder';

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

/**
 * A browser cannot schedule a notification. The schedule is kept in `localStorage`, and opening
 * `/?reminder={occasionId}` is a launch from that reminder.
 */
export const notifications: Notifications = {
  getPermission,
  requestPermission() {
    const isAllowed = window.confirm('Allow Toran to send you notifications?');
    localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
    return getPermission();
  },
  async replaceReminders(reminders) {
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
  },
  subscribeToTaps(listener) {
    const occasionId = new URLSearchParams(location.search).get(TAP_PARAMETER);
    if (occasionId) {
      history.replaceState(null, '', location.pathname);
      listener(occasionId);
    }
    return () => {};
  },
};
