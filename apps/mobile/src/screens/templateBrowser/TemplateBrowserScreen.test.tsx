import { fireEvent, screen, within } from '@testing-library/react-native';

import { SAMPLE_TEMPLATES } from '../../../dev/inMemoryBackend';
import { fillField, pressButton, selectOption } from '../../../test/formActions';
import { getRowCard } from '../../../test/homeRows';
import { advanceTime, renderApp } from '../../../test/renderApp';

const REFUSAL = { status: 422, code: 'invalid_request' };
const DEBOUNCE_MS = 300;
const TWO_PAGES = { offerCount: 35 };

/** The catalog has `offerCount` restaurant offers, with `offerFields`, and the sample templates of `general`. */
async function openBrowser(filter = {}, { offerCount = 3, offerFields = {} } = {}) {
  const app = await renderApp({
    beforeLaunch: ({ backend: { records } }) => {
      const offers = Array.from({ length: offerCount }, (_, index) => ({
        ...SAMPLE_TEMPLATES[0],
        id: `offer-${index}`,
        title: `Offer ${index}`,
        ...offerFields,
      }));
      records.templates = [...offers, ...SAMPLE_TEMPLATES.filter(({ occasionId }) => occasionId)];
      const monsoon = {
        ...records.occasions[0],
        id: 'monsoon',
        name: { en: 'Monsoon' },
        date: null,
      };
      records.occasions = [...records.occasions, monsoon].map((occasion) => ({
        ...occasion,
        isObserved: occasion.id !== 'holi',
        thumbnailUrl: `/${occasion.id}.webp`,
      }));
    },
  });
  await app.navigate('TemplateBrowser', { filter });
  return app;
}

async function search(text) {
  await fillField('Search templates', text);
  await advanceTime(DEBOUNCE_MS);
}

function getLastQuery(backend) {
  return backend.listRequests('listTemplates').at(-1).query;
}

function listLabels(container, role) {
  return within(container)
    .getAllByRole(role)
    .map(({ props }) => props.accessibilityLabel);
}

function countCards() {
  return screen.queryAllByRole('button', { name: /^Offer \d+$/ }).length;
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('template-grid'), 'endReached');
  await advanceTime();
}

test('scrolling to the end adds the next page to the first 30 templates', async () => {
  await openBrowser({ contentType: 'offer' }, TWO_PAGES);
  expect(countCards()).toBe(30);

  await scrollToEnd();

  expect(countCards()).toBe(35);
});

test('nothing is requested after the last page', async () => {
  const { backend } = await openBrowser({ contentType: 'offer' }, TWO_PAGES);
  await scrollToEnd();
  const requestCount = backend.listRequests('listTemplates').length;

  await scrollToEnd();

  expect(backend.listRequests('listTemplates')).toHaveLength(requestCount);
});

test('a page that failed can be retried', async () => {
  const { backend } = await openBrowser({ contentType: 'offer' }, TWO_PAGES);
  backend.failNextCall('listTemplates', REFUSAL);
  await scrollToEnd();
  expect(countCards()).toBe(30);

  await pressButton('Try again');

  expect(countCards()).toBe(35);
});

test('a page that was reached offline loads on reconnect', async () => {
  const { setOnline } = await openBrowser({ contentType: 'offer' }, TWO_PAGES);
  await setOnline(false);
  await scrollToEnd();
  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();

  await setOnline(true);

  expect(countCards()).toBe(35);
});

test('typing without a pause sends one search', async () => {
  const { backend } = await openBrowser();

  await fillField('Search templates', 'diw');
  await search('diwali');

  const queries = backend.listRequests('listTemplates').flatMap(({ query }) => query.query ?? []);
  expect(queries).toEqual(['diwali']);
});

test('a search omits the surrounding spaces', async () => {
  const { backend } = await openBrowser();

  await search(' diwali  ');

  expect(getLastQuery(backend).query).toBe('diwali');
});

test('a search shows its result count', async () => {
  await openBrowser();

  await search('diwali');

  expect(screen.getByText('1 template in English')).toBeOnTheScreen();
});

test('the previous results stay until the new ones arrive', async () => {
  const { backend } = await openBrowser({}, TWO_PAGES);
  // The retry of a transient failure delays the results.
  backend.failNextCall('listTemplates', { status: 503, code: 'internal_error' });

  await search('diwali');

  expect(countCards()).toBe(30);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a search made offline says so instead of showing the previous results', async () => {
  const { setOnline } = await openBrowser();
  await setOnline(false);

  await search('diwali');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(countCards()).toBe(0);
});

test('a search that failed can be retried', async () => {
  const { backend } = await openBrowser();
  backend.failNextCall('listTemplates', REFUSAL);
  await search('diwali');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Happy Diwali' })).toBeOnTheScreen();
});

test.each([
  ['Occasion', /^Diwali/, { occasionId: 'diwali' }],
  ['Category', 'Restaurant', { categoryId: 'restaurant' }],
  ['Language', 'Tamil', { language: 'ta' }],
  ['Price', /^Free/, { tier: 'free' }],
  ['Purpose', 'Offers', { contentType: 'offer' }],
  ['Size', /^Story/, { aspect: '9:16' }],
])('the %s chip filters the templates', async (chip, option, expectedFilter) => {
  const { backend } = await openBrowser();

  await pressButton(chip);
  await selectOption(option);

  const queries = backend.listRequests('listTemplates').map(({ query }) => query);
  expect(queries).toContainEqual({ language: 'en', ...expectedFilter });
  expect(screen.getByRole('button', { name: new RegExp(`^${chip}: `) })).toBeOnTheScreen();
});

test('an active chip moves first', async () => {
  await openBrowser({ aspect: '4:5' });

  const labels = listLabels(screen.getByTestId('filter-bar'), 'button');

  expect(labels.slice(0, 3)).toEqual(['Size: Portrait', 'Remove Portrait', 'Type']);
});

test("a chip's clear mark removes only its filter", async () => {
  const { backend } = await openBrowser({ tier: 'free', aspect: '9:16' });

  await pressButton('Remove Story');

  expect(getLastQuery(backend)).toEqual({ tier: 'free', language: 'en' });
});

test("occasions are listed as upcoming, seasons, then other languages' festivals", async () => {
  await openBrowser();

  await pressButton('Occasion');

  expect(listLabels(screen.root, 'radio')).toEqual([
    'Diwali, Sat, 26 Oct',
    'Monsoon',
    'Holi, Wed, 20 Mar',
  ]);
});

test('an occasion is found by its name in another language', async () => {
  await openBrowser();
  await pressButton('Occasion');

  await fillField('Search festivals and seasons', 'होली');

  expect(listLabels(screen.root, 'radio')).toEqual(['Holi, Wed, 20 Mar']);
});

test('a business without templates for a festival gets those that suit any business', async () => {
  await openBrowser({ categoryId: 'restaurant', occasionId: 'diwali' });

  expect(screen.getByRole('button', { name: 'Happy Diwali' })).toBeOnTheScreen();
  expect(screen.getByText(/suits any business$/)).toBeOnTheScreen();
});

test('the templates that suit any business are paged too', async () => {
  const filter = { categoryId: 'salon', contentType: 'offer' };
  await openBrowser(filter, { ...TWO_PAGES, offerFields: { categoryId: 'general' } });

  await scrollToEnd();

  expect(countCards()).toBe(35);
});

test("a search leaves today's picks for the whole catalog", async () => {
  const { backend } = await openBrowser({ pickDate: '2030-10-25' });

  await search('diwali');

  expect(getLastQuery(backend)).toEqual({ query: 'diwali', language: 'en' });
});

test('when no template matches, "Clear filters" clears the filters and the search', async () => {
  await openBrowser({ tier: 'premium' }, TWO_PAGES);
  await search('tractor');
  expect(screen.getByText('No templates match')).toBeOnTheScreen();

  await pressButton('Clear filters');

  expect(screen.getByLabelText('Search templates')).toHaveDisplayValue('');
  expect(screen.getByText('36 templates in English')).toBeOnTheScreen();
});

test('"See all" shows the first page of its row offline', async () => {
  const { setOnline } = await openBrowser({}, TWO_PAGES);
  await pressButton('Back');
  await setOnline(false);

  await pressButton('See all: For restaurants');

  expect(countCards()).toBe(30);
});

test("more searches than the stored cache holds do not evict Home's rows", async () => {
  const { relaunch, setOnline } = await openBrowser();
  for (let index = 0; index < 31; index++) {
    await search(`tractor ${index}`);
  }
  await setOnline(false);

  await relaunch();

  expect(getRowCard('For restaurants', 'Offer 0')).toBeOnTheScreen();
});

test('unused results are dropped from memory after two minutes', async () => {
  const { setOnline } = await openBrowser();
  await search('diwali');
  await search('tractor');
  await advanceTime(120_000);
  await setOnline(false);

  await search('diwali');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the Video option lists only videos', async () => {
  await openBrowser({}, { offerFields: { type: 'video', durationSec: 14 } });

  await pressButton('Type');
  await selectOption(/^Video/);

  expect(listLabels(screen.getByTestId('template-grid'), 'button')).toEqual(
    [0, 1, 2].map((index) => `Offer ${index}, video, 14 seconds`),
  );
});
