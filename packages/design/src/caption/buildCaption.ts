import {
  listContactItems,
  normalizeField,
  type BrandDetails,
  type ContactField,
} from '../brand/brandDetails';
import type { DesignDocument } from '../document/document';
import { isRightToLeftLanguage } from '../languages';
import { listSceneLines } from './sceneLines';

/** Instagram's limit. */
export const MAX_CAPTION_LENGTH = 2200;

const SECTION_SEPARATOR = '\n\n';

/** Symbols need no translation into the poster's language. */
const CONTACT_SYMBOLS: Record<ContactField, string> = {
  phone: '📞',
  address: '📍',
  email: '✉️',
  website: '🌐',
};

function formatBrand(brand: BrandDetails): string {
  const contactLines = listContactItems(brand, ['phone', 'address', 'email', 'website']).map(
    ({ field, text }) => `${CONTACT_SYMBOLS[field]} ${text}`,
  );
  return [normalizeField(brand.name), ...contactLines].filter(Boolean).join('\n');
}

/** Ignores case, because a video's scenes set the same words in capitals and in lower case. */
function removeRepeatedLines(lines: string[]): string[] {
  const keys = lines.map((line) => line.toLowerCase());
  return lines.filter((line, index) => keys.indexOf(line.toLowerCase()) === index);
}

/** Omits each line that would make the result longer than `maxLength`. */
function joinLines(lines: string[], maxLength: number): string {
  return lines.reduce((text, line) => {
    const longerText = text === '' ? line : `${text}\n${line}`;
    return longerText.length <= maxLength ? longerText : text;
  }, '');
}

/** Returns the texts of `document` and then the contact details of `brand`. Empty if there are none. */
export function buildCaption(document: DesignDocument, brand: BrandDetails | null): string {
  const isRightToLeft = isRightToLeftLanguage(document.language);
  const lines = document.scenes.flatMap(({ layers }) => listSceneLines(layers, isRightToLeft));
  const brandText = brand ? formatBrand(brand) : '';
  const maxLength = MAX_CAPTION_LENGTH - brandText.length - SECTION_SEPARATOR.length;
  const posterText = joinLines(removeRepeatedLines(lines), maxLength);
  return [posterText, brandText].filter(Boolean).join(SECTION_SEPARATOR);
}
