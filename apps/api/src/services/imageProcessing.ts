import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../errors';
import type { MediaPurpose } from '../schemas/media';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_PHOTO_SHORT_SIDE = 2160;
const MAX_PHOTO_LONG_SIDE = 3840;
/** 640 × 640 RGBA pixels are 1.6 MB uncompressed, so a logo is always under 2 MB. */
const MAX_LOGO_SIDE = 640;
const THUMBNAIL_BOUNDS = {
  width: 360,
  height: 640,
  fit: 'inside',
  withoutEnlargement: true,
} as const;
const EXPORT_FORMATS = ['jpeg', 'png'];
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

export type ProcessedImage = {
  content: Buffer;
  contentType: string;
  width: number;
  height: number;
};

function resizeLogo(image: Sharp, { width, height }: Metadata): Sharp {
  const side = Math.min(Math.max(width, height), MAX_LOGO_SIDE);
  return image.resize(side, side, { fit: 'contain', background: TRANSPARENT }).png();
}

function resizePhoto(image: Sharp, { autoOrient, hasAlpha }: Metadata): Sharp {
  const isLandscape = autoOrient.width > autoOrient.height;
  const resizedImage = image.resize({
    width: isLandscape ? MAX_PHOTO_LONG_SIDE : MAX_PHOTO_SHORT_SIDE,
    height: isLandscape ? MAX_PHOTO_SHORT_SIDE : MAX_PHOTO_LONG_SIDE,
    fit: 'inside',
    withoutEnlargement: true,
  });
  return hasAlpha ? resizedImage.webp({ quality: 90 }) : resizedImage.jpeg({ quality: 90 });
}

function rejectUnsupportedImage(): never {
  throw new ApiError('unsupported_media_type', 'file is not a valid JPEG, PNG or WebP image');
}

async function encodeImage(image: Sharp): Promise<ProcessedImage> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return {
    content: data,
    contentType: `image/${info.format}`,
    width: info.width,
    height: info.height,
  };
}

async function validateExport(
  file: Buffer,
  image: Sharp,
  { format, width, height }: Metadata,
): Promise<ProcessedImage> {
  if (!EXPORT_FORMATS.includes(format)) {
    throw new ApiError('unsupported_media_type', `Expected a JPEG or PNG file, received ${format}`);
  }
  // Only decoding reveals a truncated file.
  await image.resize(THUMBNAIL_BOUNDS).raw().toBuffer().catch(rejectUnsupportedImage);
  return { content: file, contentType: `image/${format}`, width, height };
}

/** `source` is the path or the content of a valid image. */
export function createThumbnail(source: string | Buffer): Promise<ProcessedImage> {
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  return encodeImage(image.resize(THUMBNAIL_BOUNDS).webp({ quality: 75 }));
}

/**
 * Re-encodes a logo or a photo upright, in sRGB and without metadata, and leaves an export
 * unchanged. The name and declared type of `file` are ignored.
 */
export async function processImage(file: Buffer, purpose: MediaPurpose): Promise<ProcessedImage> {
  if (file.length === 0) {
    rejectUnsupportedImage();
  }
  // Decoder warnings are tolerated, because phone cameras write JPEGs that raise them. The pixel
  // count is checked below, from the header, so that it has its own error code.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await image.metadata().catch(rejectUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(metadata.format)) {
    rejectUnsupportedImage();
  }
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `file exceeds ${MAX_PIXEL_COUNT / 1e6} megapixels`);
  }

  if (purpose === 'export') {
    return validateExport(file, image, metadata);
  }
  const resizeImage = purpose === 'logo' ? resizeLogo : resizePhoto;
  return encodeImage(resizeImage(image, metadata)).catch(rejectUnsupportedImage);
}
