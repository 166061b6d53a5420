import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertBlankDesigns } from '../../test/databaseFixtures';
import {
  buildDesign,
  buildDocument,
  buildPathLayer,
  buildPhotoLayer,
  buildTextLayer,
  createBrandKit,
  createDesign,
  createMedia,
  getOutcome,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { MAX_DESIGN_COUNT } from '../services/designs';

const { database, signIn } = await createTestContext();

function putDesign(client, overrides = {}) {
  return client.put('/designs').send(buildDesign(overrides));
}

function buildTextLayers(layerCount, text) {
  return Array.from({ length: layerCount }, () => buildTextLayer({ text }));
}

test('a saved design is listed unchanged, as a draft', async () => {
  const { client, user } = await signIn();
  const layers = [buildTextLayer({ text: 'சலுகை ₹499 🎉' }), buildPathLayer('M0 0l1.5,-2e1Z')];
  const design = buildDesign({
    title: `<b>A&B</b> "'; --`,
    templateId: randomUUID(),
    layersJson: buildDocument(layers),
  });

  await client.put('/designs').send(design);

  expect((await client.get('/designs')).body.items).toEqual([
    { ...design, userId: user.id, status: 'draft', deletedAt: null },
  ]);
});

test('the client cannot set the status or the owner', async () => {
  const { client, user } = await signIn();

  const design = await createDesign(client, { status: 'ready', userId: randomUUID() });

  expect(design).toMatchObject({ status: 'draft', userId: user.id });
});

test.each([
  ['an empty title', { title: '' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }],
  ['NUL in the title', { title: 'a\u0000' }],
  ['a timestamp in year 0', { updatedAt: '0000-01-01T00:00:00Z' }],
  ['an unknown document version', { layersJson: { ...buildDocument([]), version: 2 } }],
  ['no scene', { layersJson: { ...buildDocument([]), scenes: [] } }],
])('a design with %s is refused', async (_description, overrides) => {
  const { client } = await signIn();

  expect(getOutcome(await putDesign(client, overrides))).toBe('422 invalid_request');
});

test.each([
  ['NUL in a layer id', [buildTextLayer({ id: '\u0000' })]],
  ['a lone surrogate in a text', [buildTextLayer({ text: 'Sale \ud83c' })]],
  ['a text of 1,001 characters', buildTextLayers(1, 'a'.repeat(1001))],
  ['101 layers', buildTextLayers(101, 'a')],
  ['more than 256 KB', buildTextLayers(100, 'க'.repeat(1000))],
  ['an unbounded width', [buildTextLayer({ width: 1e12 })]],
  ['a named colour', [buildTextLayer({ color: 'red' })]],
  ['an unknown font', [buildTextLayer({ fontId: 'comic-sans' })]],
  ['markup in path data', [buildPathLayer('M0 0"/><script>')]],
])('a document with %s is refused', async (_description, layers) => {
  const { client } = await signIn();

  const response = await putDesign(client, { layersJson: buildDocument(layers) });

  expect(getOutcome(response)).toBe('422 invalid_request');
});

test('only the owner of a photo can use it in a design', async () => {
  const owner = await signIn();
  const otherUser = await signIn();
  const layersJson = buildDocument([buildPhotoLayer((await createMedia(owner.client)).id)]);

  expect(getOutcome(await putDesign(owner.client, { layersJson }))).toBe('200');
  expect(getOutcome(await putDesign(otherUser.client, { layersJson }))).toBe('422 media_not_found');
});

test('a design that names a deleted brand kit is saved unbranded', async () => {
  const { client } = await signIn();
  const { id: brandKitId } = await createBrandKit(client);
  await client.delete(`/brand-kits/${brandKitId}`);

  expect((await createDesign(client, { brandKitId })).brandKitId).toBeNull();
});

test('at the limit, an existing design can be edited', async () => {
  const { client, user } = await signIn();
  const { id } = await createDesign(client);
  await insertBlankDesigns(database, user.id, MAX_DESIGN_COUNT - 1);

  const edit = { id, title: 'Edited', updatedAt: new Date().toISOString() };

  expect((await putDesign(client, edit)).body.title).toBe('Edited');
});

test('a write that is based on a replaced version is refused, and changes nothing', async () => {
  const { client } = await signIn();
  const id = randomUUID();
  await putDesign(client, { id, title: 'Unseen', updatedAt: '2025-01-02T00:00:00.000Z' });

  const response = await putDesign(client, { id, updatedAt: '2025-01-03T00:00:00.000Z' }).set(
    'Base-Updated-At',
    '2025-01-01T00:00:00.000Z',
  );

  expect(response.body.error.code).toBe('write_conflict');
  expect((await client.get('/designs')).body.items).toMatchObject([{ title: 'Unseen' }]);
});

test('omitted optional fields are stored as null', async () => {
  const { client } = await signIn();
  const omittedFields = { brandKitId: undefined, templateId: undefined, musicTrackId: undefined };

  const { body } = await putDesign(client, omittedFields).expect(200);

  expect(body).toMatchObject({ brandKitId: null, templateId: null, musicTrackId: null });
});
