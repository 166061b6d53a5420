import { expect, test } from 'vitest';
import { loadPartialCatalog } from '../../test/partialCatalog';
import { createTestContext } from '../../test/testContext';

const { signIn } = await createTestContext(loadPartialCatalog(['en', 'ta'], ['4:5']));
const { client } = await signIn();
const ORDINARY_WEEK = '2027-06-01';

async function listPosters(from, query = {}) {
  const { body } = await client
    .get('/daily-posters')
    .query({ from, language: 'en', categoryId: 'restaurant', ...query })
    .expect(200);
  return body.items;
}

test('the list has the first day and the next seven, across a year end', async () => {
  const posters = await listPosters('2027-12-29');

  expect(posters).toHaveLength(8);
  expect([posters[0].date, posters[7].date]).toEqual(['2027-12-29', '2028-01-05']);
});

test("an ordinary week has a different free poster of the user's category each day", async () => {
  const templates = (await listPosters(ORDINARY_WEEK)).map(({ template }) => template);

  expect(new Set(templates.map(({ title }) => title)).size).toBe(8);
  for (const template of templates) {
    expect(template).toMatchObject({ categoryId: 'restaurant', tier: 'free', type: 'poster' });
  }
});

test('a date has the same poster whichever day it is requested from', async () => {
  expect((await listPosters('2027-06-03'))[0]).toEqual((await listPosters(ORDINARY_WEEK))[2]);
});

test("a festival has a greeting in its speakers' language", async () => {
  const [poster] = await listPosters('2027-01-15', { language: 'ta' });

  expect(poster).toMatchObject({
    occasion: { id: 'pongal' },
    template: { occasionId: 'pongal', contentType: 'festival-greeting', language: 'ta' },
  });
});

test("a festival that the language's speakers do not observe is an ordinary day", async () => {
  const [poster] = await listPosters('2027-01-13', { language: 'ta' });

  expect(poster.template.occasionId).toBeNull();
});

test('a solemn day has its own message instead of an offer', async () => {
  const [{ template }] = await listPosters('2027-03-26');

  expect(template).toMatchObject({ occasionId: 'good-friday', contentType: 'festival-greeting' });
});

test('a user without a category gets greetings and quotes', async () => {
  const posters = await listPosters(ORDINARY_WEEK, { categoryId: undefined });

  expect(posters).toHaveLength(8);
  for (const { template } of posters) {
    expect(['good-morning', 'quote']).toContain(template.contentType);
  }
});

test('a language without templates has no posters', async () => {
  expect(await listPosters(ORDINARY_WEEK, { language: 'ur' })).toEqual([]);
});

test.each(['2027-02-30', '9999-12-31', ''])('the date "%s" is refused', async (from) => {
  const response = await client.get('/daily-posters').query({ from, language: 'en' });

  expect(response.body.error.code).toBe('invalid_request');
});

test('a greeting for one weekday is never the poster of the day', async () => {
  const weeks = ['2027-06-01', '2027-06-09'].map((from) =>
    listPosters(from, { categoryId: undefined }),
  );

  const titles = (await Promise.all(weeks)).flat().map(({ template }) => template.title);

  expect(titles.filter((title) => /Monday|Sunday/.test(title))).toEqual([]);
});

test("a Monday's picks may greet Monday, and no other day", async () => {
  const query = { pickDate: '2027-06-07', language: 'en', contentType: 'good-morning' };

  const { body } = await client.get('/templates').query(query).expect(200);

  const titles = body.items.map(({ title }) => title);
  expect(titles.filter((title) => /Monday|Sunday/.test(title))).toEqual(['Happy Monday']);
});
