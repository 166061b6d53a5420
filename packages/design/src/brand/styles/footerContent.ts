import type { Box, Layer } from '../../document/layers';
import { listContactItems, type ContactField, type ContactItem } from '../brandDetails';
import { measureContact } from '../contactLayers';
import { arrangeContactRows, createContactRowLayers } from '../contactRows';
import {
  createIdentityLayers,
  getLogoWidth,
  NAME_HEIGHT,
  getSubtitleSpecification,
  SUBTITLE_HEIGHT,
} from '../identityLayers';
import { measureField, type OverlayContext, type TextSpecification } from '../overlayParts';

/** What the bar, card and tab styles share: the identity beside the phone, above contact rows. */
type FooterContent = {
  height: number;
  /** The style draws the phone itself, `width` wide, at the right of the identity row. */
  phone: { item: ContactItem; width: number } | null;
  createLayers: (top: number) => Layer[];
};

export const IDENTITY_HEIGHT = NAME_HEIGHT + SUBTITLE_HEIGHT;

const MAX_PHONE_WIDTH = 330;
/** The phone's backing shape, and the gap between it and the identity. */
const PHONE_CLEARANCE = 84;

/** The tagline goes under the name; without one, an address goes there if it fits `width`. */
function selectSubtitle(context: OverlayContext, width: number): TextSpecification | null {
  const address = getSubtitleSpecification(context, 'address');
  const doesAddressFit = address !== null && measureField(context, address) <= width;
  return getSubtitleSpecification(context, 'tagline') ?? (doesAddressFit ? address : null);
}

export function arrangeFooterContent(context: OverlayContext, width: number): FooterContent {
  const { brand, canvas, overlay } = context;
  const [phoneItem] = listContactItems(brand, ['phone']);
  const phone = phoneItem
    ? { item: phoneItem, width: Math.min(measureContact(context, phoneItem), MAX_PHONE_WIDTH) }
    : null;
  const identityWidth = phone ? width - phone.width - PHONE_CLEARANCE : width;
  const subtitle = selectSubtitle(context, identityWidth - getLogoWidth(context));
  const rowFields = (['address', 'email', 'website'] satisfies ContactField[]).filter(
    (field) => field !== subtitle?.field,
  );
  const rows = arrangeContactRows(context, listContactItems(brand, rowFields), width);
  const alignment = phone ? 'left' : 'center';

  function createLayers(top: number): Layer[] {
    const x = (canvas.width - width) / 2;
    const box: Box = { x, y: top, width: identityWidth, height: IDENTITY_HEIGHT };
    return [
      ...createIdentityLayers(context, subtitle, box, { color: overlay.textColor, alignment }),
      ...createContactRowLayers(context, rows, top + IDENTITY_HEIGHT, alignment),
    ];
  }

  return { height: IDENTITY_HEIGHT + rows.height, phone, createLayers };
}
