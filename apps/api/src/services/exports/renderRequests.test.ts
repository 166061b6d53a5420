import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { getDesign, listCreditChanges } from '../../../test/exportFixtures';
import {
  buildDocument,
  buildPhotoLayer,
  createBrandKit,
  buyProduct,
  createMedia,
  getOutcome,
  repeatConcurrently,
} from '../../../test/fixtures';
import { createTestContext } from '../../../test/testContext';
import {
  createRender,
  createVideoDesign,
  FREE_TRACK,
  PREMIUM_TRACK,
  requestRender,
} from '../../../test/videoFixtures';
import { designExports } from '../../persistence/tables/exports';
import { media } from '../../persistence/tables/userContent';
import { MAX_STORED_BYTE_LENGTH } from '../media';

const { database, createClient, signIn } = await createTestContext();
const PREMIUM_MUSIC = { trackId: PREMIUM_TRACK.id, startSec: 0 };
const UNKNOWN_ARTWORK_LAYER = {
  ...buildPhotoLayer(),
  source: { kind: 'artwork', artworkId: 'unknown' },
};

async function createOwner(productId = 'credits-20') {
  const session = await signIn();
  await buyProduct(session.client, productId);
  return { ...session, design: await createVideoDesign(session.client) };
}

/** Checks that `response` is a refusal that cost nothing and queued nothing. */
async function expectRefusal({ client, user }, response, expectedOutcome) {
  expect(getOutcome(response)).toBe(expectedOutcome);
  expect(await listCreditChanges(client)).toEqual([]);
  expect(await database.$count(designExports, eq(designExports.userId, user.id))).toBe(0);
}

test.each([
  ['standard', 'credits-20', { width: 720, height: 900, balance: 20 }],
  ['hd', 'credits-20', { width: 1080, height: 1350, balance: 18 }],
  ['hd', 'premium-monthly', { width: 1080, height: 1350, balance: 0 }],
])('a %s render after buying %s is queued with %j', async (quality, productId, expectedFields) => {
  const { client, design } = await createOwner(productId);

  expect(await createRender(client, design, { quality })).toMatchObject({
    ...expectedFields,
    status: 'queued',
    progress: 0,
    durationSec: 5,
    fileUrl: null,
  });
});

test('a queued render gives its design the status rendering', async () => {
  const { client, design } = await createOwner();

  await createRender(client, design);

  expect(await getDesign(client, design)).toEqual({ ...design, status: 'rendering' });
});

test('concurrent repeats of an Idempotency-Key charge once', async () => {
  const { client, design } = await createOwner();

  const outcomes = await repeatConcurrently(4, () =>
    requestRender(client, design).set('Idempotency-Key', 'key'),
  );

  expect(outcomes).toEqual(['200', '200', '200', '200']);
  expect(await listCreditChanges(client)).toEqual([-2]);
});

test('a repeat returns the first export, also after the design was edited', async () => {
  const { client, design } = await createOwner();
  const firstResponse = await requestRender(client, design).set('Idempotency-Key', 'key');
  await createVideoDesign(client, {}, { id: design.id, updatedAt: '2021-01-01T00:00:00Z' });

  const response = await requestRender(client, design).set('Idempotency-Key', 'key').expect(200);

  expect(response.body).toEqual(firstResponse.body);
});

test('an Idempotency-Key that was used for another quality gives 409', async () => {
  const { client, design } = await createOwner();
  await requestRender(client, design, { quality: 'standard' }).set('Idempotency-Key', 'key');

  const response = await requestRender(client, design).set('Idempotency-Key', 'key');

  expect(getOutcome(response)).toBe('409 export_conflict');
});

test('a stale expectedUpdatedAt is refused', async () => {
  const owner = await createOwner();

  const response = await requestRender(owner.client, owner.design, {
    expectedUpdatedAt: '2019-01-01T00:00:00Z',
  });

  await expectRefusal(owner, response, '409 design_stale');
});

test('expectedUpdatedAt may be written in another time zone', async () => {
  const { client, design } = await createOwner();

  const response = await requestRender(client, design, {
    expectedUpdatedAt: '2020-01-01T15:30:00+05:30',
  });

  expect(getOutcome(response)).toBe('200');
});

test('a poster document is refused', async () => {
  const owner = await createOwner();
  const design = await createVideoDesign(owner.client, {}, { layersJson: buildDocument([]) });

  await expectRefusal(owner, await requestRender(owner.client, design), '422 video_invalid');
});

test.each([
  ['4.9 s', { durationsSec: [4.9] }, '422 video_invalid'],
  ['30.1 s', { durationsSec: [15, 15.1] }, '422 video_invalid'],
  ['unknown artwork', { layers: [UNKNOWN_ARTWORK_LAYER] }, '422 video_invalid'],
  ['an unknown track', { music: { trackId: 'unknown', startSec: 0 } }, '422 music_track_not_found'],
  [
    'a start past its track',
    { music: { trackId: FREE_TRACK.id, startSec: 3600 } },
    '422 video_invalid',
  ],
  ['premium music and no Premium', { music: PREMIUM_MUSIC }, '402 premium_required'],
])('a video with %s is refused', async (_description, documentOptions, expectedOutcome) => {
  const owner = await createOwner();
  const design = await createVideoDesign(owner.client, documentOptions);

  await expectRefusal(owner, await requestRender(owner.client, design), expectedOutcome);
});

test('a Premium user renders with premium music', async () => {
  const { client } = await createOwner('premium-monthly');
  const design = await createVideoDesign(client, { music: PREMIUM_MUSIC });

  expect(getOutcome(await requestRender(client, design))).toBe('200');
});

test('a video whose photo is missing is refused', async () => {
  const owner = await createOwner();
  const photo = await createMedia(owner.client);
  const design = await createVideoDesign(owner.client, { layers: [buildPhotoLayer(photo.id)] });
  await database.delete(media).where(eq(media.id, photo.id));

  await expectRefusal(owner, await requestRender(owner.client, design), '422 media_not_found');
});

test('a video that may not fit in the media quota is refused', async () => {
  const owner = await createOwner();
  const { id } = await createMedia(owner.client);
  await database
    .update(media)
    .set({ byteLength: MAX_STORED_BYTE_LENGTH - 1024 })
    .where(eq(media.id, id));

  const response = await requestRender(owner.client, owner.design);

  await expectRefusal(owner, response, '413 storage_limit_reached');
});

test('without ffmpeg, a render is refused', async () => {
  const owner = await createOwner();
  const client = createClient({ isRenderingAvailable: false });

  const response = await requestRender(client, owner.design).auth(owner.accessToken, {
    type: 'bearer',
  });

  await expectRefusal(owner, response, '503 rendering_unavailable');
});

test('an HD render states its charge', async () => {
  const { client, design } = await createOwner();

  expect((await requestRender(client, design)).body.creditsCharged).toBe(2);
});

test("a subscriber's HD render states no charge", async () => {
  const { client, design } = await createOwner('premium-monthly');

  expect((await requestRender(client, design)).body.creditsCharged).toBe(0);
});

test("a render's caption has the details of the design's kit", async () => {
  const { client } = await createOwner();
  const brandKit = await createBrandKit(client, { name: 'Anand Bakery' });
  const design = await createVideoDesign(client, {}, { brandKitId: brandKit.id });

  const { body } = await requestRender(client, design);

  expect(body.caption).toContain('Anand Bakery');
});

test('without credits, an HD render is refused', async () => {
  const owner = await signIn();

  const response = await requestRender(owner.client, await createVideoDesign(owner.client));

  await expectRefusal(owner, response, '402 insufficient_credits');
});

test('of four concurrent renders, one is refused and not charged', async () => {
  const { client, design } = await createOwner();

  const outcomes = await repeatConcurrently(4, () => requestRender(client, design));

  expect(outcomes.sort()).toEqual(['200', '200', '200', '422 render_limit_reached']);
  expect(await listCreditChanges(client)).toEqual([-2, -2, -2]);
});
