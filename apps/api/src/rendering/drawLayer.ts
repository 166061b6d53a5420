import { Path2D, type Canvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import {
  buildRectanglePath,
  formatRgba,
  getImageBox,
  getMaskRadii,
  getShapeOutline,
  layoutText,
  type ImageLayer,
  type Layer,
  type ShapeFill,
  type ShapeLayer,
  type Size,
  type TextLayer,
} from '@toran/design';

import { getCanvasFont } from './fonts';
import { measureText } from './measureText';

/** The decoded image of each image layer, by layer id. */
export type LayerImages = ReadonlyMap<string, Image | Canvas>;

function drawImage(context: SKRSContext2D, layer: ImageLayer, images: LayerImages): void {
  const image = images.get(layer.id);
  if (!image) {
    throw new Error(`No image was loaded for layer ${layer.id}`);
  }
  context.clip(new Path2D(buildRectanglePath(layer, getMaskRadii(layer))));
  if (layer.isMirrored) {
    context.translate(layer.width, 0);
    context.scale(-1, 1);
  }
  const box = getImageBox(layer, image);
  context.drawImage(image, box.x, box.y, box.width, box.height);
}

function createFillStyle(
  context: SKRSContext2D,
  fill: ShapeFill,
  size: Size,
): SKRSContext2D['fillStyle'] {
  if (fill.kind === 'solid') {
    return fill.color;
  }
  const gradient =
    fill.direction === 'horizontal'
      ? context.createLinearGradient(0, 0, size.width, 0)
      : context.createLinearGradient(0, 0, 0, size.height);
  for (const stop of fill.stops) {
    gradient.addColorStop(stop.offset, formatRgba(stop.color, stop.opacity));
  }
  return gradient;
}

function drawShape(context: SKRSContext2D, layer: ShapeLayer): void {
  const outline = getShapeOutline(layer);
  const path = new Path2D(outline.data);
  context.scale(layer.width / outline.width, layer.height / outline.height);
  if (layer.fill) {
    context.fillStyle = createFillStyle(context, layer.fill, outline);
    context.fill(path);
  }
  if (layer.stroke) {
    context.strokeStyle = layer.stroke.color;
    context.lineWidth = layer.stroke.width;
    context.lineJoin = 'round';
    context.lineCap = 'round';
    context.stroke(path);
  }
}

function drawText(context: SKRSContext2D, layer: TextLayer): void {
  const { fontSize, letterSpacing, lines } = layoutText(layer, measureText);
  if (layer.shadow) {
    // Canvas shadows ignore the current transform, so it is applied to them here.
    const { a, b, c, d } = context.getTransform();
    const { offsetX, offsetY, blur, color, opacity } = layer.shadow;
    context.shadowColor = formatRgba(color, opacity);
    context.shadowOffsetX = (a * offsetX + c * offsetY) * fontSize;
    context.shadowOffsetY = (b * offsetX + d * offsetY) * fontSize;
    context.shadowBlur = Math.hypot(a, b) * blur * fontSize;
  }
  context.fillStyle = layer.color;
  context.letterSpacing = `${letterSpacing}px`;
  context.textAlign = 'left';
  for (const line of lines) {
    for (const run of line.runs) {
      context.font = getCanvasFont(run.fontId, fontSize);
      context.direction = run.direction;
      context.fillText(run.text, run.x, line.baselineY);
    }
  }
}

/** Draws `layer` on a context whose units are those of the document. */
export function drawLayer(context: SKRSContext2D, layer: Layer, images: LayerImages): void {
  context.save();
  context.globalAlpha = layer.opacity;
  context.translate(layer.x + layer.width / 2, layer.y + layer.height / 2);
  context.rotate((layer.rotation * Math.PI) / 180);
  context.translate(-layer.width / 2, -layer.height / 2);
  switch (layer.kind) {
    case 'image':
      drawImage(context, layer, images);
      break;
    case 'shape':
      drawShape(context, layer);
      break;
    case 'text':
      drawText(context, layer);
      break;
    case 'qrCode':
      // Drawn as the layers that `resolveQrCodeLayers` returns.
      break;
  }
  context.restore();
}
