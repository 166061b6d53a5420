import { crc32 } from 'node:zlib';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { requestAiJob, sendChatMessage } from '../../test/aiFixtures';
import { insertBlankDesigns } from '../../test/databaseFixtures';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import {
  buildBrandKit,
  buildDesign,
  buildDocument,
  buildPathLayer,
  buildTextLayer,
  createImage,
  createMedia,
  getOutcome,
  requestDesignCopy,
  uploadFile,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import {
  buildVideoDocument,
  createRender,
  createVideoDesign,
  requestRender,
} from '../../test/videoFixtures';
import { brandKits, media } from '../persistence/tables/userContent';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const template = buildTemplate();
const { database, createClient, signIn, signInWithProduct } = await createTestContext(
  createFakeCatalog([template]),
);
const png = await createImage(8, 8).png().toBuffer();

/** Decoders ignore the bytes after the end of the image. */
function padPng(byteLength) {
  return Buffer.concat([png], byteLength);
}

/** Returns a file of about 100 bytes, whose pixels cannot be decoded at the declared size. */
function declarePngSize(width, height) {
  const file = Buffer.from(png);
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

function buildDocumentOfSize(byteLength) {
  const layer = buildPathLayer('');
  const document = buildDocument([layer]);
  layer.geometry.data = 'M0 0'.padEnd(byteLength - JSON.stringify(document).length);
  return document;
}

function saveDocument(client, layersJson) {
  return client.put('/designs').send(buildDesign({ layersJson }));
}

async function reportReply({ client }, length) {
  const { reply } = (await sendChatMessage(client).expect(200)).body;
  const target = { kind: 'assistantReply', messageId: reply.id };
  return client.post('/reports').send({ target, reason: 'other', comment: '🪔'.repeat(length) });
}

async function addBrandKit({ client, user }, count) {
  const rows = Array.from({ length: count - 1 }, () => buildBrandKit({ userId: user.id }));
  await database.insert(brandKits).values(rows);
  return client.put('/brand-kits').send(buildBrandKit());
}

async function addDesign({ client, user }, count) {
  await insertBlankDesigns(database, user.id, count - 1);
  return client.put('/designs').send(buildDesign());
}

async function uploadUpToByteLength({ client }, byteLength) {
  const { id } = await createMedia(client);
  await database
    .update(media)
    .set({ byteLength: byteLength - png.length })
    .where(eq(media.id, id));
  return uploadFile(client, png, { purpose: 'export' });
}

async function addRender({ client }, count) {
  const design = await createVideoDesign(client);
  for (let index = 1; index < count; index += 1) {
    await createRender(client, design);
  }
  return requestRender(client, design);
}

/** Each row: the subject, its limit, the refusal, and a function that sends a given amount. */
const LIMITS = [
  [
    'bytes of a photo',
    15 * MEGABYTE,
    '413 payload_too_large',
    ({ client }, size) => uploadFile(client, padPng(size)),
  ],
  [
    'bytes of a logo',
    15 * MEGABYTE,
    '413 payload_too_large',
    ({ client }, size) => uploadFile(client, padPng(size), { purpose: 'logo' }),
  ],
  [
    'bytes of a poster',
    40 * MEGABYTE,
    '413 payload_too_large',
    ({ client }, size) => uploadFile(client, padPng(size), { purpose: 'export' }),
  ],
  [
    'bytes of a document',
    256 * KILOBYTE,
    '422 invalid_request',
    ({ client }, size) => saveDocument(client, buildDocumentOfSize(size)),
  ],
  [
    'scenes',
    10,
    '422 invalid_request',
    ({ client }, count) =>
      saveDocument(client, buildVideoDocument({ durationsSec: Array(count).fill(2) })),
  ],
  [
    'layers of a scene',
    100,
    '422 invalid_request',
    ({ client }, length) =>
      saveDocument(client, buildDocument(Array.from({ length }, () => buildTextLayer()))),
  ],
  [
    'characters of a text layer',
    1000,
    '422 invalid_request',
    ({ client }, length) =>
      saveDocument(client, buildDocument([buildTextLayer({ text: '🪔'.repeat(length) })])),
  ],
  [
    'characters of a prompt',
    500,
    '422 invalid_request',
    ({ client }, length) => requestAiJob(client, { prompt: '🪔'.repeat(length) }),
  ],
  [
    'characters of a chat message',
    500,
    '422 invalid_request',
    ({ client }, length) => sendChatMessage(client, { text: '🪔'.repeat(length) }),
  ],
  ['characters of a report comment', 500, '422 invalid_request', reportReply],
  ['brand kits', 100, '422 brand_kit_limit_reached', addBrandKit],
  ['designs', 5000, '422 design_limit_reached', addDesign],
  ['bytes of media', 2048 * MEGABYTE, '413 storage_limit_reached', uploadUpToByteLength],
  ['renders in progress', 3, '422 render_limit_reached', addRender],
];

test.each(LIMITS)('%s: %i are accepted', async (_subject, limit, _refusal, sendAmount) => {
  const response = await sendAmount(await signInWithProduct(), limit);

  expect(getOutcome(response)).toMatch(/^20[04]$/);
});

test.each(LIMITS)(
  '%s: one more than %i gives %s, which names the limit',
  async (_subject, limit, expectedOutcome, sendAmount) => {
    const response = await sendAmount(await signInWithProduct(), limit + 1);

    expect(getOutcome(response)).toBe(expectedOutcome);
    expect(response.body.error.message).toMatch(new RegExp(`\\b${limit}\\b`));
  },
);

test('a photo of exactly 50 megapixels is accepted', async () => {
  const { client } = await signIn();
  const file = await createImage(10_000, 5000).jpeg({ optimiseCoding: false }).toBuffer();

  expect(getOutcome(await uploadFile(client, file))).toBe('200');
});

// Decoding such a file would fail with 415.
test.each([
  [10_000, 5001, 'photo'],
  [30_000, 30_000, 'photo'],
  [30_000, 30_000, 'logo'],
  [30_000, 30_000, 'export'],
])(
  'a tiny PNG that declares %i×%i is refused as a %s without decoding',
  async (width, height, purpose) => {
    const { client } = await signIn();

    const { body } = await uploadFile(client, declarePngSize(width, height), { purpose });

    expect(body.error).toEqual({ code: 'image_too_large', message: 'file exceeds 50 megapixels' });
  },
);

test('a design copy past the hourly limit gives 429, which names the limit', async () => {
  const { accessToken } = await signIn();
  const client = createClient({ config: { DESIGN_COPIES_PER_USER_PER_HOUR: 1 } });
  const requestCopy = () =>
    requestDesignCopy(client, template.id).auth(accessToken, { type: 'bearer' });
  await requestCopy().expect(200);

  const { body } = await requestCopy().expect(429);

  expect(body.error.message).toBe('Exceeded DESIGN_COPIES_PER_USER_PER_HOUR (1)');
});
