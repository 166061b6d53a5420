import { createBackground } from '../../composition/background';
import { createBacking } from '../../composition/backings';
import { placeStandingHero } from '../../composition/heroLayers';
import type { LayoutInput } from '../../composition/layout';
import { expandBox, getCenteredBox, getSquare } from '../../composition/page';
import { createOval, convertToOutline } from '../../composition/shapes';
import { createGround } from '../../composition/stage';
import { getCardColor } from '../../composition/surfaceColors';
import { getPageY, type Surface } from './surface';

const DISC_SIZES = { '1:1': 820, '4:5': 960, '9:16': 1000 };
const BACKING_RATIO = 1.3;

/** Text on a disc inside a spinning backing, with the hero standing before its lower edge. */
export function createRosetteSurface(input: LayoutInput): Surface {
  const { page, palette, options } = input;
  const color = getCardColor(palette);
  const size = DISC_SIZES[page.aspect];
  const centerY = getPageY(page, 0.43);
  const disc = createOval('disc', getSquare(page.width / 2, centerY, size), color);
  const textZone = getCenteredBox(size * 0.78, centerY - size * 0.3, centerY + size * 0.2);
  const heroArea = getCenteredBox(640, centerY + size * 0.2 + 44, page.groundY - 14);
  const backingShape = ['disc', 'rings', undefined].includes(options.backingShape)
    ? 'burst'
    : options.backingShape;
  const backingInput = { ...input, options: { ...options, backingShape } };
  const layers = [
    ...createBackground(input, centerY),
    ...createBacking(backingInput, getSquare(page.width / 2, centerY, size * BACKING_RATIO)),
    disc,
    convertToOutline({ ...disc, ...expandBox(disc, -16), id: 'disc-outline' }, palette.trim),
    ...createGround(input, page.groundY - 70),
    placeStandingHero(input, heroArea),
  ];
  return { layers, color, textZone, alignment: 'center' };
}
