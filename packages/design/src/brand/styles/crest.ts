import type { Layer } from '../../document/layers';
import { listContactItems } from '../brandDetails';
import {
  arrangeContactRows,
  createContactRowLayers,
  MAX_CONTACT_ROWS_HEIGHT,
} from '../contactRows';
import {
  createLogoLayers,
  createNameLayers,
  LOGO_SIZE,
  NAME_HEIGHT,
  getSubtitleSpecification,
  SUBTITLE_HEIGHT,
} from '../identityLayers';
import { createPanelLayer, getFooterBox, SIDE_MARGIN, type OverlayContext } from '../overlayParts';
import type { OverlayStyle } from './overlayStyle';

const PADDING = 20;
const RULE_HEIGHT = 3;

function createLayers(context: OverlayContext): Layer[] {
  const { brand, overlay, canvas } = context;
  const width = canvas.width - 2 * SIDE_MARGIN;
  const items = listContactItems(brand, ['phone', 'address', 'email', 'website']);
  const rows = arrangeContactRows(context, items, width);
  const tagline = getSubtitleSpecification(context, 'tagline');
  const topPadding = brand.logoPath ? LOGO_SIZE / 2 : PADDING;
  const nameHeight = NAME_HEIGHT + (tagline ? SUBTITLE_HEIGHT : 0);
  const footer = getFooterBox(context, topPadding + nameHeight + rows.height + PADDING);
  const nameBox = { x: SIDE_MARGIN, y: footer.y + topPadding, width, height: nameHeight };
  const nameStyle = { color: overlay.textColor, alignment: 'center' } as const;
  return [
    createPanelLayer('panel', footer, overlay.backgroundColor),
    createPanelLayer('rule', { ...footer, height: RULE_HEIGHT }, overlay.accentColor),
    ...createLogoLayers(context, (canvas.width - LOGO_SIZE) / 2, footer.y - LOGO_SIZE / 2),
    ...createNameLayers(context, tagline, nameBox, nameStyle),
    ...createContactRowLayers(context, rows, nameBox.y + nameHeight, 'center'),
  ];
}

/** A centred column whose logo straddles the top rule. */
export const crestStyle: OverlayStyle = {
  maxFooterHeight: LOGO_SIZE + NAME_HEIGHT + SUBTITLE_HEIGHT + MAX_CONTACT_ROWS_HEIGHT + PADDING,
  createLayers,
};
