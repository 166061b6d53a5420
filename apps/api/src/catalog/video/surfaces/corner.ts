import { placeStandingHero } from '../../composition/heroLayers';
import type { LayoutInput } from '../../composition/layout';
import {
  CONTENT_WIDTH,
  expandBox,
  getBoxBelow,
  getLeftBox,
  getSquare,
} from '../../composition/page';
import { createSparkles } from '../../composition/panels';
import {
  createGradientFill,
  createOval,
  createRectangle,
  convertToOutline,
} from '../../composition/shapes';
import { adaptToSurface, getCardColor, mixColors } from '../../composition/surfaceColors';
import { getPageY, type Surface } from './surface';

const DISC_SIZE = 1240;
const DISC_CENTER_X = 800;
const RING_DISTANCE = 26;
const RIPPLE_DISTANCES = [110, 270, 430, 590];
const RIPPLE_OPACITY = 0.06;

/** The page in its contrasting colour: text at the left, and the hero on a disc in the corner. */
export function createCornerSurface(input: LayoutInput): Surface {
  const { page, palette } = input;
  const color = getCardColor(palette);
  const { accent } = adaptToSurface(input, color).palette;
  const textBottom = getPageY(page, 0.52);
  const discBox = getSquare(DISC_CENTER_X, textBottom + 130 + DISC_SIZE / 2, DISC_SIZE);
  const heroTop = textBottom + 44;
  const heroArea = { x: 380, y: heroTop, width: 660, height: page.groundY - 20 - heroTop };
  const layers = [
    createRectangle('background', getBoxBelow(page, 0), color),
    ...RIPPLE_DISTANCES.map((distance, index) => ({
      ...convertToOutline(
        createOval(`ripple-${index + 1}`, expandBox(discBox, distance), accent),
        accent,
        70,
      ),
      opacity: RIPPLE_OPACITY,
    })),
    convertToOutline(
      createOval('corner-ring', expandBox(discBox, RING_DISTANCE), accent),
      accent,
      4,
    ),
    { ...createOval('corner', discBox, color), fill: createGradientFill(palette.backing) },
    createSparkles('sparkles', getSquare(150, getPageY(page, 0.7), 124), accent),
    placeStandingHero(input, heroArea),
  ];
  const textZone = getLeftBox(CONTENT_WIDTH, page.textTop + 10, textBottom);
  // Text must also be readable on a ripple, where its contrast is lowest.
  const rippleColor = mixColors(color, accent, RIPPLE_OPACITY * 1.2);
  return { layers, color: rippleColor, textZone, alignment: 'left' };
}
