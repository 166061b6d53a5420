import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { ARTWORK_PIXEL_RATIO, type Artwork } from '../src/catalog/content/artworkManifest';
import { readArtworkManifest } from '../src/catalog/content/loadContent';
import { getArtworkPath } from '../src/catalog/imagePaths';
import { downscaleArtwork } from './downscaleArtwork';

const MASTERS_DIRECTORY = path.resolve(import.meta.dirname, '../assets/artwork/masters');
/** Displacement and blur filters tear at the edge of the viewport, so it is enlarged and cropped. */
const BLEED = 80;
const SVG_DENSITY = 72;

function addBleed(svg: string, { id, width, height }: Artwork): string {
  const viewBox = /viewBox="(\S+) (\S+) (\S+) (\S+)"/.exec(svg);
  if (!viewBox || Number(viewBox[3]) !== width || Number(viewBox[4]) !== height) {
    throw new Error(`The viewBox of ${id}.svg must be ${width} x ${height}, as in the manifest`);
  }
  const origin = `${Number(viewBox[1]) - BLEED} ${Number(viewBox[2]) - BLEED}`;
  return svg.replace(viewBox[0], `viewBox="${origin} ${width + 2 * BLEED} ${height + 2 * BLEED}"`);
}

async function rasterizeArtwork(artwork: Artwork): Promise<void> {
  const svg = await readFile(path.join(MASTERS_DIRECTORY, `${artwork.id}.svg`), 'utf8');
  const density = SVG_DENSITY * ARTWORK_PIXEL_RATIO;
  const png = await sharp(Buffer.from(addBleed(svg, artwork)), { density })
    .extract({
      left: BLEED * ARTWORK_PIXEL_RATIO,
      top: BLEED * ARTWORK_PIXEL_RATIO,
      width: artwork.width * ARTWORK_PIXEL_RATIO,
      height: artwork.height * ARTWORK_PIXEL_RATIO,
    })
    .png({ compressionLevel: 1 })
    .toBuffer();
  // Repeating patterns and flat colours are far smaller without loss.
  const [lossy, lossless] = await Promise.all([
    sharp(png).webp({ quality: 76, smartSubsample: true }).toBuffer(),
    sharp(png).webp({ lossless: true }).toBuffer(),
  ]);
  const webp = lossless.length < lossy.length ? lossless : lossy;
  await writeFile(getArtworkPath(artwork.id), webp);
  console.log(`${artwork.id}: ${Math.round(webp.length / 1024)} KB`);
}

const { positionals: artworkIds, values: options } = parseArgs({
  allowPositionals: true,
  options: { 'preview-only': { type: 'boolean' } },
});
const manifest = readArtworkManifest();
const unknownId = artworkIds.find((id) => !manifest.some((artwork) => artwork.id === id));
if (unknownId) {
  throw new Error(`The manifest has no artwork with id "${unknownId}"`);
}

for (const artwork of manifest) {
  if (artworkIds.length === 0 || artworkIds.includes(artwork.id)) {
    if (!options['preview-only']) {
      await rasterizeArtwork(artwork);
    }
    await downscaleArtwork(artwork);
  }
}
