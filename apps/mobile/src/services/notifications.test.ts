import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const REMINDER = { occasionId: 'holi', title: 'Holi is tomorrow', body: '', triggerAt: 1000 };

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is the permission "%s"', async (status, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNotifications().getPermission()).toBe(expected);
});

test('a cancellation also removes the reminders that were still being scheduled', async () => {
  let scheduled = [];
  expo.scheduleNotificationAsync.mockImplementation(async (request) => scheduled.push(request));
  expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduled = []));
  const { replaceReminders } = createNotifications();

  await Promise.all([replaceReminders([REMINDER, REMINDER]), replaceReminders([])]);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(scheduled).toEqual([]);
});

test('the tap that launched the app is reported once', () => {
  let response = { notification: { request: { content: { data: { occasionId: 'holi' } } } } };
  expo.getLastNotificationResponse.mockImplementation(() => response);
  expo.clearLastNotificationResponse.mockImplementation(() => (response = null));
  const { subscribeToTaps } = createNotifications();
  const listener = jest.fn();

  subscribeToTaps(listener);
  subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['holi']]);
});
