import type { Box, ImageCrop, ImageLayer, Size } from '../document/layers';
import { rotateVector, type Vector } from './frames';

export const MAX_CROP_ZOOM = 4;

function positionAtFocus({ width, height, crop }: ImageLayer, size: Size): Box {
  'worklet';
  return {
    ...size,
    x: (width - size.width) * crop.focusX,
    y: (height - size.height) * crop.focusY,
  };
}

/** Returns the box of `layer` enlarged by its zoom, relative to that box. The image fits into it. */
export function getZoomedBox(layer: ImageLayer): Box {
  const { zoom } = layer.crop;
  return positionAtFocus(layer, { width: layer.width * zoom, height: layer.height * zoom });
}

/** Returns where the whole of an image of `imageSize` is drawn, relative to the box of `layer`. */
export function getImageBox(layer: ImageLayer, imageSize: Size): Box {
  'worklet';
  const selectScale = layer.crop.fit === 'cover' ? Math.max : Math.min;
  const scale =
    selectScale(layer.width / imageSize.width, layer.height / imageSize.height) * layer.crop.zoom;
  return positionAtFocus(layer, {
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  });
}

/** `spareLength` is the length of the box minus that of the image. At 0, the image cannot move. */
function shiftFocus(focus: number, distance: number, spareLength: number): number {
  'worklet';
  return Math.abs(spareLength) < 1
    ? focus
    : Math.min(Math.max(focus + distance / spareLength, 0), 1);
}

/** Returns the crop after the image is dragged inside its mask by `offset`, in canvas units. */
export function panCrop(layer: ImageLayer, imageSize: Size, offset: Vector): ImageCrop {
  'worklet';
  const { crop } = layer;
  const imageBox = getImageBox(layer, imageSize);
  const { x, y } = rotateVector(offset, -layer.rotation);
  return {
    ...crop,
    focusX: shiftFocus(crop.focusX, layer.isMirrored ? -x : x, layer.width - imageBox.width),
    focusY: shiftFocus(crop.focusY, y, layer.height - imageBox.height),
  };
}

export function zoomCrop(crop: ImageCrop, factor: number): ImageCrop {
  'worklet';
  return { ...crop, zoom: Math.min(Math.max(crop.zoom * factor, 1), MAX_CROP_ZOOM) };
}
