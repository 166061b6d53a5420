import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { CANVAS_WIDTH } from '@toran/design';
import sharp from 'sharp';
import { getPreviewArtworkPath } from '../src/catalog/artworkLoader';
import type { Artwork } from '../src/catalog/content/artworkManifest';
import { getArtworkPath } from '../src/catalog/imagePaths';
import { PREVIEW_WIDTH } from '../src/rendering';

/** Writes the file that previews are drawn from, out of the artwork's full WebP file. */
export async function downscaleArtwork({ id, width }: Artwork): Promise<void> {
  const outputPath = getPreviewArtworkPath(id);
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp(getArtworkPath(id))
    .resize(Math.ceil((width * PREVIEW_WIDTH) / CANVAS_WIDTH))
    .webp({ quality: 88, smartSubsample: true })
    .toFile(outputPath);
}
