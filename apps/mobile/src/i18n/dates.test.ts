import { runInThisContext } from 'node:vm';

import { applyLanguage } from './applyLanguage';
import {
  formatMonth,
  formatPastDate,
  formatUpcomingDate,
  formatWeekdayDate,
  getLocalDate,
  getMillisecondsUntilMidnight,
} from './dates';

// Jest gives each test file a copy of `process.env`, and only the real one sets the time zone.
const environment = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const HOUR_MS = 3_600_000;

afterEach(async () => {
  environment.TZ = originalTimeZone;
  await applyLanguage('en');
});

test.each(['Pacific/Pago_Pago', 'UTC', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  '2027-01-26 is the same date in %s',
  (timeZone) => {
    environment.TZ = timeZone;

    expect(formatUpcomingDate('2027-01-26', '2027-01-10')).toBe('Tue, 26 Jan');
  },
);

test.each([
  ['Asia/Kolkata', '2027-01-25T18:29:59.999Z', '2027-01-25'],
  ['Asia/Kolkata', '2027-01-25T18:30:00.000Z', '2027-01-26'],
  ['America/Los_Angeles', '2027-01-26T07:59:59.999Z', '2027-01-25'],
  ['America/Los_Angeles', '2027-01-26T08:00:00.000Z', '2027-01-26'],
])('in %s, the date at %s is %s', (timeZone, timestamp, expectedDate) => {
  environment.TZ = timeZone;

  expect(getLocalDate(new Date(timestamp))).toBe(expectedDate);
});

test('the time until midnight follows the clock on a day that is an hour shorter', () => {
  environment.TZ = 'Europe/London';

  expect(getMillisecondsUntilMidnight(new Date('2027-03-28T00:00:00Z'))).toBe(23 * HOUR_MS);
});

test.each([
  ['2027-12-31', 'Today'],
  ['2028-01-01', 'Tomorrow'],
  ['2028-01-02', 'Sun, 2 Jan'],
])('on 2027-12-31, the upcoming date %s reads "%s"', (date, expectedText) => {
  expect(formatUpcomingDate(date, '2027-12-31')).toBe(expectedText);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', '9 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 2027-01-10, the past date %s reads "%s"', (date, expectedText) => {
  expect(formatPastDate(date, '2027-01-10')).toBe(expectedText);
});

test.each([
  ['hi', 'मंगल, 26 जन॰'],
  ['ta', 'ஜன. 26, செவ்.'],
  ['te', '26 జన, మంగళ'],
  ['kn', 'ಮಂಗಳ, 26 ಜನ'],
  ['ml', 'ജനു 26, ചൊവ്വ'],
  ['bn', 'মঙ্গল, 26 জানু'],
  ['mr', 'मंगळ, 26 जाने'],
  ['gu', 'મંગળ, 26 જાન્યુ'],
  ['pa', 'ਮੰਗਲ, 26 ਜਨਵਰੀ'],
])('in %s, 2027-01-26 reads "%s"', async (language, expectedText) => {
  await applyLanguage(language);

  expect(formatWeekdayDate('2027-01-26')).toBe(expectedText);
});

test('a month heading has the full name of the month', () => {
  expect(formatMonth('2026-12-31')).toBe('December 2026');
});
