import { readFile } from 'node:fs/promises';
import { loadImage, type Image } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

const BYTES_PER_PIXEL = 4;
const MAX_CACHE_BYTE_LENGTH = 192 * 1024 * 1024;

async function decodeScaledImage(filePath: string, scale: number): Promise<Image> {
  if (scale === 1) {
    return loadImage(await readFile(filePath));
  }
  const { width } = await sharp(filePath).metadata();
  const scaled = sharp(filePath).resize(Math.ceil(width * scale));
  return loadImage(await scaled.png({ compressionLevel: 0 }).toBuffer());
}

/**
 * Returns a function that decodes an image file at `scale` times its size. Recently used images
 * stay in memory, because decoding artwork takes far longer than drawing it.
 */
export function createImageCache(scale: number): (filePath: string) => Promise<Image> {
  const cache = new LRUCache<string, Image>({
    maxSize: MAX_CACHE_BYTE_LENGTH,
    // The decoded pixels, and at most as much again for the source that the image keeps.
    sizeCalculation: (image) => 2 * image.width * image.height * BYTES_PER_PIXEL,
    fetchMethod: (filePath) => decodeScaledImage(filePath, scale),
    ignoreFetchAbort: true,
  });
  return (filePath) => cache.forceFetch(filePath);
}
