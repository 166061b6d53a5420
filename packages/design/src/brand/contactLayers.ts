import { createShapeLayer } from '../document/createLayer';
import type { Box, Color, Layer } from '../document/layers';
import type { ContactField, ContactItem } from './brandDetails';
import {
  createFieldLayer,
  DETAIL_FONT_SIZE,
  measureField,
  type OverlayContext,
  type TextSpecification,
} from './overlayParts';

type ContactColors = { iconColor: Color; textColor: Color };

const PHONE_FONT_SIZE = 30;
const ICON_SIZE = 28;
const ICON_GAP = 10;
/** Separates the icons of stacked lines. */
const MIN_ICON_MARGIN = 4;
const ICON_PATH_SIZE = 24;

const ICON_PATHS: Record<ContactField, string> = {
  phone:
    'M5 4h2.6l1.7 4.2-2.2 1.9a13 13 0 0 0 6.8 6.8l1.9-2.2 4.2 1.7V19a1 1 0 0 1-1 1C10.7 20 4 13.3 4 5a1 1 0 0 1 1-1Z',
  address:
    'M12 21.5S5 15.6 5 9.8a7 7 0 0 1 14 0c0 5.8-7 11.7-7 11.7ZM9.8 9.8a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0',
  email: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 7.5l8 6 8-6',
  website: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18',
};

function getContactSpecification({ field, text }: ContactItem): TextSpecification {
  return field === 'phone'
    ? { field, text, fontId: 'poppins-bold', fontSize: PHONE_FONT_SIZE }
    : { field, text, fontId: 'poppins-medium', fontSize: DETAIL_FONT_SIZE };
}

/** Returns the width of the icon and the text of `item` at full size. */
export function measureContact(context: OverlayContext, item: ContactItem): number {
  return ICON_SIZE + ICON_GAP + measureField(context, getContactSpecification(item));
}

/** Draws the icon and the text of `item` from the left edge of `box`. */
export function createContactLayers(item: ContactItem, box: Box, colors: ContactColors): Layer[] {
  const textOffset = ICON_SIZE + ICON_GAP;
  const iconSize = Math.min(ICON_SIZE, box.height - MIN_ICON_MARGIN);
  const data = ICON_PATHS[item.field];
  return [
    createShapeLayer({
      id: `brand-${item.field}-icon`,
      x: box.x + (ICON_SIZE - iconSize) / 2,
      y: box.y + (box.height - iconSize) / 2,
      width: iconSize,
      height: iconSize,
      geometry: { kind: 'path', data, width: ICON_PATH_SIZE, height: ICON_PATH_SIZE },
      fill: item.field === 'phone' ? { kind: 'solid', color: colors.iconColor } : null,
      stroke: { color: colors.iconColor, width: 2 },
    }),
    createFieldLayer(
      getContactSpecification(item),
      { ...box, x: box.x + textOffset, width: box.width - textOffset },
      { color: colors.textColor, alignment: 'left' },
    ),
  ];
}
