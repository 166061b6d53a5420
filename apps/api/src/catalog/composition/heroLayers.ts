import type { Box, Color, ImageLayer, Layer } from '@toran/design';
import { BOTTOM_CENTER, placeArtwork } from './artworkLayers';
import type { LayoutInput } from './layout';
import { getBottom, getSquare } from './page';
import { createRingedShape, createSparkles, RING_DISTANCE } from './panels';
import { createOval } from './shapes';

const MAX_HERO_OVERFLOW = 24;

/** Stands the hero on the bottom edge of `area`. */
export function placeStandingHero(input: LayoutInput, area: Box): ImageLayer {
  return placeArtwork(input, 'hero', area, BOTTOM_CENTER).layer;
}

/** Returns the height of the hero's subject when it is scaled to fit `area`. */
export function getHeroHeight(input: LayoutInput, area: Box): number {
  return placeArtwork(input, 'hero', area).subjectBox.height;
}

/** Like `placeStandingHero`, but raises a hero whose shadow or reflection would reach the text. */
export function placeHeroAboveText(input: LayoutInput, area: Box): ImageLayer {
  const overflow = getBottom(placeStandingHero(input, area)) - getBottom(area);
  const height = area.height - Math.max(0, overflow - MAX_HERO_OVERFLOW);
  return placeStandingHero(input, { ...area, height });
}

/** A disc behind a hero that stands in `area`. The layout covers the disc's lower part. */
export function createHeroDisc(input: LayoutInput, area: Box, colors: [Color, Color]): Layer[] {
  const size = Math.min(area.width, area.height * 1.3);
  const top = area.y + Math.max(RING_DISTANCE, area.height - size * 0.9);
  const disc = getSquare(area.x + area.width / 2, top + size / 2, size);
  const sparkleX = disc.x + size * 0.92;
  return [
    ...createRingedShape(input, createOval, disc, colors),
    createSparkles(
      'sparkles',
      getSquare(sparkleX, top + size * 0.04, size * 0.13),
      input.palette.accent,
    ),
  ];
}
