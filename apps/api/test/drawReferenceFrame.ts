import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  createTimeline,
  getFrameState,
  resolveBrandLayers,
  type MotionState,
  type Box,
  type Size,
} from '@toran/design';
import { createArtworkLoader } from '../src/catalog/artworkLoader';
import { drawLayer, loadLayerImages, measureText } from '../src/rendering';
import { getFrameSize, type FrameSource } from '../src/rendering/video/frameDrawer';

const loadArtwork = createArtworkLoader(360);

function applyState(context: SKRSContext2D, state: MotionState, box: Box, canvas: Size): void {
  context.beginPath();
  context.rect(state.clipX, 0, canvas.width, canvas.height);
  context.clip();
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  context.translate(centerX + state.translateX, centerY + state.translateY);
  context.rotate((state.rotation * Math.PI) / 180);
  context.scale(state.scale, state.scale);
  context.translate(-centerX, -centerY);
}

/** Returns the RGBA pixels of a frame, composed as views would: one picture for each layer. */
export async function drawReferenceFrame(source: FrameSource, frameIndex: number): Promise<Buffer> {
  const { document, brand } = source;
  const timeline = createTimeline(document);
  const { canvas } = timeline;
  const { width, height } = getFrameSize(source);

  function createContext(): SKRSContext2D {
    const context = createCanvas(width, height).getContext('2d');
    context.scale(width / canvas.width, width / canvas.width);
    return context;
  }

  function drawPicture(
    context: SKRSContext2D,
    picture: SKRSContext2D,
    state: MotionState,
    box: Box,
  ): void {
    context.save();
    applyState(context, state, box, canvas);
    context.globalAlpha = state.opacity;
    context.drawImage(picture.canvas, 0, 0, canvas.width, canvas.height);
    context.restore();
  }

  const output = createContext();
  for (const { sceneIndex, state, layers, particles } of getFrameState(timeline, frameIndex)) {
    const scene = document.scenes[sceneIndex]!;
    const images = await loadLayerImages(scene.layers, loadArtwork);
    const context = createContext();
    context.fillStyle = scene.backgroundColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    scene.layers.forEach((layer, index) => {
      const picture = createContext();
      drawLayer(picture, layer, images);
      drawPicture(context, picture, layers[index]!, layer);
    });
    timeline.scenes[sceneIndex]!.particles.forEach(({ layer }, index) => {
      const particleState = particles[index]!;
      context.save();
      applyState(context, particleState, layer, canvas);
      drawLayer(context, { ...layer, opacity: layer.opacity * particleState.opacity }, images);
      context.restore();
    });
    drawPicture(output, context, state, { x: 0, y: 0, ...canvas });
  }
  for (const layer of resolveBrandLayers(
    document.brandOverlay,
    brand,
    document.aspect,
    measureText,
  )) {
    drawLayer(output, layer, new Map());
  }
  return output.canvas.data();
}
