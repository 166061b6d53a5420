import type { Category } from '../../api/types';
import { normalizeIdentifier } from '../../validation/text';

/** Keyboards differ in how they encode a letter with a nukta, and in the joiners that they add. */
function normalizeSearchText(text: string): string {
  return normalizeIdentifier(text).normalize('NFC').toLowerCase();
}

export function containsEveryWord(text: string, query: string): boolean {
  const words = normalizeSearchText(query).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const normalizedText = normalizeSearchText(text);
  return words.every((word) => normalizedText.includes(word));
}

/** Returns the items whose names, in any language, contain every word of `query`. */
export function searchByName<TItem extends Pick<Category, 'name'>>(
  items: TItem[],
  query: string,
): TItem[] {
  return items.filter(({ name }) => containsEveryWord(Object.values(name).join(' '), query));
}
