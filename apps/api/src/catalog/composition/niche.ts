import type { Box, Layer } from '@toran/design';
import { createArch } from './arches';
import { createBacking, listShades, paintBacking } from './backings';
import type { LayoutInput } from './layout';
import { expandBox, getBottom, getSquare } from './page';
import { toOutline } from './panels';
import { createGradientFill, createRectangle } from './shapes';
import { stageHero } from './stage';

const ARCH_INSET = 34;
const OUTLINE_DISTANCE = 16;
/** The hero takes at most this height per width of the niche; a pedestal takes part of the rest. */
const MAX_STAGE_RATIO = 1.05;
const MAX_NICHE_RATIO = 1.65;
/** A niche with more height per width than this also holds the backing, above the hero. */
const MIN_ORNAMENT_RATIO = 1.5;

/** A tall arch on the bottom edge of `bounds`, with the hero on a pedestal in its middle. */
export function createNiche(input: LayoutInput, bounds: Box): Layer[] {
  const { palette, options } = input;
  const height = Math.min(bounds.height, bounds.width * MAX_NICHE_RATIO);
  const area = { ...bounds, y: getBottom(bounds) - height, height };
  const box = { ...area, x: area.x + ARCH_INSET, width: area.width - 2 * ARCH_INSET };
  const style = {
    color: palette.trim,
    crownHeight: box.width / 2,
    backingShape: options.backingShape,
  };
  const outlineBox = { ...expandBox(box, OUTLINE_DISTANCE), height: box.height + OUTLINE_DISTANCE };
  const outline = createArch('niche-outline', outlineBox, {
    ...style,
    crownHeight: outlineBox.width / 2,
  });
  const stageHeight = Math.min(area.height - 40, area.width * MAX_STAGE_RATIO);
  const stageBottom = getBottom(area) - (area.height - stageHeight) * 0.42;
  const stageArea = { ...area, y: stageBottom - stageHeight, height: stageHeight };
  const pedestalTop = stageBottom - area.width * 0.12;
  const pedestal = {
    x: box.x + 30,
    y: pedestalTop,
    width: box.width - 60,
    height: getBottom(area) - pedestalTop,
  };
  const ornamentBox = getSquare(
    box.x + box.width / 2,
    stageBottom - box.width * 0.76,
    box.width - 56,
  );
  const colors = listShades(palette, [0.6, 0.15, 0.3, 0.75]);
  return [
    toOutline(outline, palette.trim, 2),
    paintBacking(createArch('niche', box, style), palette),
    ...(height > area.width * MIN_ORNAMENT_RATIO ? createBacking(input, ornamentBox) : []),
    {
      ...createRectangle('pedestal', pedestal, palette.depth),
      fill: createGradientFill(colors, 'horizontal'),
    },
    ...stageHero(input, stageArea).hero,
  ];
}
