import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressButton, toggleSwitch } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const REMIND_ALL = 'Remind me the evening before';
const RETRIES_DURATION_MS = 5000;

async function renderHome(centerFields = {}) {
  jest.setSystemTime(new Date(2030, 0, 10, 12));
  const app = await renderApp({
    beforeLaunch: ({ backend: { records }, device }) => {
      const monsoon = {
        ...records.occasions[0],
        id: 'monsoon',
        name: { en: 'Monsoon' },
        date: null,
      };
      records.occasions = [...records.occasions, monsoon].map((occasion) => ({
        ...occasion,
        thumbnailUrl: `/${occasion.id}.webp`,
      }));
      Object.assign(device.notificationCenter, centerFields);
    },
  });
  return { ...app, center: app.device.notificationCenter };
}

async function openCalendar(centerFields) {
  const app = await renderHome(centerFields);
  await pressButton(/See all.*Festivals/);
  return app;
}

function listScheduledIds(center) {
  return center.reminders.map(({ occasionId }) => occasionId);
}

function expectDiwaliTemplates() {
  expect(screen.getByLabelText('Search templates')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Happy Diwali' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Weekend Thali' })).toBeNull();
}

test('the months are followed by the seasons', async () => {
  await openCalendar();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Festival calendar',
    'March 2030',
    'October 2030',
    'Seasons',
  ]);
});

test('the calendar opens after a launch offline', async () => {
  const { relaunch, setOnline } = await renderHome();
  await setOnline(false);
  await relaunch(new Date(2030, 0, 17));

  await pressButton(/See all.*Festivals/);

  expect(screen.getByRole('heading', { name: 'October 2030' })).toBeOnTheScreen();
});

test('the calendar shows a skeleton until its occasions arrive', async () => {
  const { navigate } = await renderApp({
    beforeLaunch: ({ backend }) => void backend.holdNextResponse('listOccasions'),
  });

  await navigate('FestivalCalendar');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a calendar that failed to load can be retried', async () => {
  const { backend, navigate } = await renderApp({
    beforeLaunch: (app) => app.backend.setReachable(false),
  });
  await navigate('FestivalCalendar');
  await advanceTime(RETRIES_DURATION_MS);
  backend.records.occasions[0].thumbnailUrl = '/occasion.webp';
  backend.setReachable(true);

  await pressButton('Try again');

  expect(screen.getByRole('switch', { name: REMIND_ALL })).toBeOnTheScreen();
});

test('a calendar without occasions says what to do instead', async () => {
  const { navigate } = await renderApp({
    beforeLaunch: ({ backend: { records } }) => void (records.occasions = []),
  });

  await navigate('FestivalCalendar');

  expect(screen.getByText('No festivals yet')).toBeOnTheScreen();
});

test('an occasion opens its templates', async () => {
  await openCalendar();

  await pressButton('Diwali, Sat, 26 Oct');

  expectDiwaliTemplates();
});

test('the permission is requested only after its explanation', async () => {
  const { center } = await openCalendar();
  await toggleSwitch('Remind me of Diwali');
  expect(center.permission).toBe('undetermined');

  await pressButton('Continue');

  expect(listScheduledIds(center)).toEqual(['diwali']);
});

test('declining the explanation leaves reminders off', async () => {
  await openCalendar();
  await toggleSwitch(REMIND_ALL);

  await pressButton('Not now');

  expect(screen.getByRole('switch', { name: REMIND_ALL })).not.toBeChecked();
});

test('a denial links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openCalendar({ promptAnswer: 'denied' });
  await toggleSwitch(REMIND_ALL);
  await pressButton('Continue');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a launch schedules the next date of an occasion that has passed', async () => {
  const { backend, center, relaunch } = await openCalendar({ permission: 'granted' });
  await toggleSwitch('Remind me of Holi');
  backend.records.occasions[0].date = '2031-03-09';

  await relaunch(new Date(2030, 3, 1));

  expect(center.reminders).toMatchObject([{ triggerAt: new Date(2031, 2, 8, 19).getTime() }]);
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete account', 'Delete my account'],
])('"%s" cancels the reminders', async (action, confirmation) => {
  const { center } = await openCalendar({ permission: 'granted' });
  await toggleSwitch(REMIND_ALL);
  expect(listScheduledIds(center)).toEqual(['holi', 'diwali']);
  await pressButton('Back');
  await openTab('Profile');

  await pressButton(action);
  await pressButton(confirmation);

  expect(center.reminders).toEqual([]);
});

test('a tapped reminder opens its templates', async () => {
  const { center } = await renderHome();

  await act(async () => center.tapReminder('diwali'));
  await advanceTime();

  expectDiwaliTemplates();
});

test('a reminder that launches the app opens its templates', async () => {
  await renderHome({ launchOccasionId: 'diwali' });

  expectDiwaliTemplates();
});
