// Draws frames of catalog templates as the MP4 has them, one row for each video.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createCanvas } from '@napi-rs/canvas';
import {
  addScene,
  animatePoster,
  TRANSITIONS,
  type DesignDocument,
  type Timeline,
} from '@toran/design';
import { z } from 'zod';
import { loadCatalog } from '../src/catalog';
import { getImagePath } from '../src/catalog/imagePaths';
import { createFrameDrawer, getFrameSize } from '../src/rendering/video/frameDrawer';
import { SAMPLE_BRAND } from './sampleBrand';
import { FILTER_OPTIONS, filterTemplates } from './templateFilter';
import { writeJpeg } from './writeJpeg';

const GAP = 6;
const OPENING_FRAMES = [0, 22, 75];
/** Counted from the start of each later scene. */
const ENTRANCE_FRAMES = [8, 13, 19, 26, 36, 60];

const { values: options } = parseArgs({
  options: {
    ...FILTER_OPTIONS,
    language: { type: 'string', default: 'en' },
    aspect: { type: 'string', default: '4:5' },
    count: { type: 'string', default: '5' },
    transition: { type: 'string' },
    frames: { type: 'string' },
    width: { type: 'string', default: '216' },
    output: { type: 'string', default: '../../output/frame-strip.jpg' },
  },
});

/** A poster gets a copy of its scene, which shows the entrances. */
function convertToVideo(template: DesignDocument): DesignDocument {
  const video = template.video
    ? template
    : addScene(animatePoster(template), { ...template.scenes[0], id: 'scene-2' }, 1);
  const transition = z.enum(TRANSITIONS).parse(options.transition ?? video.video?.transition);
  return { ...video, video: { music: null, ...video.video, transition } };
}

function listFrameIndices({ scenes }: Timeline): number[] {
  const entranceFrames = scenes
    .slice(1)
    .flatMap(({ startFrame }) => ENTRANCE_FRAMES.map((offset) => startFrame + offset));
  return options.frames?.split(',').map(Number) ?? [...OPENING_FRAMES, ...entranceFrames];
}

const catalog = loadCatalog();
const sources = filterTemplates(catalog.listTemplates(), options).map(({ composition }) => ({
  document: convertToVideo(catalog.composeDocument(composition)),
  brand: SAMPLE_BRAND,
  outputWidth: Number(options.width),
}));

const drawers = await Promise.all(sources.map((source) => createFrameDrawer(source, getImagePath)));
const columnCount = Math.max(...drawers.map(({ timeline }) => listFrameIndices(timeline).length));
const cellWidth = Number(options.width) + GAP;
const cellHeight = Math.max(...sources.map((source) => getFrameSize(source).height)) + GAP;
const sheet = createCanvas(columnCount * cellWidth, drawers.length * cellHeight);
for (const [row, { timeline, canvas, drawFrame }] of drawers.entries()) {
  for (const [column, frameIndex] of listFrameIndices(timeline).entries()) {
    await drawFrame(frameIndex);
    sheet.getContext('2d').drawImage(canvas, column * cellWidth, row * cellHeight);
  }
}
await writeJpeg(sheet, options.output);
console.log(`Rendered ${drawers.length} frame strips to ${path.resolve(options.output)}`);
