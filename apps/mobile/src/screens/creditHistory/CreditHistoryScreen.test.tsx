import { fireEvent, screen } from '@testing-library/react-native';

import { insertLedgerEntry } from '../../../dev/inMemoryBackend';
import { pressButton } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const PACK = { delta: 20, reason: 'purchase' };

/** `entries` are oldest first. */
async function openHistory(entries) {
  const app = await renderApp({
    beforeLaunch: ({ backend: { records } }) =>
      entries.forEach((entry) => insertLedgerEntry(records, records.users[0], entry)),
  });
  await app.navigate('CreditHistory');
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('credit-history'), 'endReached');
  await advanceTime();
}

test('an account without entries sees the empty state', async () => {
  await openHistory([]);

  expect(screen.getByText('No credits yet')).toBeOnTheScreen();
});

test("entries are grouped by the phone's day and month", async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 0, 30));
  const times = [
    new Date(2026, 11, 31, 23),
    new Date(2027, 0, 2),
    new Date(2027, 0, 9, 23),
    new Date(),
  ];

  await openHistory(times.map((time) => ({ ...PACK, createdAt: time.toISOString() })));

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Credit history',
    'Today',
    'Earlier this month',
    'December 2026',
  ]);
});

test('a refund is a row of its own, above its charge', async () => {
  await openHistory([
    { delta: -4, reason: 'ai_generate', description: 'Pongal special' },
    { delta: 4, reason: 'refund', refundedReason: 'ai_generate' },
  ]);

  const [refund, charge] = screen.getAllByRole('listitem');
  expect(refund).toHaveTextContent(/Refund.*AI posters failed.*\+4/);
  expect(charge).toHaveTextContent(/AI posters.*Pongal special.*−4/);
});

test('the end of the list loads the next page', async () => {
  await openHistory(Array(31).fill(PACK));
  expect(screen.getAllByText('+20')).toHaveLength(30);

  await scrollToEnd();

  expect(screen.getAllByText('+20')).toHaveLength(31);
});

test('a page that failed can be requested again', async () => {
  const { backend } = await openHistory(Array(31).fill(PACK));
  backend.failNextCall('getCredits', { status: 422, code: 'invalid_request' });
  await scrollToEnd();

  await pressButton('Try again');

  expect(screen.getAllByText('+20')).toHaveLength(31);
});

test('a purchase is listed on return from the Store', async () => {
  await openHistory([]);

  await pressButton('Buy credits');
  await pressButton('Buy 50 credits for ₹199');

  expect(screen.getByText('50-credit pack')).toBeOnTheScreen();
});

test('the balance includes a purchase from another phone', async () => {
  const app = await renderApp();
  insertLedgerEntry(app.backend.records, app.backend.records.users[0], PACK);

  await app.navigate('CreditHistory');

  expect(screen.getByText('20')).toBeOnTheScreen();
});
