import type { Layer } from '../../document/layers';
import { createContactLayers } from '../contactLayers';
import { MAX_CONTACT_ROWS_HEIGHT } from '../contactRows';
import { createPanelLayer, getFooterBox, type OverlayContext } from '../overlayParts';
import { arrangeFooterContent, IDENTITY_HEIGHT } from './footerContent';
import type { OverlayStyle } from './overlayStyle';

const SIDE_OFFSET = 40;
const BOTTOM_OFFSET = 30;
const CORNER_RADIUS = 28;
const HORIZONTAL_PADDING = 28;
const VERTICAL_PADDING = 16;
const DIVIDER_GAP = 30;
const DIVIDER_HEIGHT = 64;

function createLayers(context: OverlayContext): Layer[] {
  const { overlay, canvas } = context;
  const cardWidth = canvas.width - 2 * SIDE_OFFSET;
  const content = arrangeFooterContent(context, cardWidth - 2 * HORIZONTAL_PADDING);
  const height = content.height + 2 * VERTICAL_PADDING;
  const { y } = getFooterBox(context, height + BOTTOM_OFFSET);
  const card = { x: SIDE_OFFSET, y, width: cardWidth, height };
  const top = y + VERTICAL_PADDING;
  const layers = [
    createPanelLayer('panel', card, overlay.backgroundColor, CORNER_RADIUS),
    ...content.createLayers(top),
  ];
  if (!content.phone) {
    return layers;
  }

  const { item, width } = content.phone;
  const phoneBox = {
    x: card.x + card.width - HORIZONTAL_PADDING - width,
    y: top + (IDENTITY_HEIGHT - DIVIDER_HEIGHT) / 2,
    width,
    height: DIVIDER_HEIGHT,
  };
  const divider = { ...phoneBox, x: phoneBox.x - DIVIDER_GAP, width: 2 };
  const colors = { iconColor: overlay.accentColor, textColor: overlay.textColor };
  return [
    ...layers,
    { ...createPanelLayer('divider', divider, overlay.textColor), opacity: 0.25 },
    ...createContactLayers(item, phoneBox, colors),
  ];
}

/** A rounded panel that floats above the bottom edge. */
export const cardStyle: OverlayStyle = {
  maxFooterHeight: IDENTITY_HEIGHT + MAX_CONTACT_ROWS_HEIGHT + 2 * VERTICAL_PADDING + BOTTOM_OFFSET,
  createLayers,
};
