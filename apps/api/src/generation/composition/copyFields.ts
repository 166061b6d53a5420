import type { Copy, CopyField } from '../../catalog/content/schemas';

/** Between facts that share a line. */
export const FACT_SEPARATOR = ' • ';

const PHONE_NUMBER_PATTERN = /(?:\p{Nd}[\s-]?){10}/u;

export function containsPhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text);
}

function getEmptyValues(field: CopyField): Partial<Copy> {
  switch (field) {
    case 'offer':
      return { offer: undefined, offerPrefix: undefined, offerSuffix: undefined };
    case 'items':
    case 'itemPrices':
      return { [field]: [] };
    default:
      return { [field]: undefined };
  }
}

export function omitFields<TCopy extends Copy>(copy: TCopy, fields: CopyField[]): TCopy {
  return fields.reduce((result, field) => ({ ...result, ...getEmptyValues(field) }), copy);
}
