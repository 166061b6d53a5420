import { createCanvas } from '@napi-rs/canvas';
import {
  getCanvasSize,
  type Aspect,
  type Channels,
  type Frame,
  type Layer,
  type Scene,
  type Vector,
} from '@toran/design';
import { drawLayer, loadLayerImages, type LayerImages, type LoadImage } from '../../rendering';
import { getFramePoint } from './textGeometry';

/** What lies behind one point of a text. */
export type BackgroundSample = { rgb: Channels; isOnIllustration: boolean };

/** In pixels. The smallest text is still about six samples high. */
export const SAMPLE_IMAGE_WIDTH = 270;

const SCALE = SAMPLE_IMAGE_WIDTH / getCanvasSize('1:1').width;
const MAX_SAMPLES_PER_SIDE = 40;
const MIN_ILLUSTRATION_ALPHA = 160;

function isMainIllustration(layer: Layer): boolean {
  return layer.kind === 'image' && (layer.role === 'hero' || layer.role === 'photo');
}

type Drawing = { aspect: Aspect; layers: Layer[]; images: LayerImages };

function drawBackground({ aspect, layers, images }: Drawing, backgroundColor: string): Buffer {
  const { width, height } = getCanvasSize(aspect);
  const canvas = createCanvas(SAMPLE_IMAGE_WIDTH, Math.ceil(height * SCALE));
  const context = canvas.getContext('2d');
  context.scale(SCALE, SCALE);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  layers.forEach((layer) => drawLayer(context, layer, images));
  return canvas.data();
}

/** The alpha channel marks the illustration, except where a later layer such as a seal hides it. */
function drawIllustrationMask({ aspect, layers, images }: Drawing): Buffer {
  const canvas = createCanvas(SAMPLE_IMAGE_WIDTH, Math.ceil(getCanvasSize(aspect).height * SCALE));
  const context = canvas.getContext('2d');
  context.scale(SCALE, SCALE);
  for (const layer of layers.slice(layers.findIndex(isMainIllustration))) {
    context.globalCompositeOperation = isMainIllustration(layer)
      ? 'source-over'
      : 'destination-out';
    drawLayer(context, layer, images);
  }
  return canvas.data();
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

  function readSample({ x, y }: Vector): BackgroundSample {
    const index = 4 * (Math.floor(y * SCALE) * SAMPLE_IMAGE_WIDTH + Math.floor(x * SCALE));
    const readChannel = (channel: number): number => background.readUInt8(index + channel);
    return {
      rgb: [readChannel(0), readChannel(1), readChannel(2)],
      isOnIllustration: mask.readUInt8(index + 3) >= MIN_ILLUSTRATION_ALPHA,
    };
  }

  return (frame) =>
    listSampleOffsets(frame.height)
      .flatMap((y) => listSampleOffsets(frame.width).map((x) => getFramePoint(frame, { x, y })))
      .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height)
      .map(readSample);
}
