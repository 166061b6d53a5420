import { createBackground } from '../../composition/background';
import { placeStandingHero } from '../../composition/heroLayers';
import type { LayoutInput } from '../../composition/layout';
import { getBottom, getCenteredBox, getSquare } from '../../composition/page';
import { createSparkles } from '../../composition/panels';
import { createRectangle, rotateLayers } from '../../composition/shapes';
import { createGround } from '../../composition/stage';
import { getPageY, type Surface } from './surface';

const ROTATION = -6;
const BAND_WIDTH = 1400;
const BAND_PADDING = 44;

/** Text on a tilted band of the accent colour, over rays, with the hero below its raised end. */
export function createBandSurface(input: LayoutInput): Surface {
  const { page, palette, options } = input;
  const textZone = getCenteredBox(900, getPageY(page, 0.07), getPageY(page, 0.55));
  const band = getCenteredBox(
    BAND_WIDTH,
    textZone.y - BAND_PADDING,
    getBottom(textZone) + BAND_PADDING,
  );
  const stripes = [
    createRectangle('band-shadow', { ...band, y: band.y + 22 }, palette.depth),
    createRectangle('band', band, palette.accent),
    createRectangle('band-stripe', { ...band, y: band.y - 26, height: 10 }, palette.accent),
  ];
  const heroTop = getBottom(band) + 10;
  const heroArea = { x: 400, y: heroTop, width: 630, height: page.groundY - 14 - heroTop };
  const sparkleBox = getSquare(230, getPageY(page, 0.8), 124);
  const layers = [
    ...createBackground({ ...input, options: { ...options, hasRays: true } }, getPageY(page, 0.8)),
    ...createGround(input, page.groundY - 70),
    ...rotateLayers(stripes, ROTATION, band),
    createSparkles('sparkles', sparkleBox, palette.accent),
    placeStandingHero(input, heroArea),
  ];
  return { layers, color: palette.accent, textZone, alignment: 'center', textRotation: ROTATION };
}
