import path from 'node:path';
import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';
import type { BrandDetails, DesignDocument, ImageSource } from '@toran/design';
import { createArtworkLoader } from '../src/catalog/artworkLoader';
import { renderScene } from '../src/rendering';
import { SAMPLE_BRAND } from './sampleBrand';
import { writeJpeg } from './writeJpeg';

/** The values of the command-line options of the same names. */
type SheetOptions = { brand: string; width: string; columns: string; output: string };

const GAP = 12;
const LOGO_PATH = '/media/00000000-0000-4000-8000-000000000000';
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
  <circle cx="100" cy="100" r="74" fill="#E2571E"/><path d="M100 50l36 50-36 50-36-50Z" fill="#fff"/>
</svg>`;

const TYPICAL_BRAND: BrandDetails = { ...SAMPLE_BRAND, logoPath: LOGO_PATH };

const BRANDS: Record<string, BrandDetails | null> = {
  none: null,
  name: { ...TYPICAL_BRAND, logoPath: null, phone: null, address: null },
  typical: TYPICAL_BRAND,
  full: {
    ...TYPICAL_BRAND,
    address: 'Shop 7, Ground Floor, Sunrise Complex, Station Road, Pune 411001',
    email: 'hello@example.com',
    website: 'https://example.com',
    tagline: 'Serving the neighbourhood',
  },
};

function drawSheet(posters: Canvas[], columnCount: number): Canvas {
  const cellWidth = Math.max(...posters.map((poster) => poster.width)) + GAP;
  const cellHeight = Math.max(...posters.map((poster) => poster.height)) + GAP;
  const rowCount = Math.ceil(posters.length / columnCount);
  const sheet = createCanvas(columnCount * cellWidth + GAP, rowCount * cellHeight + GAP);
  const context = sheet.getContext('2d');
  context.fillStyle = '#E4DFD6';
  context.fillRect(0, 0, sheet.width, sheet.height);
  posters.forEach((poster, index) => {
    const x = GAP + (index % columnCount) * cellWidth;
    context.drawImage(poster, x, GAP + Math.floor(index / columnCount) * cellHeight);
  });
  return sheet;
}

/** Draws `documents` with a sample brand, and writes them as one JPEG file. */
export async function writeContactSheet(
  documents: DesignDocument[],
  options: SheetOptions,
): Promise<void> {
  const brand = BRANDS[options.brand];
  if (brand === undefined) {
    throw new Error(`--brand must be one of ${Object.keys(BRANDS).join(', ')}`);
  }
  const outputWidth = Number(options.width);
  const loadArtwork = createArtworkLoader(outputWidth);

  function loadSheetImage(source: ImageSource): Promise<Image> {
    return source.kind === 'artwork' ? loadArtwork(source) : loadImage(Buffer.from(LOGO_SVG));
  }

  const posters: Canvas[] = [];
  for (const document of documents) {
    posters.push(await renderScene(document, { outputWidth, brand, loadImage: loadSheetImage }));
  }
  const sheet = drawSheet(posters, Math.min(Number(options.columns), posters.length));
  await writeJpeg(sheet, options.output);
  console.log(`Rendered ${posters.length} posters to ${path.resolve(options.output)}`);
}
