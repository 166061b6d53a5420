import type { Box, Layer } from '../../document/layers';
import { listContactItems } from '../brandDetails';
import {
  arrangeContactRows,
  createContactRowLayers,
  MAX_CONTACT_ROWS_HEIGHT,
} from '../contactRows';
import { createIdentityLayers, getSubtitleSpecification } from '../identityLayers';
import { createPanelLayer, getFooterBox, type OverlayContext } from '../overlayParts';
import { IDENTITY_HEIGHT } from './footerContent';
import type { OverlayStyle } from './overlayStyle';

const HEADER_BOX: Box = { x: 64, y: 44, width: 660, height: IDENTITY_HEIGHT };
const MIN_STRIP_HEIGHT = 92;
const STRIP_PADDING = 16;

function createLayers(context: OverlayContext): Layer[] {
  const { brand, overlay, canvas } = context;
  const header = createIdentityLayers(
    context,
    getSubtitleSpecification(context, 'tagline'),
    { ...HEADER_BOX, y: HEADER_BOX.y + overlay.topInset },
    { color: overlay.headerTextColor, alignment: 'left' },
  );
  const items = listContactItems(brand, ['phone', 'email', 'website', 'address']);
  if (items.length === 0) {
    return header;
  }

  const rows = arrangeContactRows(context, items, canvas.width - 2 * HEADER_BOX.x);
  const height = Math.max(MIN_STRIP_HEIGHT, rows.height + 2 * STRIP_PADDING);
  const strip = getFooterBox(context, height);
  return [
    ...header,
    createPanelLayer('panel', strip, overlay.backgroundColor),
    ...createContactRowLayers(context, rows, strip.y + (height - rows.height) / 2, 'justify'),
  ];
}

/** The logo and name at the top left, and a contact strip along the bottom edge. */
export const splitStyle: OverlayStyle = {
  maxFooterHeight: MAX_CONTACT_ROWS_HEIGHT + 2 * STRIP_PADDING,
  headerBox: HEADER_BOX,
  createLayers,
};
