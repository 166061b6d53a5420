import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, selectOption } from '../../test/formActions';
import { pressRowCard } from '../../test/homeRows';
import { advanceTime, renderApp } from '../../test/renderApp';
import { openVideo } from '../../test/videoActions';

const SLOW_RESPONSE_MS = 10_000;
const REQUEST_TIMEOUT_MS = 20_000;
const OPTIONS = { creditBalance: 10 };

async function openAiForm() {
  const app = await renderApp(OPTIONS);
  await openTab('Create with AI');
  await fillField('Describe your poster', 'Masala dosa at ₹49 on Sunday');
  return app;
}

async function openUnlockOffer() {
  const app = await renderApp({
    ...OPTIONS,
    beforeLaunch: ({ backend: { records } }) => {
      records.templates[0] = { ...records.templates[0], tier: 'premium', creditCost: 2 };
    },
  });
  await pressRowCard('For restaurants', 'Weekend Thali, premium, 2 credits');
  return app;
}

async function openHdExport() {
  const app = await openVideo(OPTIONS);
  await pressButton('Export');
  await selectOption('HD, 2 credits');
  return app;
}

async function openStore() {
  const app = await renderApp(OPTIONS);
  await pressButton('10 credits');
  return app;
}

const CHARGES = [
  {
    operationId: 'createAiJob',
    openScreen: openAiForm,
    buttonName: /^Make 4 posters/,
    getResult: () => screen.getByText('Working on 4 designs'),
    delta: -4,
  },
  {
    operationId: 'unlockTemplate',
    openScreen: openUnlockOffer,
    buttonName: 'Unlock for 2 credits',
    getResult: () => screen.getByRole('button', { name: 'Save draft' }),
    delta: -2,
  },
  {
    operationId: 'createExport',
    openScreen: openHdExport,
    buttonName: 'Export MP4 · 2 credits',
    getResult: () => screen.getByLabelText('Queued, Waiting for its turn'),
    delta: -2,
  },
];

const PURCHASE = {
  operationId: 'verifyPurchase',
  openScreen: openStore,
  buttonName: 'Buy 50 credits for ₹199',
  getResult: () => screen.getByText(/50 credits added/),
  delta: 50,
};

/** Oldest first, without the initial balance. */
function listDeltas({ records }) {
  return records.ledgerEntries
    .map(({ delta }) => delta)
    .reverse()
    .slice(1);
}

test.each([...CHARGES, PURCHASE])(
  '$operationId shows progress for 10 seconds, ignores a second tap and succeeds',
  async ({ operationId, openScreen, buttonName, getResult, delta }) => {
    const { backend } = await openScreen();
    backend.delayNextResponse(operationId, SLOW_RESPONSE_MS);

    await pressButton(buttonName);
    await advanceTime(SLOW_RESPONSE_MS - 1000);
    fireEvent.press(screen.getByRole('button', { busy: true }));
    await advanceTime(1000);

    expect(getResult()).toBeOnTheScreen();
    expect(backend.listRequests(operationId)).toHaveLength(1);
    expect(listDeltas(backend)).toEqual([delta]);
  },
);

test.each(CHARGES)(
  'after $operationId times out, another tap succeeds without a second charge',
  async ({ operationId, openScreen, buttonName, getResult, delta }) => {
    const { backend } = await openScreen();
    backend.delayNextResponse(operationId, Infinity);
    await pressButton(buttonName);
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressButton(buttonName);

    expect(getResult()).toBeOnTheScreen();
    expect(listDeltas(backend)).toEqual([delta]);
  },
);
