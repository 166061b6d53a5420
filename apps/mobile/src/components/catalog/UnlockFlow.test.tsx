import { screen } from '@testing-library/react-native';

import { storeTombstone } from '../../../dev/inMemoryBackend';
import { openTab, pressButton } from '../../../test/formActions';
import { getRowCard, pressRowCard } from '../../../test/homeRows';
import { advanceTime, renderApp } from '../../../test/renderApp';

const ROW = 'For restaurants';
const LOCKED_CARD = 'Weekend Thali, premium, 2 credits';
const UNLOCK = 'Unlock for 2 credits';
const SUBSCRIBER = { premiumUntil: '2040-01-01T00:00:00.000Z' };

function renderWithPremiumTemplate(options = {}) {
  return renderApp({
    creditBalance: 10,
    beforeLaunch: ({ backend: { records } }) => {
      records.templates[0] = { ...records.templates[0], tier: 'premium', creditCost: 2 };
    },
    ...options,
  });
}

async function openOffer(options = {}) {
  const app = await renderWithPremiumTemplate(options);
  await pressRowCard(ROW, LOCKED_CARD);
  return app;
}

async function unlockWithLostResponse() {
  const app = await openOffer();
  app.backend.dropNextResponse('unlockTemplate');
  await pressButton(UNLOCK);
  return app;
}

async function unlockWithOneCredit() {
  const app = await openOffer({ creditBalance: 1 });
  app.backend.failNextCall('unlockTemplate', { status: 402, code: 'insufficient_credits' });
  await pressButton(UNLOCK);
  return app;
}

function listCharges({ records }) {
  return records.ledgerEntries.map(({ delta }) => delta).filter((delta) => delta < 0);
}

function queryEditor() {
  return screen.queryByRole('button', { name: 'Save draft' });
}

test('a locked card asks before it charges', async () => {
  const { backend } = await openOffer();

  expect(screen.getByText(/You have 10 credits/)).toBeOnTheScreen();
  expect(backend.listRequests('unlockTemplate')).toEqual([]);
});

test('unlocking opens the paid design with the active brand kit', async () => {
  const { records } = (await openOffer()).backend;

  await pressButton(UNLOCK);

  expect(queryEditor()).toBeOnTheScreen();
  expect(records.designs).toMatchObject([{ brandKitId: records.brandKits[0].id }]);
});

test('a second design from the same template is a new charge', async () => {
  const { backend } = await openOffer();
  await pressButton(UNLOCK);
  await pressButton('Back');

  await pressRowCard(ROW, LOCKED_CARD);
  await pressButton(UNLOCK);

  expect(listCharges(backend)).toEqual([-2, -2]);
});

test('a subscriber has no lock and opens the template at once', async () => {
  const { backend } = await renderWithPremiumTemplate(SUBSCRIBER);

  await pressRowCard(ROW, 'Weekend Thali');

  expect(queryEditor()).toBeOnTheScreen();
  expect(backend.listRequests('unlockTemplate')).toEqual([]);
});

test('a retry after a lost response repeats the idempotency key', async () => {
  const { backend } = await unlockWithLostResponse();

  await pressButton(UNLOCK);

  const [{ id }] = backend.records.designs;
  expect(backend.listRequests('unlockTemplate')).toMatchObject([
    { idempotencyKey: id },
    { idempotencyKey: id },
  ]);
});

test('after a lost response and a relaunch, unlocking again charges once', async () => {
  const app = await unlockWithLostResponse();
  await app.relaunch();

  await pressRowCard(ROW, LOCKED_CARD);
  await pressButton(UNLOCK);

  expect(queryEditor()).toBeOnTheScreen();
  expect(listCharges(app.backend)).toEqual([-2]);
});

test('after a lost response and a relaunch, the design is in My Designs', async () => {
  const app = await unlockWithLostResponse();
  await app.relaunch();

  await openTab('My Designs');

  expect(screen.getByRole('button', { name: 'Options for Weekend Thali' })).toBeOnTheScreen();
});

test('a retry whose design was deleted meanwhile says so', async () => {
  const { records } = (await unlockWithLostResponse()).backend;
  storeTombstone(records, records.users[0], records.designs[0].id);

  await pressButton(UNLOCK);

  expect(screen.getByText(/^You deleted the design/)).toBeOnTheScreen();
});

test('closing the sheet during the request keeps the design without opening it', async () => {
  const { backend } = await openOffer();
  const releaseResponse = backend.holdNextResponse('unlockTemplate');
  await pressButton(UNLOCK);

  await pressButton('Not now');
  releaseResponse();
  await advanceTime();

  expect(screen.getByText('Unlocked and saved in My Designs')).toBeOnTheScreen();
  expect(queryEditor()).toBeNull();
});

test('too few credits names the missing amount', async () => {
  await unlockWithOneCredit();

  expect(screen.getByText('You need 1 more credit')).toBeOnTheScreen();
});

test('a purchase in the Store returns to the offer', async () => {
  await unlockWithOneCredit();

  await pressButton('Open Store');
  await pressButton('Buy 50 credits for ₹199');

  expect(screen.getByText(/You have 51 credits/)).toBeOnTheScreen();
});

test('after buying Premium, the offer costs nothing', async () => {
  await openOffer();

  await pressButton('Get all with Premium');
  await pressButton(/^Get Premium/);

  expect(screen.getByRole('button', { name: 'Use this template' })).toBeOnTheScreen();
});

test('offline, unlocking is disabled above "Needs connection"', async () => {
  const app = await openOffer();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: UNLOCK })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

async function openAfterPremiumExpired() {
  const { backend } = await renderWithPremiumTemplate(SUBSCRIBER);
  backend.records.users[0].isPremium = false;
  backend.failNextCall('getTemplate', { status: 402, code: 'premium_required' });
  await pressRowCard(ROW, 'Weekend Thali');
}

test('when Premium has expired unnoticed, the Editor leads back to a locked card', async () => {
  await openAfterPremiumExpired();

  await pressButton('Back to templates');

  expect(getRowCard(ROW, LOCKED_CARD)).toBeOnTheScreen();
});

test('when Premium has expired unnoticed, renewing it opens the template', async () => {
  await openAfterPremiumExpired();

  await pressButton('Open Store');
  await pressButton(/^Get Premium/);

  expect(queryEditor()).toBeOnTheScreen();
});
