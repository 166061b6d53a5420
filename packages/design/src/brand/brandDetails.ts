/** The fields of a brand kit that a design shows. */
export type BrandDetails = {
  name: string;
  logoPath: string | null;
  phone: string | null;
  email: string | null;
  website: string | null;
  address: string | null;
  tagline: string | null;
  /** Needed only by an overlay with `usesBrandColor`. */
  primaryColor?: string;
  /** Needed only by a QR code. Absent in a kit or a render that an earlier release stored. */
  upiId?: string | null;
};

export type ContactField = 'phone' | 'address' | 'email' | 'website';

export type ContactItem = { field: ContactField; text: string };

/** Groups the digits of an Indian E.164 number; any other `phone` is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91([6-9]\d{4})(\d{5})$/, '+91 $1 $2').replace(/^\+91(\d+)$/, '+91 $1');
}

export function formatWebsite(website: string): string {
  return website.replace(/^https?:\/\//i, '').replace(/\/$/, '');
}

/** Returns `text` as one line, or null if it is blank. */
export function normalizeField(text: string | null): string | null {
  return text?.replace(/\s+/g, ' ').trim() || null;
}

const CONTACT_FORMATTERS: Record<ContactField, (text: string) => string> = {
  phone: formatPhone,
  address: String,
  email: String,
  website: formatWebsite,
};

/** Returns the display text of each of `fields` that is not empty. */
export function listContactItems(brand: BrandDetails, fields: ContactField[]): ContactItem[] {
  return fields.flatMap((field) => {
    const text = normalizeField(brand[field]);
    return text ? [{ field, text: CONTACT_FORMATTERS[field](text) }] : [];
  });
}
