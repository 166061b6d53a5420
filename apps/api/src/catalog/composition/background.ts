import { DEFAULT_CROP, type Box, type Layer } from '@toran/design';
import type { Artwork } from '../content/artworkManifest';
import type { Palette } from '../content/schemas';
import { createArtworkLayer } from './artworkLayers';
import type { LayoutInput } from './layout';
import { getBoxBelow } from './page';
import { createGradientFill, createRays, createRectangle } from './shapes';

export function createGradientLayer(box: Box, colors: Palette['background']): Layer {
  return { ...createRectangle('background', box, colors[0]), fill: createGradientFill(colors) };
}

/** A backdrop that is taller than `box` is cropped at the bottom. */
export function createBackdropLayer(box: Box, backdrop: Artwork): Layer {
  return { ...createArtworkLayer('backdrop', backdrop, box), crop: { ...DEFAULT_CROP, focusY: 0 } };
}

/** The palette's gradient, then rays from `raysCenterY` if the set has them, then the backdrop. */
export function createBackground(input: LayoutInput, raysCenterY = input.page.height / 2): Layer[] {
  const { page, palette, artwork, options } = input;
  const box = getBoxBelow(page, 0);
  const layers = [createGradientLayer(box, palette.background)];
  if (options.hasRays) {
    layers.push(createRays(page, raysCenterY, palette.rayOpacity));
  }
  if (artwork.backdrop) {
    layers.push(createBackdropLayer(box, artwork.backdrop));
  }
  return layers;
}

/** A floor from `top` to the bottom edge, which completes the scene when the brand is hidden. */
export function createFloor({ page, palette }: LayoutInput, top: number): Layer[] {
  const box = getBoxBelow(page, top);
  return [
    createRectangle('floor', box, palette.depth),
    { ...createRectangle('floor-edge', { ...box, height: 3 }, palette.accent), opacity: 0.6 },
  ];
}
