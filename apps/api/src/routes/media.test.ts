import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, createMedia, getOutcome, uploadFile } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';

const { signIn } = await createTestContext();
const { client } = await signIn();
const MEGABYTE = 1024 * 1024;

async function uploadAndDownload(file, purpose) {
  const { body } = await uploadFile(client, file, { purpose }).expect(200);
  return (await client.get(body.url).expect(200)).body;
}

async function readPixel(file, left, top) {
  return [...(await sharp(file).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

/** A container of the HEIF family, which includes HEIC. sharp has no HEVC encoder. */
function createHeifImage() {
  return createImage(16, 16).heif({ compression: 'av1' }).toBuffer();
}

async function createTruncatedJpeg() {
  const raw = { width: 200, height: 200, channels: 3 };
  const file = await sharp(randomBytes(120_000), { raw }).jpeg().toBuffer();
  return file.subarray(0, file.length / 2);
}

test.each(['jpeg', 'png', 'webp'])(
  'the record of a %s photo describes its file',
  async (format) => {
    const id = randomUUID();
    const file = await createImage(40, 30).toFormat(format).toBuffer();

    const { body } = await uploadFile(client, file, { id });

    const download = await client.get(`/media/${id}`);
    expect(body).toEqual({
      id,
      url: `/media/${id}`,
      contentType: download.type,
      width: 40,
      height: 30,
      byteLength: download.body.length,
    });
  },
);

test('a JPEG with EXIF orientation 6 is rotated once', async () => {
  const whiteLeftHalf = await createImage(20, 20, 'white').png().toBuffer();
  const file = await createImage(40, 20, 'black')
    .composite([{ input: whiteLeftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const storedFile = await uploadAndDownload(file, 'photo');

  expect((await sharp(storedFile).metadata()).autoOrient).toEqual({ width: 20, height: 40 });
  expect((await readPixel(storedFile, 18, 2))[0]).toBeGreaterThan(240);
  expect((await readPixel(storedFile, 2, 37))[0]).toBeLessThan(15);
});

test('GPS tags are removed', async () => {
  const file = await createImage(8, 8)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 5/1 0/1' } })
    .jpeg()
    .toBuffer();

  const storedFile = await uploadAndDownload(file, 'photo');

  expect((await sharp(storedFile).metadata()).exif).toBeUndefined();
});

test.each([
  [6000, 4000, 1, { width: 3240, height: 2160 }],
  [4500, 3000, 6, { width: 2160, height: 3240 }],
  [8000, 1000, 1, { width: 3840, height: 480 }],
])('a %i×%i photo with orientation %i becomes %j', async (width, height, orientation, size) => {
  const file = await createImage(width, height).withMetadata({ orientation }).jpeg().toBuffer();

  expect((await uploadFile(client, file)).body).toMatchObject(size);
});

test.each([
  ['a CMYK JPEG', () => createImage(8, 8).toColourspace('cmyk').jpeg()],
  [
    'a progressive grey JPEG',
    () => createImage(8, 4).toColourspace('b-w').jpeg({ progressive: true }),
  ],
  ['a 16-bit PNG', () => createImage(8, 4).toColourspace('rgb16').png()],
  ['a palette PNG', () => createImage(8, 4).png({ palette: true })],
  ['one row of 20,000 pixels', () => createImage(20_000, 1).png()],
  ['one column of 20,000 pixels', () => createImage(1, 20_000).png()],
])('%s is accepted as a photo and as a logo', async (_description, createVariant) => {
  const file = await createVariant().toBuffer();

  expect(getOutcome(await uploadFile(client, file, { purpose: 'photo' }))).toBe('200');
  expect(getOutcome(await uploadFile(client, file, { purpose: 'logo' }))).toBe('200');
});

test('a transparent photo stays transparent', async () => {
  const file = await createImage(8, 8).ensureAlpha(0).png().toBuffer();

  expect((await readPixel(await uploadAndDownload(file, 'photo'), 0, 0))[3]).toBe(0);
});

test('a transparent logo of over 3 MB is stored under 2 MB, still transparent', async () => {
  const raw = { width: 900, height: 900, channels: 4 };
  const file = await sharp(randomBytes(900 * 900 * 4), { raw })
    .png()
    .toBuffer();

  const storedFile = await uploadAndDownload(file, 'logo');

  expect(file.length).toBeGreaterThan(3 * MEGABYTE);
  expect(storedFile.length).toBeLessThan(2 * MEGABYTE);
  expect((await sharp(storedFile).stats()).isOpaque).toBe(false);
});

test('a wide wordmark is contained in a square PNG with transparent padding', async () => {
  const storedFile = await uploadAndDownload(await createImage(1600, 200).png().toBuffer(), 'logo');

  const metadata = await sharp(storedFile).metadata();
  expect(metadata).toMatchObject({ format: 'png', width: 640, height: 640 });
  expect(await readPixel(storedFile, 0, 320)).toEqual([255, 0, 0, 255]);
  expect(await readPixel(storedFile, 320, 270)).toEqual([0, 0, 0, 0]);
});

test.each([
  ['HEIF', createHeifImage],
  ['a HEIC header', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['GIF', () => createImage(8, 8).gif().toBuffer()],
  ['text', () => Buffer.from('not an image')],
  ['nothing', () => Buffer.alloc(0)],
  ['a truncated JPEG', createTruncatedJpeg],
])('a file named .jpg that contains %s gives 415', async (_description, createFile) => {
  const response = await uploadFile(client, await createFile());

  expect(getOutcome(response)).toBe('415 unsupported_media_type');
});

test('a request without a file gives 422', async () => {
  const response = await client.post('/media').field({ purpose: 'logo' });

  expect(getOutcome(response)).toBe('422 invalid_request');
});

test('a repeated id returns the first record', async () => {
  const firstMedia = await createMedia(client);
  const otherFile = await createImage(50, 50).png().toBuffer();

  expect((await uploadFile(client, otherFile, { id: firstMedia.id })).body).toEqual(firstMedia);
});

test('shared caches may not store an upload', async () => {
  const { url } = await createMedia(client);

  expect((await client.get(url)).headers['cache-control']).toMatch(/^private,/);
});
