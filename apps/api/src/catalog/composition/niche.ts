import type { Box, Layer } from '@toran/design';
import { createArch } from './arches';
import { listShades, paintBacking } from './backings';
import { getHeroHeight } from './heroLayers';
import type { LayoutInput } from './layout';
import { expandBox, getBottom } from './page';
import { createGradientFill, createRectangle, convertToOutline } from './shapes';
import { stageHero } from './stage';

const ARCH_INSET = 34;
const OUTLINE_DISTANCE = 16;
/** The height of the arch above the hero. */
const HEADROOM = 90;
const MIN_PEDESTAL_HEIGHT = 40;
const MAX_PEDESTAL_HEIGHT = 190;

/** An arch on the bottom edge of `bounds`, only as tall as the hero on its pedestal needs. */
export function createNiche(input: LayoutInput, bounds: Box): Layer[] {
  const { palette, options } = input;
  const maxStageHeight = bounds.height - HEADROOM - MIN_PEDESTAL_HEIGHT;
  const stageHeight = getHeroHeight(input, { ...bounds, height: maxStageHeight });
  const height = Math.min(bounds.height, HEADROOM + stageHeight + MAX_PEDESTAL_HEIGHT);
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
  const stageArea = { ...area, y: area.y + HEADROOM, height: stageHeight };
  const pedestalTop = getBottom(stageArea) - area.width * 0.1;
  const pedestal = {
    x: box.x + 30,
    y: pedestalTop,
    width: box.width - 60,
    height: getBottom(area) - pedestalTop,
  };
  const colors = listShades(palette, [0.6, 0.15, 0.3, 0.75]);
  return [
    convertToOutline(outline, palette.trim, 2),
    paintBacking(createArch('niche', box, style), palette),
    {
      ...createRectangle('pedestal', pedestal, palette.depth),
      fill: createGradientFill(colors, 'horizontal'),
    },
    ...stageHero(input, stageArea).hero,
  ];
}
