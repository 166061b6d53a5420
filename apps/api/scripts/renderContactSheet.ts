import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { BrandDetails, ImageSource } from '@toran/design';
import sharp from 'sharp';
import { loadCatalog, type CatalogTemplate } from '../src/catalog';
import { renderScene } from '../src/rendering';

const GAP = 12;
const MAX_TEMPLATE_COUNT = 120;
const LOGO_PATH = '/media/00000000-0000-4000-8000-000000000000';
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
  <circle cx="100" cy="100" r="74" fill="#E2571E"/><path d="M100 50l36 50-36 50-36-50Z" fill="#fff"/>
</svg>`;

const TYPICAL_BRAND: BrandDetails = {
  name: 'Sample Store',
  logoPath: LOGO_PATH,
  phone: '+919000000021',
  address: '7, Station Road, Pune',
  email: null,
  website: null,
  tagline: null,
};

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

const { values: options } = parseArgs({
  options: {
    language: { type: 'string', default: 'en' },
    aspect: { type: 'string', default: '4:5' },
    category: { type: 'string' },
    occasion: { type: 'string' },
    message: { type: 'string' },
    'artwork-set': { type: 'string' },
    brand: { type: 'string', default: 'typical' },
    width: { type: 'string', default: '320' },
    columns: { type: 'string', default: '7' },
    output: { type: 'string', default: '../../output/contact-sheet.jpg' },
  },
});

/** A filter is a comma-separated list of values, or `all`. */
function matchesFilter(filter: string | undefined, value: string | null): boolean {
  return filter === undefined || filter === 'all' || filter.split(',').includes(value ?? '');
}

function isSelected(template: CatalogTemplate): boolean {
  return (
    matchesFilter(options.language, template.language) &&
    matchesFilter(options.aspect, template.aspect) &&
    matchesFilter(options.category, template.categoryId) &&
    matchesFilter(options.occasion, template.occasionId) &&
    matchesFilter(options.message, template.composition.messageId) &&
    matchesFilter(options['artwork-set'], template.composition.artworkSetId)
  );
}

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

const catalog = loadCatalog();
const templates = catalog.listTemplates().filter(isSelected).slice(0, MAX_TEMPLATE_COUNT);
const brand = BRANDS[options.brand];
if (brand === undefined) {
  throw new Error(`--brand must be one of ${Object.keys(BRANDS).join(', ')}`);
}
if (templates.length === 0) {
  throw new Error('No template matches the filters');
}

const outputWidth = Number(options.width);
const images = new Map<string, Promise<Buffer>>();

/** Artwork is downscaled once, because decoding it at full size dominates the run time. */
function readImage(source: ImageSource): Promise<Buffer> {
  const artworkPath = source.kind === 'artwork' ? catalog.findArtworkPath(source.artworkId) : null;
  const key = artworkPath ?? LOGO_PATH;
  const image =
    images.get(key) ??
    sharp(artworkPath ?? Buffer.from(LOGO_SVG))
      .resize({ width: Math.round(1.5 * outputWidth), withoutEnlargement: true })
      .png({ compressionLevel: 1 })
      .toBuffer();
  images.set(key, image);
  return image;
}

const posters: Canvas[] = [];
for (const { composition } of templates) {
  const document = catalog.composeDocument(composition);
  posters.push(await renderScene(document, { outputWidth, brand, readImage }));
}
const sheet = drawSheet(posters, Math.min(Number(options.columns), posters.length));
await mkdir(path.dirname(options.output), { recursive: true });
await writeFile(options.output, await sheet.encode('jpeg', 90));
console.log(`Rendered ${posters.length} templates to ${path.resolve(options.output)}`);
