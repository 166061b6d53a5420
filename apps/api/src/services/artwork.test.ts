import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { loadCatalog } from '../catalog';

const { anonymousClient, signIn } = await createTestContext({
  ...loadCatalog(),
  listTemplates: () => [],
});
const { client } = await signIn();

async function listArtwork(query) {
  return (await client.get('/artwork').query(query).expect(200)).body.items;
}

async function listArtworkIds(query) {
  return (await listArtwork(query)).map(({ id }) => id);
}

test('the list has ornaments but no backdrops', async () => {
  const ids = await listArtworkIds({});

  expect(ids).toContain('marigold-toran');
  expect(ids).not.toContain('lattice-gold');
});

test.each([' DOSA ', 'தோசை', 'डोसा'])('the query "%s" finds the dosa', async (query) => {
  expect(await listArtworkIds({ query })).toContain('dosa-on-leaf');
});

test('a category limits the list to its artwork', async () => {
  const ids = await listArtworkIds({ subjectId: 'restaurant' });

  expect(ids).toContain('dosa-on-leaf');
  expect(ids).not.toContain('magnifier-over-resumes');
});

test('an occasion limits the list to its artwork', async () => {
  expect(await listArtworkIds({ subjectId: 'holi', query: 'resumes' })).toEqual([]);
});

test('a query without words finds nothing', async () => {
  expect(await listArtworkIds({ query: `"'; --` })).toEqual([]);
});

test('a thumbnail is public, transparent and at most 200 pixels wide', async () => {
  const [{ thumbnailUrl }] = await listArtwork({ query: 'magnifier' });

  const response = await anonymousClient.get(thumbnailUrl).expect(200);

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 200, hasAlpha: true });
});

test('a thumbnail of another catalog version is not found', async () => {
  const response = await anonymousClient.get('/artwork/dosa-on-leaf/thumbnails/other.webp');

  expect(getOutcome(response)).toBe('404 not_found');
});
