import { getCenter, type Layer } from '@toran/design';

/** Centres that are closer than this, in canvas units, are in the same row. */
const ROW_TOLERANCE = 16;

/** From top to bottom. Layers in one row keep their drawing order, such as an item and its price. */
export function sortInReadingOrder<TLayer extends Layer>(layers: TLayer[]): TLayer[] {
  return [...layers].sort((first, second) => {
    const distance = getCenter(first).y - getCenter(second).y;
    return Math.abs(distance) < ROW_TOLERANCE ? 0 : distance;
  });
}
