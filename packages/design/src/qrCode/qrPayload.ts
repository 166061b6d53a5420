import type { BrandDetails } from '../brand/brandDetails';
import type { QrTarget } from '../document/layers';

/** A UPI id in lower case. The handle has no dot, which rules out an e-mail address. */
export const UPI_ID_PATTERN = /^[a-z0-9][a-z0-9._-]{1,63}@[a-z][a-z0-9]{1,29}$/;

/** The field of the brand kit that each target encodes. */
export const QR_TARGET_FIELDS = {
  whatsApp: 'phone',
  upi: 'upiId',
  website: 'website',
} as const satisfies Record<QrTarget, keyof BrandDetails>;

/** The capacity of a code with 45 modules a side. One Indian letter takes 9 encoded bytes. */
const MAX_UPI_LINK_LENGTH = 154;

/** Payment apps expect the `@` of `upiId` unescaped, and spaces as `%20`. */
function formatUpiLink(upiId: string, payeeName: string): string {
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&cu=INR`;
}

/** Drops the last words of a `payeeName` that is too long, or the last letters of its only word. */
function buildUpiLink(upiId: string, payeeName: string): string {
  const link = formatUpiLink(upiId, payeeName);
  if (link.length <= MAX_UPI_LINK_LENGTH || payeeName === '') {
    return link;
  }
  const separator = payeeName.includes(' ') ? ' ' : '';
  const parts = separator ? payeeName.split(separator) : [...payeeName];
  return buildUpiLink(upiId, parts.slice(0, -1).join(separator));
}

/** Returns the link that a code for `target` holds, or null if that field of `brand` is empty. */
export function buildQrPayload(target: QrTarget, brand: BrandDetails): string | null {
  const value = brand[QR_TARGET_FIELDS[target]];
  if (!value) {
    return null;
  }
  switch (target) {
    case 'whatsApp':
      return `https://wa.me/${value.replace(/\D/g, '')}`;
    case 'upi':
      return buildUpiLink(value, brand.name);
    case 'website':
      return value;
  }
}
