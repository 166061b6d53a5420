import type { Layer, TextAlignment } from '@toran/design';
import { addDropShadow } from '../../../catalog/composition/panels';
import { createRectangle } from '../../../catalog/composition/shapes';
import { offsetLayers } from '../../../catalog/composition/stack';
import { adaptToSurface, getCardColor } from '../../../catalog/composition/surfaceColors';
import { createDetails } from './details';
import type { FlowInput } from './flowLayout';
import { scaleGap } from './sizes';

export type DetailCard = {
  /** 0 if the copy has no details. */
  height: number;
  /** The lowest edge at which the card's text clears the brand. */
  maxBottom: number;
  createLayers: (top: number, height: number) => Layer[];
};

export const DETAIL_CARD_ID = 'detail-card';

const CORNER_RADIUS = 32;
const GROUND_CLEARANCE = 26;

/** The details on a card that stands out from the background. */
export function createDetailCard(
  input: FlowInput,
  { x, width, alignment }: { x: number; width: number; alignment: TextAlignment },
): DetailCard {
  const { page, palette } = input;
  const color = getCardColor(palette);
  const padding = Math.max(20, scaleGap(input, 48));
  const details = createDetails(
    { ...input, palette: adaptToSurface(input, color).palette },
    { x: x + padding, width: width - 2 * padding, alignment },
  );
  return {
    height: details.height > 0 ? details.height + 2 * padding : 0,
    maxBottom: Math.min(page.groundY - GROUND_CLEARANCE, page.textBottom + padding),
    createLayers: (y, height) => {
      const card = createRectangle(DETAIL_CARD_ID, { x, y, width, height }, color, CORNER_RADIUS);
      const text = offsetLayers(details.layers, y + (height - details.height) / 2);
      return details.height > 0 ? [...addDropShadow(input, card), ...text] : [];
    },
  };
}
