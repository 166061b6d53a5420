// Prints the figures that docs/catalog.md states.
import { ASPECTS, LANGUAGE_CODES } from '@toran/design';
import { loadCatalog } from '../src/catalog';
import { loadContent } from '../src/catalog/content/loadContent';
import { selectVariants, type Variant } from '../src/catalog/selectVariants';
import { listVideoVariants } from '../src/catalog/video/videoVariants';

const content = loadContent();
const variants = selectVariants(content);
const templates = loadCatalog().listTemplates();
const posters = templates.filter(({ type }) => type === 'poster');
const videos = templates.filter(({ type }) => type === 'video');
const videoVariants = listVideoVariants(content);
const artworks = Object.values(content.artwork);

function countDistinct(getValue: (variant: Variant) => string): number {
  return new Set(variants.map(getValue)).size;
}

console.table({
  illustrations: artworks.filter(({ kind }) => kind === 'hero').length,
  'photo placeholders': artworks.filter(({ kind }) => kind === 'photo').length,
  'backdrops and ornaments': artworks.filter(({ kind }) => !['hero', 'photo'].includes(kind))
    .length,
  layouts: countDistinct(({ artworkSet }) => artworkSet.layoutId),
  'artwork sets': countDistinct(({ artworkSet }) => artworkSet.id),
  palettes: countDistinct(({ paletteId }) => paletteId),
  messages: countDistinct(({ message }) => message.id),
  compositions: variants.length,
  'compositions that differ in more than words': countDistinct((variant) =>
    [variant.artworkSet.id, variant.heroId, variant.paletteId].join(),
  ),
  languages: LANGUAGE_CODES.length,
  aspects: ASPECTS.length,
  'poster templates': posters.length,
  'premium poster templates': posters.filter(({ tier }) => tier === 'premium').length,
  storyboards: new Set(videoVariants.map(({ video }) => video?.storyboardId)).size,
  'video compositions': videoVariants.length,
  'video templates': videos.length,
  'premium video templates': videos.filter(({ tier }) => tier === 'premium').length,
  templates: templates.length,
});
