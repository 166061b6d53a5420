import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  PENDING_PAYMENT_DURATION_MS,
  sandboxStore,
  setNextPurchaseOutcome,
} from '../../../dev/sandboxStore';
import { pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { resetWindowSize, setWindowSize } from '../../../test/windowSize';
import { unconfiguredStore } from '../../services/unconfiguredStore';

const BUY_PACK = 'Buy 50 credits for ₹199';
const BUY_PREMIUM = 'Get Premium · ₹299 a month';
const VERIFIER_FAILURE = { status: 503, code: 'purchase_verification_failed' };

async function openStore(options = {}) {
  const app = await renderApp(options);
  await pressButton('0 credits');
  return app;
}

async function buyWithoutConfirmation(failure = VERIFIER_FAILURE) {
  const app = await openStore();
  app.backend.failNextCall('verifyPurchase', failure);
  await pressButton(BUY_PACK);
  return app;
}

async function buyPremiumOnAnotherPhone({ records }) {
  const { transaction } = await sandboxStore.purchase('premium-monthly', records.users[0].id);
  await sandboxStore.finishTransaction(transaction);
  return transaction;
}

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime();
}

function listDeltas({ records }) {
  return records.ledgerEntries.map(({ delta }) => delta);
}

beforeEach(resetWindowSize);

test('buying the selected pack returns to Home with the new balance', async () => {
  await openStore();

  await selectOption('150 credits, ₹499');
  await pressButton('Buy 150 credits for ₹499');

  expect(screen.queryByRole('heading', { name: 'Store' })).toBeNull();
  expect(screen.getByRole('button', { name: '150 credits' })).toBeOnTheScreen();
});

test('a verified transaction is finished', async () => {
  await openStore();

  await pressButton(BUY_PACK);

  expect(await sandboxStore.listUnfinishedTransactions()).toEqual([]);
});

test('no second purchase starts while one is being verified', async () => {
  const { backend } = await openStore();
  backend.holdNextResponse('verifyPurchase');

  await pressButton(BUY_PACK);
  await pressButton(BUY_PREMIUM);

  expect(await sandboxStore.listUnfinishedTransactions()).toHaveLength(1);
});

test('a subscriber sees the expiry date instead of the offer', async () => {
  await openStore({ premiumUntil: '2040-02-09T12:00:00.000Z' });

  expect(screen.getByText(/^Active until (9|10) Feb 2040$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_PREMIUM })).toBeNull();
});

test.each([
  ['cancelled', 'Purchase cancelled. You were not charged.'],
  ['failed', 'Payment failed'],
  ['pending', 'Payment pending'],
])('a %s payment says so and sends nothing', async (outcome, expectedText) => {
  const { backend } = await openStore();
  await setNextPurchaseOutcome(outcome);

  await pressButton(BUY_PACK);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(backend.listRequests('verifyPurchase')).toEqual([]);
});

test('a pending payment that has settled is credited on return to the foreground', async () => {
  await openStore();
  await setNextPurchaseOutcome('pending');
  await pressButton(BUY_PACK);
  await advanceTime(PENDING_PAYMENT_DURATION_MS);

  await returnToForeground();

  expect(screen.getByText('50 credits added')).toBeOnTheScreen();
});

test('an unconfirmed purchase is shown as waiting', async () => {
  await buyWithoutConfirmation();

  await pressButton('OK');

  expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
});

test.each([VERIFIER_FAILURE, { status: 409, code: 'purchase_pending' }])(
  'a purchase that got $code is credited at the next launch',
  async (failure) => {
    const app = await buyWithoutConfirmation(failure);

    await app.relaunch();

    expect(screen.getByRole('button', { name: '50 credits' })).toBeOnTheScreen();
  },
);

test('an unconfirmed purchase is credited on reconnect', async () => {
  const app = await buyWithoutConfirmation();

  await app.setOnline(false);
  await app.setOnline(true);

  expect(listDeltas(app.backend)).toEqual([50]);
});

test('a lost response is followed by the same transaction id', async () => {
  const app = await openStore();
  app.backend.dropNextResponse('verifyPurchase');
  await pressButton(BUY_PACK);

  await app.relaunch();

  const [firstRequest, secondRequest] = app.backend.listRequests('verifyPurchase');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test.each([
  { status: 422, code: 'purchase_rejected' },
  { status: 409, code: 'purchase_already_used' },
])('$code is final', async (failure) => {
  await buyWithoutConfirmation(failure);

  expect(screen.getByText('Purchase not accepted')).toBeOnTheScreen();
  expect(await sandboxStore.listUnfinishedTransactions()).toEqual([]);
});

test("another account's purchase is left for that account", async () => {
  const { backend } = await openStore({
    beforeLaunch: () => sandboxStore.purchase('premium-monthly', 'another-user'),
  });

  await pressButton('Restore purchases');

  expect(backend.listRequests('verifyPurchase')).toEqual([]);
  expect(await sandboxStore.listUnfinishedTransactions()).toHaveLength(1);
});

test('Restore brings back Premium', async () => {
  await buyPremiumOnAnotherPhone((await openStore()).backend);

  await pressButton('Restore purchases');

  expect(screen.getByText('Your purchases are restored')).toBeOnTheScreen();
  expect(screen.getByText(/^Active until/)).toBeOnTheScreen();
});

test('an expired subscription is nothing to restore', async () => {
  const { backend } = await openStore();
  backend.records.purchases.push(await buyPremiumOnAnotherPhone(backend));

  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('a restore that the server could not check says so', async () => {
  const { backend } = await openStore();
  await buyPremiumOnAnotherPhone(backend);
  backend.failNextCall('verifyPurchase', VERIFIER_FAILURE);

  await pressButton('Restore purchases');

  expect(screen.getByText('Restore did not finish')).toBeOnTheScreen();
});

test('offline, both purchase buttons are disabled above "Needs connection"', async () => {
  const app = await openStore();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: BUY_PACK })).toBeDisabled();
  expect(screen.getByRole('button', { name: BUY_PREMIUM })).toBeDisabled();
  expect(screen.getAllByText('Needs connection')).toHaveLength(2);
});

test('without a configured store, purchases are unavailable', async () => {
  await openStore({ store: unconfiguredStore });

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('prices that failed to load can be requested again', async () => {
  const getProducts = jest.fn(sandboxStore.getProducts).mockRejectedValueOnce(new Error('Failed'));
  await openStore({ store: { ...sandboxStore, getProducts } });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_PACK })).toBeOnTheScreen();
});

test.each([
  [640, 'Credit packs'],
  [844, 'Toran Premium'],
])('in a window %i points high, the first offer is %s', async (height, expectedTitle) => {
  setWindowSize(360, height);
  await openStore();

  const [firstTitle] = screen.getAllByText(/^(Credit packs|Toran Premium)$/);

  expect(firstTitle).toHaveTextContent(expectedTitle);
});
