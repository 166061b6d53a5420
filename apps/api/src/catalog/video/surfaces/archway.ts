import { createArch } from '../../composition/arches';
import { placeHeader } from '../../composition/artworkLayers';
import { createBackground } from '../../composition/background';
import { placeStandingHero } from '../../composition/heroLayers';
import type { LayoutInput } from '../../composition/layout';
import { expandBox, getCenteredBox } from '../../composition/page';
import { convertToOutline } from '../../composition/shapes';
import { createGround } from '../../composition/stage';
import { getCardColor } from '../../composition/surfaceColors';
import { getPageY, type Surface } from './surface';

const ARCH_WIDTH = 920;
const CROWN_HEIGHTS = { '1:1': 220, '4:5': 280, '9:16': 300 };
const OUTLINE_DISTANCE = 18;

/** Text in a tall arch below the set's header, with the hero on its threshold. */
export function createArchwaySurface(input: LayoutInput): Surface {
  const { page, palette, options } = input;
  const color = getCardColor(palette);
  const crownHeight = CROWN_HEIGHTS[page.aspect];
  const box = getCenteredBox(ARCH_WIDTH, page.textTop + 10, page.groundY);
  const style = { color, crownHeight, backingShape: options.backingShape };
  const outline = createArch('arch-outline', expandBox(box, OUTLINE_DISTANCE), style);
  const textBottom = getPageY(page, 0.62);
  const layers = [
    ...createBackground(input),
    ...placeHeader(input),
    convertToOutline(outline, palette.trim, 4),
    createArch('arch', box, style),
    ...createGround(input, page.groundY - 70),
    placeStandingHero(input, getCenteredBox(700, textBottom + 44, page.groundY - 14)),
  ];
  const textZone = getCenteredBox(780, box.y + crownHeight * 0.72, textBottom);
  return { layers, color, textZone, alignment: 'center' };
}
