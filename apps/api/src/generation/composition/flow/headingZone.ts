import type { Aspect } from '@toran/design';
import { getBoxBelowHeader } from '../../../catalog/composition/artworkLayers';
import { CONTENT_WIDTH, MARGIN } from '../../../catalog/composition/page';
import type { Column } from '../../../catalog/composition/stack';
import { FLAT_HEADER_HEIGHT, type FlowInput } from './flowLayout';

export const HEADLINE_SIZES: Record<Aspect, number> = { '1:1': 140, '4:5': 160, '9:16': 180 };

/** Returns the top of the text, and the widest centred column that clears the header there. */
export function getHeadingZone(input: FlowInput): { top: number; column: Column } {
  const { page, artwork } = input;
  const { x, y, width } = artwork.header
    ? getBoxBelowHeader(input, page.textBottom)
    : { x: MARGIN, y: page.textTop, width: CONTENT_WIDTH };
  const flatHeaderBottom =
    artwork.header && artwork.header.height <= FLAT_HEADER_HEIGHT ? artwork.header.height : 0;
  return { top: Math.max(y, flatHeaderBottom), column: { x, width, alignment: 'center' } };
}
