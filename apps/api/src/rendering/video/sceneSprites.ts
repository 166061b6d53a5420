import { isDeepStrictEqual } from 'node:util';
import {
  getBoxArea,
  type Box,
  type Layer,
  type LayerTrack,
  type Scene,
  type SceneTrack,
} from '@toran/design';

import { createParticleSprite } from './particleSprite';
import { intersectBoxes, uniteBoxes } from './pixelBoxes';
import { releaseCanvas } from './releaseCanvas';
import {
  convertToVectorSprite,
  getPaintBox,
  rasterizeLayers,
  type Sprite,
  type SpriteOptions,
} from './sprite';

export type SceneSprites = {
  /** Opaque, and covers the frame. */
  background: Sprite;
  /** Each sprite moves as the scene's layer at `layerIndex` does. */
  layers: { sprite: Sprite; layerIndex: number }[];
  particles: Sprite[];
  /** Still, and drawn above the brand overlay. */
  qrCodes: Sprite[];
};

/** Adjacent layers that never move relative to each other. */
type LayerRun = { layers: Layer[]; layerIndex: number; track: LayerTrack };

/** 48 MB. A scene with more, far beyond any template, is rasterized at a lower resolution. */
const MAX_SCENE_PIXEL_COUNT = 12_000_000;

function listAnimations({ entrance, emphasis, motion }: LayerTrack): (object | null)[] {
  return [entrance, emphasis, motion];
}

function isStill(track: LayerTrack): boolean {
  return listAnimations(track).every((animation) => animation === null);
}

function listLayerRuns(layers: Layer[], tracks: LayerTrack[]): LayerRun[] {
  const runs: LayerRun[] = [];
  layers.forEach((layer, layerIndex) => {
    const track = tracks[layerIndex]!;
    const run = runs.at(-1);
    if (run && isDeepStrictEqual(listAnimations(run.track), listAnimations(track))) {
      run.layers.push(layer);
    } else {
      runs.push({ layers: [layer], layerIndex, track });
    }
  });
  return runs;
}

/** A moving run keeps its parts outside the frame, because they can move into it. */
function getRunArea({ layers, track }: LayerRun, frameBox: Box, scale: number): Box {
  const box = layers.map((layer) => getPaintBox(layer, scale)).reduce(uniteBoxes);
  return isStill(track) ? intersectBoxes(box, frameBox) : box;
}

function isRotatingShapeRun({ layers, track: { motion } }: LayerRun): boolean {
  const isRotating = motion?.kind === 'spin' || motion?.kind === 'sway';
  return isRotating && layers.every((layer) => layer.kind === 'shape');
}

async function createQrCodeSprites(layers: Layer[], options: SpriteOptions): Promise<Sprite[]> {
  if (layers.length === 0) {
    return [];
  }
  const area = layers.map((layer) => getPaintBox(layer, options.scale)).reduce(uniteBoxes);
  return [await rasterizeLayers(layers, intersectBoxes(area, options.frameBox), options)];
}

export async function createSceneSprites(
  scene: Scene,
  track: SceneTrack,
  qrCodeLayers: Layer[],
  options: SpriteOptions,
): Promise<SceneSprites> {
  const { scale, frameBox } = options;
  const runs = listLayerRuns(scene.layers, track.layers);
  const backgroundLayers = runs[0] && isStill(runs[0].track) ? runs.shift()!.layers : [];
  const { backgroundColor } = scene;
  const sprites: SceneSprites = {
    background: await rasterizeLayers(backgroundLayers, frameBox, { ...options, backgroundColor }),
    layers: [],
    particles: track.particles.map((particle) => createParticleSprite(particle, scale)),
    qrCodes: await createQrCodeSprites(qrCodeLayers, options),
  };

  const pixelCount = runs.reduce(
    (sum, run) => sum + getBoxArea(getRunArea(run, frameBox, scale)),
    0,
  );
  const resolution = Math.min(1, Math.sqrt(MAX_SCENE_PIXEL_COUNT / pixelCount));
  for (const run of runs) {
    const area = getRunArea(run, frameBox, scale);
    const sprite = await rasterizeLayers(run.layers, area, { ...options, resolution });
    sprites.layers.push({
      sprite: isRotatingShapeRun(run) ? convertToVectorSprite(sprite, run.layers, scale) : sprite,
      layerIndex: run.layerIndex,
    });
  }
  return sprites;
}

export function releaseSceneSprites({ background, layers, qrCodes }: SceneSprites): void {
  const sprites = [background, ...layers.map(({ sprite }) => sprite), ...qrCodes];
  sprites.flatMap(({ bitmap }) => bitmap ?? []).forEach(releaseCanvas);
}
