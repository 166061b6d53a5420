import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import { createDesign, getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { users } from '../persistence/tables/accounts';
import { seedCatalog } from '../services/catalogSeeding';

const { database, anonymousClient, createClient, signIn } = await createTestContext();
const { client } = await signIn();

afterEach(() => vi.useRealTimers());

function seedTemplates(templates) {
  return seedCatalog(database, createFakeCatalog(templates));
}

async function getPage(path, query = {}) {
  return (await client.get(path).query(query).expect(200)).body;
}

async function listOccasionDates(query) {
  return (await getPage('/occasions', query)).items.map(({ id, date }) => `${id} ${date}`);
}

test('categories are listed in catalog order', async () => {
  expect((await getPage('/categories')).items).toMatchObject(createFakeCatalog().categories);
});

test.each([
  [{ language: 'ta' }, ['salon 0', 'restaurant 1']],
  [{}, ['salon 1', 'restaurant 2']],
])('with the query %j, the template counts of categories are %j', async (query, expectedCounts) => {
  await seedTemplates([
    buildTemplate({ categoryId: 'salon', language: 'en' }),
    buildTemplate({ categoryId: 'restaurant', language: 'en' }),
    buildTemplate({ categoryId: 'restaurant', language: 'ta' }),
  ]);

  const { items } = await getPage('/categories', query);

  expect(items.map(({ id, templateCount }) => `${id} ${templateCount}`)).toEqual(expectedCounts);
});

test.each([
  ['2027-01-15', ['pongal 2027-01-15', 'republic-day 2027-01-26']],
  ['2027-01-26', ['republic-day 2027-01-26', 'pongal 2028-01-15']],
  ['2027-01-27', ['pongal 2028-01-15', 'republic-day 2028-01-26']],
  ['2028-01-16', ['republic-day 2028-01-26', 'pongal null']],
])('from %s, the upcoming occasions are %j', async (from, expectedDates) => {
  expect(await listOccasionDates({ from })).toEqual(expectedDates);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a server in %s returns the same dates',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());

    expect(new Date().getTimezoneOffset()).not.toBe(0);
    expect(await listOccasionDates({ from: '2027-01-15' })).toEqual([
      'pongal 2027-01-15',
      'republic-day 2027-01-26',
    ]);
  },
);

test('an occasion says whether speakers of the language observe it', async () => {
  const { items } = await getPage('/occasions', { from: '2027-01-01', language: 'hi' });

  expect(items).toMatchObject([
    { id: 'pongal', isObserved: false },
    { id: 'republic-day', isObserved: true },
  ]);
});

test('without from, the date changes at midnight in India', async () => {
  vi.setSystemTime('2020-01-26T18:30:00Z');

  expect(await listOccasionDates()).toContain('republic-day 2021-01-26');
});

test.each(['2027-02-30', '0000-01-01', '9999-12-31', 'today'])(
  'from=%s is refused',
  async (from) => {
    expect(getOutcome(await client.get('/occasions').query({ from }))).toBe('422 invalid_request');
  },
);

test('an occasion without templates has no thumbnail', async () => {
  const { items } = await getPage('/occasions', { from: '2027-01-01' });

  expect(items).toMatchObject([
    { id: 'pongal', thumbnailUrl: expect.stringMatching(/\.webp$/) },
    { id: 'republic-day', thumbnailUrl: null },
  ]);
});

test.each([
  ['2027-01-01', false],
  ['2028-01-01', true],
])('from %s, isDateApproximate of the next date is %s', async (from, isDateApproximate) => {
  const { items } = await getPage('/occasions', { from });

  expect(items[0]).toMatchObject({ id: 'pongal', isDateApproximate });
});

test.each([
  ['ta', ['pongal', 'makar-sankranti', 'lohri']],
  ['pa', ['lohri', 'makar-sankranti', 'pongal']],
])('in %s, the occasions of one day are ranked %j', async (language, expectedIds) => {
  const catalog = createFakeCatalog();
  const [, pongal] = catalog.occasions;
  catalog.occasions = [
    pongal,
    { ...pongal, id: 'lohri', languages: ['pa'] },
    { ...pongal, id: 'makar-sankranti', languages: ['hi', 'pa', 'ta'] },
  ];
  await seedCatalog(database, catalog);

  const { items } = await getPage('/occasions', { from: '2027-01-01', language });

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  { categoryId: 'salon' },
  { occasionId: 'pongal' },
  { contentType: 'hiring' },
  { language: 'ta' },
  { type: 'video' },
  { tier: 'premium' },
  { aspect: '9:16' },
])('the filter %j lists only matching templates', async (filter) => {
  const template = buildTemplate(filter);
  await seedTemplates([buildTemplate(), template]);

  const page = await getPage('/templates', filter);

  expect(page).toMatchObject({ items: [{ id: template.id }], totalCount: 1, nextCursor: null });
});

test('templates are paged 30 at a time without gaps', async () => {
  await seedTemplates(Array.from({ length: 45 }, () => buildTemplate()));

  const firstPage = await getPage('/templates');
  const secondPage = await getPage('/templates', { cursor: firstPage.nextCursor });

  expect(firstPage.items).toHaveLength(30);
  expect(secondPage).toMatchObject({ totalCount: 45, nextCursor: null });
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(45);
});

test.each([{ query: 'a'.repeat(101) }, { query: 'a\0' }, { pickDate: 'today' }, { cursor: 'x' }])(
  'the template query %j is refused',
  async (query) => {
    expect(getOutcome(await client.get('/templates').query(query))).toBe('422 invalid_request');
  },
);

test('a template is its summary with its document', async () => {
  await seedTemplates([buildTemplate()]);
  const [summary] = (await getPage('/templates')).items;

  const { body } = await client.get(`/templates/${summary.id}`);

  expect(body).toEqual({ ...summary, layersJson: createFakeCatalog().composeDocument() });
});

test('a premium document is served only to a Premium user', async () => {
  const template = buildTemplate({ tier: 'premium', creditCost: 2 });
  await seedTemplates([template]);
  const premiumUser = await signIn();
  await database
    .update(users)
    .set({ premiumUntil: '2099-01-01T00:00:00Z' })
    .where(eq(users.id, premiumUser.user.id));

  expect(getOutcome(await client.get(`/templates/${template.id}`))).toBe('402 premium_required');
  expect(getOutcome(await premiumUser.client.get(`/templates/${template.id}`))).toBe('200');
});

test('simultaneous and later requests for a preview render it once', async () => {
  const template = buildTemplate();
  await seedTemplates([template]);
  const render = vi.fn(async () => Buffer.from('preview'));
  const previewClient = createClient({ previewRenderer: { render } });
  const getPreview = () =>
    previewClient.get(`/templates/${template.id}/previews/hash1.webp`).expect(200);

  await Promise.all([getPreview(), getPreview(), getPreview()]);
  await getPreview();

  expect(render).toHaveBeenCalledOnce();
});

test('a preview with an outdated hash gives 404', async () => {
  const template = buildTemplate();
  await seedTemplates([template]);

  const response = await anonymousClient.get(`/templates/${template.id}/previews/hash0.webp`);

  expect(getOutcome(response)).toBe('404 not_found');
});

test('the preview of an unknown template gives 404', async () => {
  const response = await anonymousClient.get(`/templates/${randomUUID()}/previews/hash1.webp`);

  expect(getOutcome(response)).toBe('404 not_found');
});

test('a thumbnail with an outdated hash gives 404', async () => {
  const response = await anonymousClient.get('/occasions/pongal/thumbnails/hash0.webp');

  expect(getOutcome(response)).toBe('404 not_found');
});

test('seeding is skipped when the version is unchanged', async () => {
  const catalog = createFakeCatalog();
  const listTemplates = vi.spyOn(catalog, 'listTemplates');

  await Promise.all([seedCatalog(database, catalog), seedCatalog(database, catalog)]);

  expect(listTemplates).toHaveBeenCalledOnce();
});

test('seeding stores more templates than one batch holds', async () => {
  await seedTemplates(Array.from({ length: 5001 }, () => buildTemplate()));

  expect((await getPage('/templates')).totalCount).toBe(5001);
});

test('a design keeps the id of a template that was removed', async () => {
  const template = buildTemplate();
  await seedTemplates([template]);
  await createDesign(client, { source: 'template', templateId: template.id });

  await seedTemplates([]);

  await client.get(`/templates/${template.id}`).expect(404);
  expect((await getPage('/designs')).items[0].templateId).toBe(template.id);
});
