import { placeHeader } from '../../composition/artworkLayers';
import { createBackground } from '../../composition/background';
import { createBacking } from '../../composition/backings';
import { placeHeroAboveText } from '../../composition/heroLayers';
import type { LayoutInput } from '../../composition/layout';
import { getCenteredBox, getSquare } from '../../composition/page';
import { createPath } from '../../composition/shapes';
import { getPageY, type Surface } from './surface';

const CURVE_DEPTH = 90;
const MIN_PANEL_HEIGHT = 380;
const RIM_HEIGHT = 10;
const BACKING_SIZE = 1000;

/** The hero and its backing above a dark, curved panel that holds the text. */
export function createCloseUpSurface(input: LayoutInput): Surface {
  const { page, palette } = input;
  const curveBottom = Math.min(getPageY(page, 0.54), page.textBottom - MIN_PANEL_HEIGHT);
  const panel = getCenteredBox(page.width, curveBottom - CURVE_DEPTH, page.height);
  const panelData = `M0 0Q${page.width / 2} ${2 * CURVE_DEPTH} ${page.width} 0V${Math.round(panel.height)}H0Z`;
  const heroArea = getCenteredBox(860, page.textTop - 10, curveBottom + 14);
  const layers = [
    ...createBackground(input, curveBottom),
    ...createBacking(input, getSquare(page.width / 2, heroArea.y + BACKING_SIZE / 2, BACKING_SIZE)),
    ...placeHeader(input),
    createPath('panel-rim', { ...panel, y: panel.y - RIM_HEIGHT }, panelData, palette.trim),
    createPath('panel', panel, panelData, palette.depth),
    placeHeroAboveText(input, heroArea),
  ];
  const textZone = getCenteredBox(940, curveBottom + 50, page.textBottom - 6);
  return { layers, color: palette.depth, textZone, alignment: 'center' };
}
