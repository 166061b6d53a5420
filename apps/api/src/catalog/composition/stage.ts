import type { Box, Layer } from '@toran/design';
import { BOTTOM_CENTER, placeArtwork, placeOnGround } from './artworkLayers';
import { createBacking, listShades } from './backings';
import { requireArtwork, type LayoutInput } from './layout';
import { expandBox, getBottom, getBoxBelow, getSquare } from './page';
import { createGradientFill, createOval, createPath, createRectangle } from './shapes';
import { mixColors } from './surfaceColors';

/** The parts of a staged hero. A layout draws its floor between `backing` and `hero`. */
export type Stage = {
  backing: Layer[];
  /** The hero, on a platform if it stands. */
  hero: Layer[];
  /** Where a floor behind the hero starts. */
  horizonY: number;
};

type StageOptions = {
  hasPlatform?: boolean;
  maxBackingSize?: number;
  /** The fraction of the backing's height that lies above the bottom of the stage. */
  backingRise?: number;
};

/** Fractions of the platform's width. */
const PLATFORM_DEPTH = 0.17;
const PLATFORM_THICKNESS = 0.028;
const STANDING_HERO_WIDTH = 0.9;

/** A low cylinder of `width` whose front edge ends at `bottom`. */
function createPlatform(
  { palette }: LayoutInput,
  centerX: number,
  bottom: number,
  width: number,
): Layer[] {
  const [depth, thickness] = [width * PLATFORM_DEPTH, Math.round(width * PLATFORM_THICKNESS)];
  const topBox = { x: centerX - width / 2, y: bottom - thickness - depth, width, height: depth };
  const sideBox = { ...topBox, y: topBox.y + depth / 2, height: thickness + depth / 2 };
  const sideData = `M0 0V${thickness}A${width / 2} ${Math.round(depth / 2)} 0 0 0 ${width} ${thickness}V0Z`;
  const shade = mixColors(palette.trim, palette.shade, 0.6);
  const shadowBox = { ...expandBox(topBox, 8), y: topBox.y + thickness };
  return [
    { ...createOval('platform-shadow', shadowBox, palette.shade), opacity: 0.25 },
    {
      ...createPath('platform-side', sideBox, sideData, palette.trim),
      fill: createGradientFill([shade, palette.trim, palette.trim, shade], 'horizontal'),
    },
    {
      ...createOval('platform-top', topBox, palette.trim),
      fill: createGradientFill(palette.backing.toReversed()),
    },
  ];
}

function stageFlatHero(input: LayoutInput, area: Box, maxBackingSize: number): Stage {
  const size = Math.min(area.width, area.height, maxBackingSize);
  const square = getSquare(area.x + area.width / 2, area.y + area.height / 2, size);
  const heroArea = {
    ...expandBox(square, -size * 0.1),
    x: area.x + area.width * 0.07,
    width: area.width * 0.86,
  };
  return {
    backing: [],
    hero: [...createBacking(input, square), placeArtwork(input, 'hero', heroArea).layer],
    horizonY: getBottom(square) - size * 0.16,
  };
}

/** Fits any hero and its backing into `area`: on its bottom edge, or centred if seen from above. */
export function stageHero(
  input: LayoutInput,
  area: Box,
  { hasPlatform = true, maxBackingSize = area.width, backingRise = 0.84 }: StageOptions = {},
): Stage {
  if (requireArtwork(input, 'hero').view === 'top') {
    return stageFlatHero(input, area, maxBackingSize);
  }
  const centerX = area.x + area.width / 2;
  const bottom = getBottom(area);
  const platformWidth = Math.min(area.width, area.height * 1.5);
  const baseY = bottom - (hasPlatform ? platformWidth * (PLATFORM_THICKNESS + 0.03) : 0);
  const heroTop = area.y + area.height * 0.04;
  const width = area.width * (hasPlatform ? STANDING_HERO_WIDTH : 1);
  const heroArea = { x: centerX - width / 2, y: heroTop, width, height: baseY - heroTop };
  const { layer, subjectBox } = placeArtwork(input, 'hero', heroArea, BOTTOM_CENTER);
  const size = Math.min(maxBackingSize, area.height / backingRise);
  const backingTop = bottom - size * backingRise;
  const fittedWidth = Math.max(subjectBox.width * 1.22, platformWidth * 0.8);
  const platform = createPlatform(
    input,
    centerX,
    bottom,
    Math.round(Math.min(area.width, fittedWidth)),
  );
  return {
    backing: createBacking(input, getSquare(centerX, backingTop + size / 2, size)),
    hero: [...(hasPlatform ? platform : []), layer],
    horizonY: baseY - subjectBox.height * 0.13,
  };
}

/** The set's ground artwork, or else a floor in the backing's tone from `horizonY` down. */
export function createGround(input: LayoutInput, horizonY: number): Layer[] {
  const { page, palette, artwork } = input;
  if (artwork.ground) {
    return placeOnGround(input, 'ground', page.groundY);
  }
  const box = getBoxBelow(page, horizonY);
  const colors = listShades(palette, [0.35, 0.9]);
  return [
    { ...createRectangle('floor', box, palette.depth), fill: createGradientFill(colors) },
    { ...createRectangle('floor-edge', { ...box, height: 3 }, palette.trim), opacity: 0.7 },
  ];
}

/** The backing, the ground and the hero, in drawing order. */
export function createStagedScene(input: LayoutInput, area: Box): Layer[] {
  const { backing, hero, horizonY } = stageHero(input, area);
  return [...backing, ...createGround(input, horizonY), ...hero];
}
