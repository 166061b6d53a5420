import type { Layer } from '../../document/layers';
import { createContactLayers } from '../contactLayers';
import { MAX_CONTACT_ROWS_HEIGHT } from '../contactRows';
import { createPanelLayer, getFooterBox, SIDE_MARGIN, type OverlayContext } from '../overlayParts';
import { arrangeFooterContent, IDENTITY_HEIGHT } from './footerContent';
import type { OverlayStyle } from './overlayStyle';

const MIN_HEIGHT = 150;
const PADDING = 14;
const RULE_HEIGHT = 4;
const PILL_HEIGHT = 66;
const PILL_PADDING = 28;

function createLayers(context: OverlayContext): Layer[] {
  const { overlay, canvas } = context;
  const content = arrangeFooterContent(context, canvas.width - 2 * SIDE_MARGIN);
  const height = Math.max(MIN_HEIGHT, content.height + 2 * PADDING);
  const footer = getFooterBox(context, height);
  const top = footer.y + (height - content.height) / 2;
  const layers = [
    createPanelLayer('panel', footer, overlay.backgroundColor),
    createPanelLayer('rule', { ...footer, height: RULE_HEIGHT }, overlay.accentColor),
    ...content.createLayers(top),
  ];
  if (!content.phone) {
    return layers;
  }

  const { item, width } = content.phone;
  const y = top + (IDENTITY_HEIGHT - PILL_HEIGHT) / 2;
  const x = canvas.width - SIDE_MARGIN - PILL_PADDING - width;
  const pill = { x: x - PILL_PADDING, y, width: width + 2 * PILL_PADDING, height: PILL_HEIGHT };
  const colors = { iconColor: overlay.accentTextColor, textColor: overlay.accentTextColor };
  return [
    ...layers,
    createPanelLayer('phone-pill', pill, overlay.accentColor, PILL_HEIGHT / 2),
    ...createContactLayers(item, { ...pill, x, width }, colors),
  ];
}

/** A full-width panel with the phone in a pill. */
export const barStyle: OverlayStyle = {
  maxFooterHeight: IDENTITY_HEIGHT + MAX_CONTACT_ROWS_HEIGHT + 2 * PADDING,
  createLayers,
};
