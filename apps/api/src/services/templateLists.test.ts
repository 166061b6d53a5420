import { getVideoDuration } from '@toran/design';
import { expect, test } from 'vitest';
import { loadPartialCatalog } from '../../test/partialCatalog';
import { createTestContext } from '../../test/testContext';
import { CONTENT_TYPES } from '../catalog/content/schemas';

const catalog = loadPartialCatalog(['en', 'ta'], ['4:5', '1:1']);
const { signIn } = await createTestContext(catalog);
const { client } = await signIn();
const templates = catalog.listTemplates();
const templatesById = new Map(templates.map((template) => [template.id, template]));

const FILTERS = [
  {},
  { tier: 'free' },
  { tier: 'premium' },
  { type: 'video' },
  ...catalog.categories.map(({ id }) => ({ categoryId: id })),
  ...catalog.occasions.map(({ id }) => ({ occasionId: id })),
  ...CONTENT_TYPES.map((contentType) => ({ contentType })),
];

/** Returns the catalog's templates on each of the first `pageCount` pages. */
async function listPages(query, pageCount = 1) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client
      .get('/templates')
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items.map(({ id }) => templatesById.get(id)));
    cursor = body.nextCursor;
  } while (cursor && pages.length < pageCount);
  return pages;
}

async function listFirstPage(query) {
  return (await listPages(query)).flat();
}

function filterTemplates(filter) {
  return templates.filter((template) =>
    Object.entries(filter).every(([name, value]) => template[name] === value),
  );
}

function countDistinct(list, getValue) {
  return new Set(list.map(getValue)).size;
}

function getCompositionKey({ composition: { language, aspect, ...variant } }) {
  return JSON.stringify(variant);
}

/** Neighbours can always differ when no value of `fieldName` has more than a third of the list. */
function hasAvoidableRepeat(list, fieldName) {
  const values = list.map((template) => template[fieldName]);
  const isVaried = values.every(
    (value) => values.filter((other) => other === value).length <= values.length / 3,
  );
  return isVaried && values.some((value, index) => value !== null && value === values[index - 1]);
}

test('without a language, a page repeats a composition only if the filter has too few', async () => {
  for (const filter of FILTERS) {
    const expectedCount = Math.min(30, countDistinct(filterTemplates(filter), getCompositionKey));

    const page = await listFirstPage(filter);

    expect(countDistinct(page, getCompositionKey), JSON.stringify(filter)).toBe(expectedCount);
  }
});

test.each(['layoutId', 'mainArtworkId'])(
  'neighbours differ in %s, also across pages',
  async (fieldName) => {
    const failingFilters = [];
    for (const filter of FILTERS) {
      const pages = await listPages({ ...filter, language: 'ta', aspect: '4:5' }, 2);
      if (hasAvoidableRepeat(pages.flat(), fieldName)) {
        failingFilters.push(filter);
      }
    }

    expect(failingFilters).toEqual([]);
  },
);

test.each([{}, { tier: 'free' }, { tier: 'premium' }, { contentType: 'offer' }])(
  'the first page of %j mixes categories and messages',
  async (filter) => {
    const page = await listFirstPage({ ...filter, language: 'ta' });

    expect(countDistinct(page, ({ categoryId }) => categoryId)).toBeGreaterThanOrEqual(8);
    expect(countDistinct(page, ({ messageId }) => messageId)).toBeGreaterThanOrEqual(25);
  },
);

test('an unfiltered page has a few videos among its posters', async () => {
  const videos = (await listFirstPage({ language: 'ta' })).filter(({ type }) => type === 'video');

  expect(videos.length).toBeGreaterThanOrEqual(2);
  expect(videos.length).toBeLessThanOrEqual(5);
});

test('the video filter lists only videos', async () => {
  const types = (await listFirstPage({ type: 'video', language: 'ta' })).map(({ type }) => type);

  expect(types).toEqual(Array(30).fill('video'));
});

test('a listed video opens with the duration that the list states', async () => {
  const [{ id, durationSec }] = (await client.get('/templates?type=video&tier=free')).body.items;

  const { body } = await client.get(`/templates/${id}`).expect(200);

  expect(getVideoDuration(body.layersJson)).toBe(durationSec);
});

test('the dosa flat-lay is the first restaurant template', async () => {
  const [first] = await listFirstPage({ categoryId: 'restaurant', language: 'ta' });

  expect(first).toMatchObject({ messageId: 'dosa-combo', layoutId: 'flat-lay' });
});

test('a search in one language lists templates in another', async () => {
  const [first] = await listFirstPage({ query: 'पोंगल', language: 'ta' });

  expect(first).toMatchObject({ occasionId: 'pongal', language: 'ta' });
});

test('a search lists all of its matches, best first, before any in another aspect', async () => {
  const groups = catalog.searchMessages('thali');

  const list = (await listPages({ query: 'thali', language: 'ta' }, Infinity)).flat();

  const ranks = list.map(({ aspect, messageId }) => {
    const groupIndex = groups.findIndex((messageIds) => messageIds.includes(messageId));
    return (aspect === '4:5' ? 0 : groups.length) + groupIndex;
  });
  expect(new Set(ranks).size).toBeGreaterThan(2);
  expect(ranks).toEqual(ranks.toSorted());
});

test('the pages of a search hold each of its totalCount templates once', async () => {
  const query = { query: 'hair', tier: 'free' };
  const { totalCount } = (await client.get('/templates').query(query)).body;

  const list = (await listPages(query, Infinity)).flat();

  expect(totalCount).toBeGreaterThan(30);
  expect([list.length, new Set(list).size]).toEqual([totalCount, totalCount]);
});

test('a search without matches is an empty page', async () => {
  const { body } = await client.get('/templates').query({ query: `<b>"'; --%` + 'qzxwvk' });

  expect(body).toEqual({ items: [], nextCursor: null, totalCount: 0 });
});

function listPicks(pickDate) {
  return listFirstPage({ pickDate, categoryId: 'restaurant', language: 'ta' });
}

test('the picks of one date are stable', async () => {
  expect(await listPicks('2027-03-01')).toEqual(await listPicks('2027-03-01'));
});

test('most picks change from one day to the next', async () => {
  const [today, tomorrow] = [await listPicks('2027-03-01'), await listPicks('2027-03-02')];

  expect(today.filter((pick) => tomorrow.includes(pick)).length).toBeLessThan(today.length / 2);
});

test('picks come from the category and from general', async () => {
  const categoryIds = (await listPicks('2027-03-01')).map(({ categoryId }) => categoryId);

  expect(new Set(categoryIds)).toEqual(new Set(['restaurant', 'general']));
});

test('no pick belongs to an occasion', async () => {
  const occasionIds = (await listPicks('2027-10-29')).map(({ occasionId }) => occasionId);

  expect(new Set(occasionIds)).toEqual(new Set([null]));
});

test('every pick is a poster', async () => {
  const types = (await listPicks('2027-03-01')).map(({ type }) => type);

  expect(new Set(types)).toEqual(new Set(['poster']));
});

test('picks are 20 different messages', async () => {
  expect(countDistinct(await listPicks('2027-03-01'), ({ messageId }) => messageId)).toBe(20);
});

test('at most a quarter of the picks are premium', async () => {
  const picks = await listPicks('2027-03-01');

  expect(picks.filter(({ tier }) => tier === 'premium').length).toBeLessThanOrEqual(
    picks.length / 4,
  );
});
