import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_OCCASIONS, SAMPLE_TEMPLATES } from '../../../../dev/inMemoryBackend/sampleCatalog';
import { pressButton, selectOption } from '../../../../test/formActions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const SHARE = 'Share today’s poster';
const findTemplate = (id) => SAMPLE_TEMPLATES.find((template) => template.id === id);
const DIWALI = { ...SAMPLE_OCCASIONS[1], isDateApproximate: true };
const POSTERS = [
  { date: '2030-10-25', template: findTemplate('restaurant-en') },
  { date: '2030-10-26', template: findTemplate('general-en'), occasion: DIWALI },
];

function buildOfferDocument() {
  const document = JSON.parse(JSON.stringify(findTemplate('restaurant-en').layersJson));
  Object.assign(document.scenes[0].layers[2], { role: 'price', text: '₹99' });
  return document;
}

function renderToday({ beforeLaunch, ...options } = {}) {
  jest.setSystemTime(new Date(2030, 9, 25, 23, 0));
  return renderApp({
    ...options,
    beforeLaunch: (context) => {
      context.backend.records.dailyPosters = POSTERS;
      beforeLaunch?.(context);
    },
  });
}

function addSamplePrice({ backend: { records } }) {
  records.templates = records.templates.map((template) => ({
    ...template,
    layersJson: buildOfferDocument(),
  }));
}

/** Jest fires no layout events. */
async function finishCapture() {
  fireEvent(await screen.findByTestId('export-canvas', { includeHiddenElements: true }), 'layout');
  await advanceTime(100);
}

async function sharePoster() {
  await pressButton(SHARE);
  await finishCapture();
}

test('one tap shares the poster at full size', async () => {
  const { device } = await renderToday();

  await sharePoster();

  expect(device.sharedFiles).toMatchObject([{ width: 1080, height: 1350, format: 'jpg' }]);
});

test('sharing twice keeps one draft', async () => {
  const { backend, device } = await renderToday();

  await sharePoster();
  await sharePoster();
  await advanceTime(2000);

  expect(device.sharedFiles).toHaveLength(2);
  expect(backend.records.designs).toHaveLength(1);
});

test('the design has the active brand', async () => {
  const { backend } = await renderToday({ brandKits: [{ name: 'Malli' }, { name: 'Meera' }] });
  await pressButton('Switch brand, Malli');
  await selectOption('Meera');

  await sharePoster();
  await advanceTime(2000);

  const meera = backend.records.brandKits.find(({ name }) => name === 'Meera');
  expect(backend.records.designs).toMatchObject([{ brandKitId: meera.id }]);
});

test('a sample price is shared only after a confirmation', async () => {
  const { device } = await renderToday({ beforeLaunch: addSamplePrice });
  await pressButton(SHARE);
  expect(device.capturedImages).toEqual([]);

  await pressButton('Yes, share it');
  await finishCapture();

  expect(device.sharedFiles).toHaveLength(1);
});

test("the festival's poster replaces it at the phone's midnight", async () => {
  await renderToday();
  expect(screen.getByText('Fri, 25 Oct')).toBeOnTheScreen();

  await advanceTime(3_600_000);

  expect(screen.getByText('Sat, 26 Oct · may vary')).toBeOnTheScreen();
});

test("a later day's poster is shared after a launch offline", async () => {
  const { device, relaunch, setOnline } = await renderToday();
  await setOnline(false);
  await relaunch(new Date(2030, 9, 26, 9));

  await sharePoster();

  expect(device.sharedFiles).toHaveLength(1);
});

test('offline past the last prefetched day, Home says when the poster returns', async () => {
  const { relaunch, setOnline } = await renderToday();
  await setOnline(false);

  await relaunch(new Date(2030, 9, 27, 9));

  expect(screen.getByText('Today’s poster loads when you are back online.')).toBeOnTheScreen();
});

test('a poster that failed to load can be retried', async () => {
  await renderToday({
    beforeLaunch: ({ backend }) =>
      backend.failNextCall('listDailyPosters', { status: 422, code: 'invalid_request' }),
  });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: SHARE })).toBeOnTheScreen();
});

test('"Make again" is absent when no design is an offer', async () => {
  await renderToday({ drafts: [{ layersJson: findTemplate('general-en').layersJson }] });

  expect(screen.queryByText('Make again')).toBeNull();
});

test('"Make again" edits a copy of the last offer in Quick edit', async () => {
  const { backend } = await renderToday({ drafts: [{ layersJson: buildOfferDocument() }] });

  await pressButton(/Make again/);
  fireEvent.changeText(screen.getByDisplayValue('₹99'), '₹149');
  await advanceTime(5000);

  const prices = backend.records.designs.map(
    ({ layersJson }) => layersJson.scenes[0].layers[2].text,
  );
  expect(prices.sort()).toEqual(['₹149', '₹99']);
});
