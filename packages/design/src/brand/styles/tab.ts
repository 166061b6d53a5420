import { createShapeLayer } from '../../document/createLayer';
import type { Layer } from '../../document/layers';
import { createContactLayers } from '../contactLayers';
import { MAX_CONTACT_ROWS_HEIGHT } from '../contactRows';
import { createPanelLayer, getFooterBox, SIDE_MARGIN, type OverlayContext } from '../overlayParts';
import { arrangeFooterContent, IDENTITY_HEIGHT } from './footerContent';
import type { OverlayStyle } from './overlayStyle';

const MIN_HEIGHT = 140;
const PADDING = 14;
const TAB_RISE = 28;
const TAB_HEIGHT = 120;
const TAB_PADDING = 52;

function createLayers(context: OverlayContext): Layer[] {
  const { overlay, canvas } = context;
  const content = arrangeFooterContent(context, canvas.width - 2 * SIDE_MARGIN);
  const height = Math.max(MIN_HEIGHT, content.height + 2 * PADDING);
  const footer = getFooterBox(context, height);
  const layers = [
    createPanelLayer('panel', footer, overlay.backgroundColor),
    ...content.createLayers(footer.y + (height - content.height) / 2),
  ];
  if (!content.phone) {
    return layers;
  }

  const { item, width } = content.phone;
  const x = canvas.width - SIDE_MARGIN - width;
  const y = footer.y - TAB_RISE;
  const tabSize = { width: TAB_PADDING + width + SIDE_MARGIN, height: TAB_HEIGHT };
  const radius = TAB_HEIGHT / 2;
  const data = `M${tabSize.width} 0V${TAB_HEIGHT}H${radius}A${radius} ${radius} 0 0 1 ${radius} 0Z`;
  const colors = { iconColor: overlay.accentTextColor, textColor: overlay.accentTextColor };
  return [
    ...layers,
    createShapeLayer({
      id: 'brand-phone-tab',
      x: x - TAB_PADDING,
      y,
      ...tabSize,
      geometry: { kind: 'path', data, ...tabSize },
      fill: { kind: 'solid', color: overlay.accentColor },
    }),
    ...createContactLayers(item, { x, y, width, height: TAB_HEIGHT }, colors),
  ];
}

/** A full-width panel with the phone in a raised tab at the right edge. */
export const tabStyle: OverlayStyle = {
  maxFooterHeight: TAB_RISE + IDENTITY_HEIGHT + MAX_CONTACT_ROWS_HEIGHT + 2 * PADDING,
  createLayers,
};
