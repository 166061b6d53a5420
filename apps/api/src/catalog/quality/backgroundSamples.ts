import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  CANVAS_WIDTH,
  getCanvasSize,
  rotateVector,
  type Aspect,
  type Channels,
  type Frame,
  type Layer,
  type Scene,
} from '@toran/design';
import { drawLayer, loadLayerImages, type LayerImages, type LoadImage } from '../../rendering';
import { getFramePoint } from './textGeometry';

/** What lies behind one point of a text. */
export type BackgroundSample = { rgb: Channels; isOnIllustration: boolean };

/** In pixels. The smallest text is still about six samples high. */
export const SAMPLE_IMAGE_WIDTH = 270;

const SCALE = SAMPLE_IMAGE_WIDTH / CANVAS_WIDTH;
const MAX_SAMPLES_PER_SIDE = 40;
const MIN_ILLUSTRATION_ALPHA = 160;

function isMainIllustration(layer: Layer): boolean {
  return layer.kind === 'image' && (layer.role === 'hero' || layer.role === 'photo');
}

type Drawing = { aspect: Aspect; layers: Layer[]; images: LayerImages };

/** Returns a context that draws in canvas units on a bitmap of the sample size. */
function createSampleContext(aspect: Aspect): SKRSContext2D {
  const height = Math.ceil(getCanvasSize(aspect).height * SCALE);
  const context = createCanvas(SAMPLE_IMAGE_WIDTH, height).getContext('2d');
  context.scale(SCALE, SCALE);
  return context;
}

function drawBackground({ aspect, layers, images }: Drawing, backgroundColor: string): Buffer {
  const { width, height } = getCanvasSize(aspect);
  const context = createSampleContext(aspect);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  layers.forEach((layer) => drawLayer(context, layer, images));
  return context.canvas.data();
}

/** The alpha channel marks the illustration, except where a later layer such as a seal hides it. */
function drawIllustrationMask({ aspect, layers, images }: Drawing): Buffer {
  const context = createSampleContext(aspect);
  for (const layer of layers.slice(layers.findIndex(isMainIllustration))) {
    context.globalCompositeOperation = isMainIllustration(layer)
      ? 'source-over'
      : 'destination-out';
    drawLayer(context, layer, images);
  }
  return context.canvas.data();
}

/** Returns evenly spaced offsets from the middle of a side that is `length` units long. */
function listSampleOffsets(length: number): number[] {
  const count = Math.min(Math.ceil(length * SCALE), MAX_SAMPLES_PER_SIDE);
  return Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
}

/** Draws `scene` without its text, and returns a function that samples it on a grid in a frame. */
export async function createBackgroundSampler(
  scene: Scene,
  aspect: Aspect,
  loadImage: LoadImage,
): Promise<(frame: Frame) => BackgroundSample[]> {
  const layers = scene.layers.filter((layer) => layer.kind !== 'text');
  const drawing = { aspect, layers, images: await loadLayerImages(layers, loadImage) };
  const background = drawBackground(drawing, scene.backgroundColor);
  const mask = drawIllustrationMask(drawing);

  const { width, height } = getCanvasSize(aspect);

  return (frame) => {
    const samples: BackgroundSample[] = [];
    const columnOffsets = listSampleOffsets(frame.width);
    const step = rotateVector({ x: 1, y: 0 }, frame.rotation);
    for (const rowOffset of listSampleOffsets(frame.height)) {
      const rowCenter = getFramePoint(frame, { x: 0, y: rowOffset });
      for (const columnOffset of columnOffsets) {
        const x = rowCenter.x + step.x * columnOffset;
        const y = rowCenter.y + step.y * columnOffset;
        if (x >= 0 && x < width && y >= 0 && y < height) {
          const index = 4 * (Math.floor(y * SCALE) * SAMPLE_IMAGE_WIDTH + Math.floor(x * SCALE));
          samples.push({
            rgb: [background[index]!, background[index + 1]!, background[index + 2]!],
            isOnIllustration: mask[index + 3]! >= MIN_ILLUSTRATION_ALPHA,
          });
        }
      }
    }
    return samples;
  };
}
