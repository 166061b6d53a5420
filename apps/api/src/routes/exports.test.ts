import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { expirePremium } from '../../test/databaseFixtures';
import {
  buildPosterExport,
  createPosterExport,
  getDesign,
  getExport,
} from '../../test/exportFixtures';
import {
  buildDesign,
  buildDocument,
  buildPhotoLayer,
  createBrandKit,
  createDesign,
  createImage,
  createMedia,
  getOutcome,
  uploadFile,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { buildVideoDocument } from '../../test/videoFixtures';

const { database, signIn } = await createTestContext();
const { client } = await signIn();
const LATER_TIME = '2021-01-01T10:00:00.000Z';
const MEGABYTE = 1024 * 1024;
const posterFile = await createImage(1080, 1350)
  .withExif({ IFD0: { Software: 'Toran' } })
  .jpeg()
  .toBuffer();

function uploadPoster(file) {
  return uploadFile(client, file, { purpose: 'export' });
}

async function exportPosterFile(design) {
  const { body: media } = await uploadPoster(posterFile).expect(200);
  return createPosterExport(client, design, { format: 'jpg', mediaId: media.id });
}

async function sendPosterExport(design, overrides) {
  return client.post('/exports').send(await buildPosterExport(client, design, overrides));
}

function padPosterFile(byteLength) {
  return Buffer.concat([posterFile], byteLength);
}

async function listExports(ownerClient, query = {}) {
  return (await ownerClient.get('/exports').query(query).expect(200)).body;
}

test('a poster is ready at once, with its size', async () => {
  const design = await createDesign(client);

  expect(await getExport(client, await exportPosterFile(design))).toMatchObject({
    designId: design.id,
    format: 'jpg',
    status: 'ready',
    progress: 1,
    error: null,
    width: 1080,
    height: 1350,
    byteLength: posterFile.length,
    durationSec: null,
  });
});

test('an HD poster of an account that never had Premium is refused', async () => {
  const response = await sendPosterExport(await createDesign(client), { quality: 'hd' });

  expect(getOutcome(response)).toBe('402 premium_required');
});

test('an HD poster that arrives after Premium has expired is kept', async () => {
  const { client: formerSubscriber, user } = await signIn();
  await expirePremium(database, user.id);
  const design = await createDesign(formerSubscriber);

  const poster = await createPosterExport(formerSubscriber, design, { quality: 'hd' });

  expect(poster).toMatchObject({ quality: 'hd', status: 'ready' });
});

test('a poster keeps the brand kit and the caption that the device sent', async () => {
  const fields = { brandKitId: randomUUID(), caption: 'தோசை காம்போ\n\n📞 +91 90000 00042' };

  const { body } = await sendPosterExport(await createDesign(client), fields);

  expect(await getExport(client, body)).toMatchObject({ ...fields, creditsCharged: 0 });
});

test.each([
  ['is too long', 'a'.repeat(2201)],
  ['contains NUL', 'Dosa\0'],
])('a caption that %s is refused', async (_fault, caption) => {
  const response = await sendPosterExport(await createDesign(client), { caption });

  expect(getOutcome(response)).toBe('422 invalid_request');
});

test('the file keeps its bytes after the design is edited', async () => {
  const design = await createDesign(client);
  const { fileUrl } = await exportPosterFile(design);
  await createDesign(client, { id: design.id, updatedAt: LATER_TIME });

  const response = await client.get(fileUrl).expect(200);

  expect([response.type, response.body]).toEqual(['image/jpeg', posterFile]);
});

test('the thumbnail is a small WebP in the aspect of the poster', async () => {
  const { thumbnailUrl } = await exportPosterFile(await createDesign(client));

  const { body } = await client.get(thumbnailUrl).expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 360, height: 450 });
});

test('an exported poster may exceed the 15 MB of a photo', async () => {
  expect(getOutcome(await uploadPoster(padPosterFile(16 * MEGABYTE)))).toBe('200');
});

test.each([
  ['over 40 MB', () => padPosterFile(40 * MEGABYTE + 1), '413 payload_too_large'],
  ['in WebP', () => createImage(8, 8).webp().toBuffer(), '415 unsupported_media_type'],
  ['that is truncated', () => posterFile.subarray(0, 2000), '415 unsupported_media_type'],
])('an exported poster %s is refused', async (_description, createFile, expectedOutcome) => {
  expect(getOutcome(await uploadPoster(await createFile()))).toBe(expectedOutcome);
});

test('concurrent repeats record one export', async () => {
  const design = await createDesign(client);
  const body = await buildPosterExport(client, design);

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/exports').send(body)));

  expect(responses.map(getOutcome)).toEqual(['200', '200', '200']);
  expect((await listExports(client, { designId: design.id })).items).toHaveLength(1);
});

test('a repeat with another file changes nothing', async () => {
  const design = await createDesign(client);
  const firstExport = await createPosterExport(client, design);

  expect(await createPosterExport(client, design, { id: firstExport.id })).toEqual(firstExport);
});

test('a createdAt in the future is clamped', async () => {
  const design = await createDesign(client);

  const { createdAt } = await createPosterExport(client, design, {
    createdAt: '2999-01-01T00:00:00Z',
  });

  expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
});

test.each([
  ['an unknown design', async () => ({ designId: randomUUID() }), '422 design_not_found'],
  ['unknown media', async () => ({ mediaId: randomUUID() }), '422 media_not_found'],
  ['a file in another format', async () => ({ format: 'jpg' }), '422 invalid_request'],
  [
    'a logo as its file',
    async () => ({ mediaId: (await createMedia(client, { purpose: 'logo' })).id }),
    '422 invalid_request',
  ],
])('a poster with %s is refused', async (_description, getOverrides, expectedOutcome) => {
  const response = await sendPosterExport(await createDesign(client), await getOverrides());

  expect(getOutcome(response)).toBe(expectedOutcome);
});

test('two exports cannot share a file', async () => {
  const design = await createDesign(client);
  const { id: mediaId } = await createMedia(client, { purpose: 'export' });
  await createPosterExport(client, design, { mediaId });

  expect(getOutcome(await sendPosterExport(design, { mediaId }))).toBe('409 export_conflict');
});

test('a design cannot use the file of an export as a photo', async () => {
  const media = await createMedia(client, { purpose: 'export' });
  const design = buildDesign({ layersJson: buildDocument([buildPhotoLayer(media.id)]) });

  expect(getOutcome(await client.put('/designs').send(design))).toBe('422 media_not_found');
});

test('a poster of a deleted design gives 409', async () => {
  const design = await createDesign(client);
  await client.delete(`/designs/${design.id}`).expect(204);

  expect(getOutcome(await sendPosterExport(design))).toBe('409 design_deleted');
});

test('an export reaches other devices as a status change with the same updatedAt', async () => {
  const design = await createDesign(client);
  const { syncCursor } = (await client.get('/designs')).body;

  await createPosterExport(client, design);

  const { body } = await client.get('/designs').query({ cursor: syncCursor });
  expect(body.items).toEqual([{ ...design, status: 'ready' }]);
});

test.each([
  ['a rename', async () => ({ title: 'Renamed' }), 'ready'],
  ['an edit', async () => ({ layersJson: buildDocument([]) }), 'draft'],
  ['another kit', async () => ({ brandKitId: (await createBrandKit(client)).id }), 'draft'],
])('after $0, an exported design is $2', async (_description, getChanges, expectedStatus) => {
  const design = await createDesign(client);
  await createPosterExport(client, design);

  const savedDesign = await createDesign(client, {
    ...design,
    ...(await getChanges()),
    updatedAt: LATER_TIME,
  });

  expect(savedDesign.status).toBe(expectedStatus);
});

test('a poster that was made offline before the last edit leaves the design a draft', async () => {
  const design = await createDesign(client, { updatedAt: LATER_TIME });

  await createPosterExport(client, design, { createdAt: '2020-06-01T00:00:00Z' });

  expect((await getDesign(client, design)).status).toBe('draft');
});

test('deleting the only export makes the design a draft again', async () => {
  const design = await createDesign(client);
  const { id } = await createPosterExport(client, design);

  await client.delete(`/exports/${id}`).expect(204);

  expect((await getDesign(client, design)).status).toBe('draft');
});

test('a pull after a deletion returns only the tombstone', async () => {
  const design = await createDesign(client);
  const { id } = await createPosterExport(client, design);
  const { syncCursor } = await listExports(client);

  await client.delete(`/exports/${id}`).expect(204);

  expect((await listExports(client, { cursor: syncCursor })).items).toMatchObject([
    { id, deletedAt: expect.any(String), fileUrl: null, thumbnailUrl: null },
  ]);
});

test('a retry does not bring back a deleted export', async () => {
  const body = await buildPosterExport(client, await createDesign(client));
  await client.post('/exports').send(body).expect(200);
  await client.delete(`/exports/${body.id}`).expect(204);

  const response = await client.post('/exports').send(body).expect(200);

  expect(response.body.deletedAt).not.toBeNull();
});

test('deleting an export that was never sent succeeds', async () => {
  expect(getOutcome(await client.delete(`/exports/${randomUUID()}`))).toBe('204');
});

test('deleting a design deletes its exports, files and thumbnails', async () => {
  const design = await createDesign(client);
  const { id, fileUrl, thumbnailUrl } = await createPosterExport(client, design);

  await client.delete(`/designs/${design.id}`).expect(204);

  const responses = await Promise.all(
    [`/exports/${id}`, fileUrl, thumbnailUrl].map((url) => client.get(url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("a design's type and musicTrackId follow its document", async () => {
  const layersJson = buildVideoDocument({ music: { trackId: 'free-track', startSec: 0 } });

  const design = await createDesign(client, { type: 'poster', musicTrackId: null, layersJson });

  expect(design).toMatchObject({ type: 'video', musicTrackId: 'free-track' });
});
