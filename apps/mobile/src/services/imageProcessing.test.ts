import { imagesByUri, readFakeImage, SIGNATURES } from '../../test/fakeImageManipulator';
import { cropLogo, preparePhoto } from './imageProcessing';

const PICKED_URI = 'file:///cache/ImagePicker/photo.jpg';

const files = { readBytes: readFakeImage };

beforeEach(() => imagesByUri.clear());

function preparePickedFile(file) {
  imagesByUri.set(PICKED_URI, { signature: SIGNATURES.jpeg, width: 800, height: 600, ...file });
  return preparePhoto(files, PICKED_URI);
}

function preparePickedPng(file) {
  return preparePickedFile({ signature: SIGNATURES.png, ...file });
}

test('a JPEG with EXIF orientation 6 comes out upright, rotated once', async () => {
  const photo = await preparePickedFile({ width: 4000, height: 3000, exifOrientation: 6 });

  expect(photo).toMatchObject({ width: 2160, height: 2880 });
});

test('a photo that needs no downscaling is still re-encoded, which removes its GPS tags', async () => {
  const photo = await preparePickedFile({ hasMetadata: true });

  expect(imagesByUri.get(photo.uri)).not.toHaveProperty('hasMetadata');
});

test('a small photo is not upscaled', async () => {
  expect(await preparePickedFile({ width: 800, height: 600 })).toMatchObject({
    width: 800,
    height: 600,
  });
});

test('a HEIC file named .jpg is converted to JPEG', async () => {
  const photo = await preparePickedFile({ signature: SIGNATURES.heic });

  expect(photo.format).toBe('jpg');
  expect(imagesByUri.get(photo.uri).signature).toBe(SIGNATURES.jpeg);
});

test.each(['png', 'gif', 'webp'])(
  'a %s file becomes a PNG whatever its name, to keep its transparency',
  async (format) => {
    const photo = await preparePickedFile({ signature: SIGNATURES[format] });

    expect(photo.format).toBe('png');
    expect(imagesByUri.get(photo.uri).signature).toBe(SIGNATURES.png);
  },
);

test.each([
  [6000, 4000, 3240, 2160],
  [4000, 6000, 2160, 3240],
  [12000, 2000, 3840, 640],
  [20000, 2, 3840, 1],
])('a %i×%i photo is downscaled to %i×%i', async (sourceWidth, sourceHeight, width, height) => {
  const photo = await preparePickedFile({ width: sourceWidth, height: sourceHeight });

  expect(photo).toMatchObject({ width, height });
});

test('a 108-megapixel, 25 MB photo is downscaled rather than refused', async () => {
  const photo = await preparePickedFile({ width: 12000, height: 9000, byteCount: 25_000_000 });

  expect(photo).toMatchObject({ width: 2880, height: 2160 });
});

test('a detailed PNG is downscaled until it is under the 15 MB upload limit', async () => {
  const photo = await preparePickedPng({ width: 2160, height: 3840, pngBytesPerPixel: 3 });

  expect(imagesByUri.get(photo.uri).byteCount).toBeLessThan(15_000_000);
});

test('a damaged file fails with imageUnreadable', async () => {
  await expect(preparePickedFile({ isDecodable: false })).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});

test('a file over 15 MB that cannot be decoded fails with imageTooLarge', async () => {
  await expect(
    preparePickedFile({ isDecodable: false, byteCount: 40_000_000 }),
  ).rejects.toMatchObject({ code: 'imageTooLarge' });
});

test('a 3 MB transparent PNG gives a PNG logo of 640 pixels', async () => {
  const image = await preparePickedPng({ width: 2000, height: 2000, byteCount: 3_000_000 });

  const logo = await cropLogo(files, image, { x: 0, y: 0, width: 2000, height: 2000 });

  expect(logo).toMatchObject({ format: 'png', width: 640, height: 640 });
});

test('a logo stays under 2 MB when it is encoded at 16 bits a channel', async () => {
  const image = await preparePickedPng({ width: 1000, height: 1000, pngBytesPerPixel: 8 });

  const logo = await cropLogo(files, image, { x: 0, y: 0, width: 1000, height: 1000 });

  expect(imagesByUri.get(logo.uri).byteCount).toBeLessThan(2_000_000);
});

test('a square around a wide wordmark keeps the whole wordmark', async () => {
  const image = await preparePickedPng({ width: 1600, height: 400 });

  const logo = await cropLogo(files, image, { x: 0, y: -600, width: 1600, height: 1600 });

  expect(logo).toMatchObject({ width: 640, height: 160 });
});

test('a fractional region is cropped at whole pixels inside the image', async () => {
  const image = await preparePickedPng({ width: 500, height: 400 });

  const logo = await cropLogo(files, image, { x: 100.4, y: -0.3, width: 400.6, height: 400.6 });

  expect(imagesByUri.get(logo.uri).operations).toEqual([
    { originX: 100, originY: 0, width: 400, height: 400 },
  ]);
});

test('a large logo is downscaled in steps that at most halve it', async () => {
  const image = await preparePickedPng({ width: 2000, height: 2000 });

  const logo = await cropLogo(files, image, { x: 0, y: 0, width: 2000, height: 2000 });

  expect(imagesByUri.get(logo.uri).operations.map(({ width }) => width)).toEqual([2000, 1280, 640]);
});

test('a region outside the image is rejected', async () => {
  const image = await preparePickedPng({ width: 500, height: 400 });

  await expect(cropLogo(files, image, { x: 600, y: 0, width: 100, height: 100 })).rejects.toThrow(
    RangeError,
  );
});
