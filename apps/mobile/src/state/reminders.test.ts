import { listReminders, NO_REMINDERS } from './reminders';

const ALL_OBSERVED = { includesObserved: true, overrides: {} };
const NOW = new Date(2027, 0, 11, 10).getTime();

function buildOccasion(fields = {}) {
  const occasion = { id: 'republic-day', name: { en: 'Republic Day' }, date: '2027-01-26' };
  return { ...occasion, isObserved: true, isDateApproximate: false, ...fields };
}

test('reminders are off by default', () => {
  expect(listReminders([buildOccasion()], NO_REMINDERS, NOW)).toEqual([]);
});

test.each([
  ['2027-01-26', new Date(2027, 0, 25, 19)],
  ['2028-01-01', new Date(2027, 11, 31, 19)],
  ['2028-03-01', new Date(2028, 1, 29, 19)],
])("the reminder of %s is at 7 pm the day before, by the phone's clock", (date, expected) => {
  const [reminder] = listReminders([buildOccasion({ date })], ALL_OBSERVED, NOW);

  expect(reminder.triggerAt).toBe(expected.getTime());
});

test.each([
  ['an occasion that is not observed', { isObserved: false }],
  ['a season', { date: null }],
  ['an evening that has passed', { date: '2027-01-11' }],
])('%s has no reminder', (_name, fields) => {
  expect(listReminders([buildOccasion(fields)], ALL_OBSERVED, NOW)).toEqual([]);
});

test('the choice for one occasion overrides the choice for all', () => {
  const occasions = [buildOccasion(), buildOccasion({ id: 'onam', isObserved: false })];
  const settings = { includesObserved: true, overrides: { 'republic-day': false, onam: true } };

  expect(listReminders(occasions, settings, NOW)).toMatchObject([{ occasionId: 'onam' }]);
});

test('an approximate date is announced as expected', () => {
  const [reminder] = listReminders([buildOccasion({ isDateApproximate: true })], ALL_OBSERVED, NOW);

  expect(reminder.title).toBe('Republic Day is expected tomorrow');
});

test('only the earliest 64 are scheduled', () => {
  const occasions = Array.from({ length: 70 }, (_, index) =>
    buildOccasion({ id: String(2099 - index), date: `${2099 - index}-01-26` }),
  );

  const reminders = listReminders(occasions, ALL_OBSERVED, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders[0].occasionId).toBe('2030');
});
