import { hash } from 'node:crypto';

const SHORT_HASH_LENGTH = 16;

function hashJson(value: unknown): string {
  return hash('sha256', JSON.stringify(value));
}

export function createShortHash(value: unknown): string {
  return hashJson(value).slice(0, SHORT_HASH_LENGTH);
}

/** Returns a name-based UUID (version 8), which is the same for equal values. */
export function createUuid(value: unknown): string {
  const digits = hashJson(value);
  const versionGroup = `8${digits.slice(13, 16)}`;
  const variantGroup = `8${digits.slice(17, 20)}`;
  return [
    digits.slice(0, 8),
    digits.slice(8, 12),
    versionGroup,
    variantGroup,
    digits.slice(20, 32),
  ].join('-');
}
