import type { Box, Size } from '@toran/design';

import { transformImage } from './transformImage';
import type { FileStorage, ImageFile, ImageFormat } from './types';

const PHOTO_MAX_SHORT_SIDE = 2160;
const PHOTO_MAX_LONG_SIDE = 3840;
const PHOTO_MAX_BYTES = 15_000_000;
const LOGO_MAX_SIDE = 640;
const LOGO_MAX_BYTES = 2_000_000;

/** The first bytes of PNG, GIF and WebP, the formats that can be transparent. */
const TRANSPARENT_FORMAT_SIGNATURE = /^(\x89PNG|GIF8|RIFF[\s\S]{4}WEBP)/;
const SIGNATURE_BYTE_COUNT = 12;

export type ImageErrorCode = 'imageUnreadable' | 'imageTooLarge';

class ImageError extends Error {
  override readonly name = 'ImageError';
  readonly code: ImageErrorCode;

  constructor(code: ImageErrorCode, cause: unknown) {
    super(`Image processing failed with code "${code}"`, { cause });
    this.code = code;
  }
}

/** Decides by content, because a file's extension can be wrong. */
function getOutputFormat(sourceBytes: Uint8Array): ImageFormat {
  const signature = String.fromCharCode(...sourceBytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return TRANSPARENT_FORMAT_SIGNATURE.test(signature) ? 'png' : 'jpg';
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function limitSize(size: Size, maxShortSide: number, maxLongSide: number): Size {
  const shortSideScale = maxShortSide / Math.min(size.width, size.height);
  const longSideScale = maxLongSide / Math.max(size.width, size.height);
  return scaleSize(size, Math.min(1, shortSideScale, longSideScale));
}

/** PNG has no quality setting, so a detailed one meets `maxBytes` only by getting smaller. */
async function limitFileSize(
  files: FileStorage,
  image: ImageFile,
  maxBytes: number,
): Promise<ImageFile> {
  if ((await files.readBytes(image.uri)).length <= maxBytes) {
    return image;
  }
  const smallerImage = await transformImage(image.uri, {
    format: image.format,
    getOutputSize: (size) => scaleSize(size, 0.7),
  });
  return limitFileSize(files, smallerImage, maxBytes);
}

function intersectWithImage(region: Box, image: Size): Box {
  const x = Math.max(0, Math.round(region.x));
  const y = Math.max(0, Math.round(region.y));
  const width = Math.min(image.width, Math.round(region.x + region.width)) - x;
  const height = Math.min(image.height, Math.round(region.y + region.height)) - y;
  if (!(width > 0 && height > 0)) {
    throw new RangeError(
      `region ${JSON.stringify(region)} is outside the ${image.width}x${image.height} image`,
    );
  }
  return { x, y, width, height };
}

/**
 * Converts a picked file to an upright JPEG or PNG without metadata, within the upload limits.
 * A source of any size is downscaled. Throws `ImageError` if the device cannot decode it.
 */
export async function preparePhoto(files: FileStorage, uri: string): Promise<ImageFile> {
  let sourceByteCount = 0;
  try {
    const sourceBytes = await files.readBytes(uri);
    sourceByteCount = sourceBytes.length;
    const photo = await transformImage(uri, {
      format: getOutputFormat(sourceBytes),
      getOutputSize: (size) => limitSize(size, PHOTO_MAX_SHORT_SIDE, PHOTO_MAX_LONG_SIDE),
    });
    return await limitFileSize(files, photo, PHOTO_MAX_BYTES);
  } catch (error) {
    // The decoders report running out of memory and a damaged file with the same error.
    const code = sourceByteCount > PHOTO_MAX_BYTES ? 'imageTooLarge' : 'imageUnreadable';
    throw new ImageError(code, error);
  }
}

/**
 * Returns the part of `image` inside `region` as a PNG under 2 MB. `region` is in source pixels and
 * can extend beyond the image; the result is then not square.
 */
export async function cropLogo(
  files: FileStorage,
  image: ImageFile,
  region: Box,
): Promise<ImageFile> {
  const logo = await transformImage(image.uri, {
    format: 'png',
    crop: intersectWithImage(region, image),
    getOutputSize: (size) => limitSize(size, LOGO_MAX_SIDE, LOGO_MAX_SIDE),
  });
  return limitFileSize(files, logo, LOGO_MAX_BYTES);
}
