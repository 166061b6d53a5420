import { LANGUAGE_CODES } from '@toran/design';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { loadCatalog } from '.';
import { getPreviewArtworkPath } from './artworkLoader';
import { loadContent } from './content/loadContent';

const catalog = loadCatalog();
const reloadedCatalog = loadCatalog();
const content = loadContent();
const templates = catalog.listTemplates();

function filterTemplates(filter) {
  return templates
    .filter((template) => Object.entries(filter).every(([key, value]) => template[key] === value))
    .toSorted((first, second) => first.sortKey - second.sortKey);
}

test('loading twice gives the same version', () => {
  expect(reloadedCatalog.version).toBe(catalog.version);
});

test('composing twice gives the same document', () => {
  const { composition } = templates[0];

  expect(reloadedCatalog.composeDocument(composition)).toEqual(
    catalog.composeDocument(composition),
  );
});

test('template ids are UUIDs', () => {
  const idSchema = z.uuid();

  expect(templates.filter(({ id }) => !idSchema.safeParse(id).success)).toEqual([]);
});

test('template ids are distinct', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
});

test('a template carries the brand overlay of its document', () => {
  const [template] = filterTemplates({ aspect: '9:16' });

  expect(template.brandOverlay).toEqual(catalog.composeDocument(template.composition).brandOverlay);
});

test('every template refers to a known category', () => {
  const categoryIds = new Set(catalog.categories.map(({ id }) => id));

  expect(templates.filter(({ categoryId }) => !categoryIds.has(categoryId))).toEqual([]);
});

test('every template refers to a known occasion or to none', () => {
  const occasionIds = new Set([null, ...catalog.occasions.map(({ id }) => id)]);

  expect(templates.filter(({ occasionId }) => !occasionIds.has(occasionId))).toEqual([]);
});

test.each(LANGUAGE_CODES)('restaurants have at least 6 layouts in %s', (language) => {
  const restaurantTemplates = filterTemplates({ categoryId: 'restaurant', language });
  const layoutIds = new Set(restaurantTemplates.map((template) => template.layoutId));

  expect(layoutIds.size).toBeGreaterThanOrEqual(6);
});

test('every 4:5 template sorts before the other aspects', () => {
  const aspects = filterTemplates({ language: 'hi' }).map(({ aspect }) => aspect);

  expect(new Set(aspects.slice(0, aspects.length / 3))).toEqual(new Set(['4:5']));
});

test('every artwork id has a WebP file at twice its size', async () => {
  for (const { id, width, height } of Object.values(content.artwork)) {
    const metadata = await sharp(catalog.findArtworkPath(id)).metadata();

    expect(metadata, id).toMatchObject({ format: 'webp', width: 2 * width, height: 2 * height });
  }
});

test('every artwork id has a preview file at the scale of a preview', async () => {
  for (const { id, width } of Object.values(content.artwork)) {
    const metadata = await sharp(getPreviewArtworkPath(id)).metadata();

    expect(metadata.width, id).toBe(Math.ceil((width * 480) / 1080));
  }
});

test.each(['unknown', '../manifest', 'constructor'])('artwork id %s has no path', (artworkId) => {
  expect(catalog.findArtworkPath(artworkId)).toBeNull();
});

test('no occasion has both a fixed date and a list of dates', () => {
  const faulty = catalog.occasions.filter(
    ({ fixedDate, dates }) => fixedDate !== null && dates.length > 0,
  );

  expect(faulty).toEqual([]);
});
