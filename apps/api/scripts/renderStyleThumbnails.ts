// Writes the app's pictures of the AI styles: for each poster language, one strip of all styles.
import { writeFile } from 'node:fs/promises';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { createArtworkLoader } from '../src/catalog/artworkLoader';
import { loadContent } from '../src/catalog/content/loadContent';
import { createPosterComposer } from '../src/generation/composition/createPosterComposer';
import type { CopyTask } from '../src/generation/copies/copyTask';
import { createCopyComposer } from '../src/generation/copies/createCopyComposer';
import { createBuiltInGenerator } from '../src/generation/createBuiltInGenerator';
import type { PosterRequest } from '../src/generation/posterBrief';
import { createBuiltInBriefWriter } from '../src/generation/writing/createBuiltInBriefWriter';
import { renderScene } from '../src/rendering';
import { SAMPLE_BRAND } from './sampleBrand';

type StyleSample = Pick<PosterRequest, 'style' | 'categoryId' | 'prompt'> & { resultIndex: number };

/** In the order of `STYLES` in the app's StyleThumbnail.tsx. */
const STYLE_SAMPLES: StyleSample[] = [
  { style: 'festive', categoryId: 'general', prompt: 'Happy Navratri', resultIndex: 2 },
  { style: 'bold', categoryId: 'clothing', prompt: '50% off', resultIndex: 2 },
  { style: 'elegant', categoryId: 'jewellery', prompt: 'New collection', resultIndex: 1 },
  { style: 'classic', categoryId: 'restaurant', prompt: 'Thali at ₹149', resultIndex: 1 },
  { style: 'playful', categoryId: 'sweets-bakery', prompt: 'Sweets 20% off', resultIndex: 3 },
  { style: 'minimal', categoryId: 'restaurant', prompt: 'Tea at ₹40', resultIndex: 1 },
];
const THUMBNAIL_WIDTH = 224;
const THUMBNAIL_HEIGHT = 280;
const WEBP_QUALITY = 75;
const OUTPUT_DIRECTORY = new URL('../../mobile/assets/styles/', import.meta.url);

const content = loadContent();
const copyComposer = createCopyComposer(content);
const loadImage = createArtworkLoader(THUMBNAIL_WIDTH);
const generator = createBuiltInGenerator({
  briefWriter: createBuiltInBriefWriter(content),
  posterComposer: createPosterComposer(content),
});

/** Returns an English poster. Its translations have the same artwork and colours. */
async function generatePoster({ resultIndex, ...sample }: StyleSample): Promise<CopyTask> {
  const request: PosterRequest = { ...sample, language: 'en', aspect: '4:5', brandColor: null };
  const seed = `1 ${sample.prompt}`;
  const task = { ...request, seed, excludedCombinationKeys: [] };
  const { composition, document } = (await generator.generatePosters(task)).posters[resultIndex]!;
  const source = { kind: 'aiResult', composition, request, seed, resultIndex } as const;
  return { source, document, aspect: request.aspect, language: request.language };
}

async function renderStrip(posters: CopyTask[], language: LanguageCode): Promise<Canvas> {
  const strip = createCanvas(posters.length * THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  for (const [index, poster] of posters.entries()) {
    const { layersJson } = await copyComposer.composeCopy({ ...poster, language });
    const options = { outputWidth: THUMBNAIL_WIDTH, brand: SAMPLE_BRAND, loadImage };
    const thumbnail = await renderScene(layersJson, options);
    strip.getContext('2d').drawImage(thumbnail, index * THUMBNAIL_WIDTH, 0);
  }
  return strip;
}

const posters = await Promise.all(STYLE_SAMPLES.map(generatePoster));
for (const language of LANGUAGE_CODES) {
  const strip = await renderStrip(posters, language);
  const outputUrl = new URL(`${language}.webp`, OUTPUT_DIRECTORY);
  await writeFile(outputUrl, await strip.encode('webp', WEBP_QUALITY));
}
