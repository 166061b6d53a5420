/**
 * A stand-in for expo-image-manipulator's native module, written from its Swift and Kotlin source.
 * It tracks sizes and file signatures, not pixels.
 */
import type { Size } from '@toran/design';

type FakeImage = Size & {
  /** The first bytes of the file, as Latin-1. */
  signature: string;
  byteCount?: number;
  exifOrientation?: number;
  hasMetadata?: boolean;
  isDecodable?: boolean;
  /** The size of each pixel when this image is encoded as PNG. */
  pngBytesPerPixel?: number;
  /** The operations that produced this image. */
  operations?: object[];
};

export const SIGNATURES = {
  jpeg: '\xff\xd8\xff\xe0',
  png: '\x89PNG\r\n\x1a\n',
  gif: 'GIF89a',
  webp: 'RIFF\n\0\0\0WEBP',
  heic: '\0\0\0\x18ftypheic',
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

export const imagesByUri = new Map<string, FakeImage>();

/** Replaces `FileStorage.readBytes` for the files in `imagesByUri`. */
export async function readFakeImage(uri: string): Promise<Uint8Array> {
  const image = imagesByUri.get(uri);
  if (!image) {
    throw new Error(`No file at URI "${uri}"`);
  }
  const bytes = new Uint8Array(image.byteCount ?? 1000);
  bytes.set([...image.signature].map((character) => character.charCodeAt(0)));
  return bytes;
}

function decodeImage(uri: string): FakeImage {
  const image = imagesByUri.get(uri);
  if (!image || image.isDecodable === false) {
    throw new Error(`Could not load the image: ${uri}`);
  }
  // Both platforms apply the EXIF orientation while loading.
  const isRotated = (image.exifOrientation ?? 1) >= 5;
  return isRotated ? { ...image, width: image.height, height: image.width } : image;
}

function saveImage(image: FakeImage, format: 'jpeg' | 'png'): Size & { uri: string } {
  const { width, height, pngBytesPerPixel = 1, operations = [] } = image;
  const uri = `file:///cache/ImageManipulator/${imagesByUri.size}.${format === 'png' ? 'png' : 'jpg'}`;
  const byteCount = 100 + Math.ceil(width * height * (format === 'png' ? pngBytesPerPixel : 0.3));
  const signature = SIGNATURES[format];
  imagesByUri.set(uri, { width, height, signature, byteCount, pngBytesPerPixel, operations });
  return { uri, width, height };
}

function createContext(uri: string): object {
  const operations: (Size & { originX?: number; originY?: number })[] = [];

  async function renderAsync(): Promise<object> {
    const image = { ...decodeImage(uri), operations: [...operations] };
    for (const { originX, originY = 0, width, height } of operations) {
      const isOutside =
        originX !== undefined &&
        (Math.min(originX, originY) < 0 ||
          originX + width > image.width ||
          originY + height > image.height);
      if (isOutside || width < 1 || height < 1) {
        throw new Error('Invalid crop or resize operation');
      }
      Object.assign(image, { width, height });
    }
    return {
      width: image.width,
      height: image.height,
      saveAsync: async ({ format }: { format: 'jpeg' | 'png' }) => saveImage(image, format),
      release: () => {},
    };
  }

  const addOperation = operations.push.bind(operations);
  return { crop: addOperation, resize: addOperation, renderAsync, release: () => {} };
}

export const ImageManipulator = { manipulate: createContext };
