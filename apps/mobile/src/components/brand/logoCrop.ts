import type { Box, Size } from '@toran/design';

/** A square viewport on an image. Its centre is in source pixels. */
type LogoCrop = { zoom: number; centerX: number; centerY: number };

/** At this zoom, the square contains the whole image. */
export const MIN_ZOOM = 1;
/** Relative to the zoom at which the image fills the square. */
const MAX_ZOOM_BEYOND_FILL = 3;
const MAX_ZOOM = 12;

function getSideLength({ width, height }: Size, zoom: number): number {
  return Math.max(width, height) / zoom;
}

/** Keeps the square inside the image, or centres it along an axis where the image is shorter. */
function clampCenter(center: number, side: number, length: number): number {
  return side >= length ? length / 2 : Math.min(Math.max(center, side / 2), length - side / 2);
}

export function getMaxZoom({ width, height }: Size): number {
  const fillZoom = Math.max(width, height) / Math.min(width, height);
  return Math.min(fillZoom * MAX_ZOOM_BEYOND_FILL, MAX_ZOOM);
}

export function getWholeImageCrop({ width, height }: Size): LogoCrop {
  return { zoom: MIN_ZOOM, centerX: width / 2, centerY: height / 2 };
}

function clampCrop(crop: LogoCrop, image: Size): LogoCrop {
  const zoom = Math.min(Math.max(crop.zoom, MIN_ZOOM), getMaxZoom(image));
  const side = getSideLength(image, zoom);
  return {
    zoom,
    centerX: clampCenter(crop.centerX, side, image.width),
    centerY: clampCenter(crop.centerY, side, image.height),
  };
}

export function zoomCrop(crop: LogoCrop, image: Size, zoom: number): LogoCrop {
  return clampCrop({ ...crop, zoom }, image);
}

/** Moves the image under the square. `deltaX` and `deltaY` are fractions of the square's side. */
export function panCrop(crop: LogoCrop, image: Size, deltaX: number, deltaY: number): LogoCrop {
  const side = getSideLength(image, crop.zoom);
  return clampCrop(
    { ...crop, centerX: crop.centerX - deltaX * side, centerY: crop.centerY - deltaY * side },
    image,
  );
}

/** Returns the square in source pixels. It extends beyond an image that does not fill it. */
export function getCropRegion({ zoom, centerX, centerY }: LogoCrop, image: Size): Box {
  const side = getSideLength(image, zoom);
  return { x: centerX - side / 2, y: centerY - side / 2, width: side, height: side };
}
