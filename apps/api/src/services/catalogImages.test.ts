import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { getOutcome } from '../../test/fixtures';
import { loadPartialCatalog } from '../../test/partialCatalog';
import { createTestContext } from '../../test/testContext';
import { resolvePackagePath } from '../packagePaths';
import { startPreviewThreads } from '../providers/previewRenderer';

const { anonymousClient, createClient, signIn } = await createTestContext(
  loadPartialCatalog(['ta'], ['4:5']),
);
const { client } = await signIn();
const [summary] = (await client.get('/templates?tier=free')).body.items;

const previewRenderer = startPreviewThreads(resolvePackagePath('dev/previewThread.mjs'));
const previewClient = createClient({ previewRenderer });
afterAll(() => previewRenderer.stop());

const PUBLIC_IMAGE_HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

test('the preview of a bundled template is a public, immutable, non-blank WebP', async () => {
  const response = await previewClient.get(summary.previewUrl).expect(200);

  expect(response.headers).toMatchObject(PUBLIC_IMAGE_HEADERS);
  expect((await sharp(response.body).stats()).entropy).toBeGreaterThan(1);
});

test('the thumbnail of an occasion is a public, non-blank picture of 360 x 220', async () => {
  const { items } = (await client.get('/occasions')).body;
  const { thumbnailUrl } = items.find(({ id }) => id === 'diwali');

  const response = await previewClient.get(thumbnailUrl).expect(200);

  expect(response.headers).toMatchObject(PUBLIC_IMAGE_HEADERS);
  expect(await sharp(response.body).metadata()).toMatchObject({ width: 360, height: 220 });
  expect((await sharp(response.body).stats()).entropy).toBeGreaterThan(1);
});

test('the artwork of a bundled template is public and immutable', async () => {
  const { layersJson } = (await client.get(`/templates/${summary.id}`)).body;
  const { source } = layersJson.scenes[0].layers.find(({ kind }) => kind === 'image');

  const response = await anonymousClient.get(`/artwork/${source.artworkId}.webp`).expect(200);

  expect(response.headers).toMatchObject(PUBLIC_IMAGE_HEADERS);
});

test.each(['unknown', '..%2F..%2Fpackage'])('the artwork id %s gives 404', async (artworkId) => {
  expect(getOutcome(await anonymousClient.get(`/artwork/${artworkId}.webp`))).toBe('404 not_found');
});
