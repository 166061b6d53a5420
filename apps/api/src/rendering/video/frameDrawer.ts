import type { Canvas } from '@napi-rs/canvas';
import {
  areQrCodesShown,
  CANVAS_WIDTH,
  createTimeline,
  getCanvasSize,
  getFrameState,
  resolveBrandLayers,
  resolveQrCodeLayers,
  type Box,
  type SceneFrameState,
  type Size,
  type Timeline,
} from '@toran/design';

import { encodeQrCode } from '../encodeQrCode';
import { measureText } from '../measureText';
import { getBoxCoverage } from './coverage';
import type { GetImagePath } from './imageFiles';
import { placeSprite, placeStillSprite, shiftPlacement, type Placement } from './placement';
import { releaseCanvas } from './releaseCanvas';
import { createSceneSprites, releaseSceneSprites, type SceneSprites } from './sceneSprites';
import { rasterizeLayers } from './sprite';
import { createSurface, type Surface } from './surface';
import type { VideoJob } from './videoJob';

type FrameDrawer = {
  timeline: Timeline;
  /** Shows the frame that was drawn last. */
  canvas: Canvas;
  /** Returns the boxes, at even coordinates, outside which the canvas did not change. */
  drawFrame: (frameIndex: number) => Promise<Box[]>;
  /** Frees every bitmap, including `canvas`. */
  release: () => void;
};

export type FrameSource = Pick<VideoJob, 'document' | 'brand' | 'outputWidth'>;

const ORIGIN = { x: 0, y: 0 };

/** The height is rounded down to an even number, which yuv420p requires. */
export function getFrameSize({ document, outputWidth }: Omit<FrameSource, 'brand'>): Size {
  const height = (getCanvasSize(document.aspect).height * outputWidth) / CANVAS_WIDTH;
  return { width: outputWidth, height: 2 * Math.floor(height / 2) };
}

/** Keeps the sprites of the visible scenes only, so memory does not grow with the video. */
export async function createFrameDrawer(
  source: FrameSource,
  getImagePath: GetImagePath,
): Promise<FrameDrawer> {
  const { document, brand, outputWidth } = source;
  const timeline = createTimeline(document);
  const frameBox = { ...ORIGIN, ...getFrameSize(source) };
  const scale = outputWidth / CANVAS_WIDTH;
  const options = { scale, resolution: 1, frameBox, getImagePath };
  const brandLayers = resolveBrandLayers(
    document.brandOverlay,
    brand,
    document.aspect,
    measureText,
  );
  const brandPlacement = placeStillSprite(await rasterizeLayers(brandLayers, frameBox, options));
  const output = createSurface(frameBox);
  const transitionSurfaces: Surface[] = [];
  const spritesByScene = new Map<number, SceneSprites>();

  async function loadSprites(frameState: SceneFrameState[]): Promise<void> {
    const sceneIndices = frameState.map(({ sceneIndex }) => sceneIndex);
    for (const [sceneIndex, sprites] of spritesByScene) {
      if (!sceneIndices.includes(sceneIndex)) {
        releaseSceneSprites(sprites);
        spritesByScene.delete(sceneIndex);
      }
    }
    for (const sceneIndex of sceneIndices.filter((index) => !spritesByScene.has(index))) {
      const [scene, track] = [document.scenes[sceneIndex]!, timeline.scenes[sceneIndex]!];
      const qrCodeLayers = resolveQrCodeLayers(scene.layers, document, brand, encodeQrCode);
      spritesByScene.set(sceneIndex, await createSceneSprites(scene, track, qrCodeLayers, options));
    }
  }

  function placeSceneContent({ sceneIndex, layers, particles }: SceneFrameState): Placement[] {
    const sprites = spritesByScene.get(sceneIndex)!;
    const tracks = timeline.scenes[sceneIndex]!.layers;
    return [
      placeStillSprite(sprites.background),
      ...sprites.layers.map(({ sprite, layerIndex }) =>
        placeSprite(sprite, layers[layerIndex]!, tracks[layerIndex]!.center, scale),
      ),
      ...sprites.particles.map((sprite, index) =>
        placeSprite(sprite, particles[index]!, ORIGIN, scale),
      ),
    ];
  }

  /** A scene that fades or zooms is composed on a surface of its own, and moves as one picture. */
  function placeWholeScene(sceneState: SceneFrameState, surfaceIndex: number): Placement {
    const surface = (transitionSurfaces[surfaceIndex] ??= createSurface(frameBox));
    surface.update(placeSceneContent(sceneState));
    return placeSprite(
      {
        ...getBoxCoverage(frameBox),
        draw: (context) => context.drawImage(surface.canvas, 0, 0),
      },
      sceneState.state,
      { x: timeline.canvas.width / 2, y: timeline.canvas.height / 2 },
      scale,
    );
  }

  /** In a slide or a wipe, each scene is drawn only in its own part of the frame. */
  function placeAdjacentScenes(earlier: SceneFrameState, later: SceneFrameState): Placement[] {
    // Whole pixels need no resampling.
    const edgeOffset = Math.round(scale * (later.state.translateX + later.state.clipX));
    const laterArea = { ...frameBox, x: edgeOffset };
    const earlierArea = { ...frameBox, x: edgeOffset + (edgeOffset > 0 ? -1 : 1) * outputWidth };
    function placeInArea(sceneState: SceneFrameState, area: Box): Placement[] {
      const distance = Math.round(scale * sceneState.state.translateX);
      return placeSceneContent(sceneState).map((placement) =>
        shiftPlacement(placement, distance, area),
      );
    }
    return [...placeInArea(earlier, earlierArea), ...placeInArea(later, laterArea)];
  }

  function placeScenes(frameState: SceneFrameState[]): Placement[] {
    const [earlier, later] = frameState as [SceneFrameState, SceneFrameState?];
    if (!later) {
      return placeSceneContent(earlier);
    }
    switch (timeline.scenes[later.sceneIndex]!.transition) {
      case 'slide':
      case 'wipe':
        return placeAdjacentScenes(earlier, later);
      case 'fade':
        return [...placeSceneContent(earlier), placeWholeScene(later, 0)];
      default:
        return frameState.map(placeWholeScene);
    }
  }

  async function drawFrame(frameIndex: number): Promise<Box[]> {
    const frameState = getFrameState(timeline, frameIndex);
    await loadSprites(frameState);
    const placements = placeScenes(frameState);
    const qrCodePlacements = frameState
      .filter(({ sceneIndex }) => areQrCodesShown(timeline.scenes[sceneIndex]!, frameIndex))
      .flatMap(({ sceneIndex }) => spritesByScene.get(sceneIndex)!.qrCodes)
      .map((sprite) => placeStillSprite(sprite));
    return output.update([...placements, brandPlacement, ...qrCodePlacements]);
  }

  function release(): void {
    spritesByScene.forEach(releaseSceneSprites);
    [output, ...transitionSurfaces].forEach(({ canvas }) => releaseCanvas(canvas));
    releaseCanvas(brandPlacement.sprite.bitmap!);
  }

  return { timeline, canvas: output.canvas, drawFrame, release };
}
