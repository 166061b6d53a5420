import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { loadCatalog } from '../catalog';

const { anonymousClient, signIn } = await createTestContext(loadCatalog());
const { client } = await signIn();
const [summary] = (await client.get('/templates?language=ta&tier=free')).body.items;

const PUBLIC_IMAGE_HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=31536000, immutable',
  'cross-origin-resource-policy': 'cross-origin',
};

test('the preview of a bundled template is a public, immutable, non-blank WebP', async () => {
  const response = await anonymousClient.get(summary.previewUrl).expect(200);

  expect(response.headers).toMatchObject(PUBLIC_IMAGE_HEADERS);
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
