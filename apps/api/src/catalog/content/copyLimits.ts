import { measureTextWidth } from '@toran/design';
import { LRUCache } from 'lru-cache';
import { measureText } from '../../rendering';
import type { Copy } from './schemas';

export type WordField = Exclude<keyof Copy, 'offer' | 'itemPrices'>;

/**
 * The widest copy that every layout can set, in em of the script's body font. The limit applies to
 * each part of a headline and to each item.
 */
export const MAX_COPY_WIDTHS: Record<WordField, number> = {
  eyebrow: 12,
  headline: 10.5,
  subheadline: 14,
  body: 30,
  offerPrefix: 8,
  offerSuffix: 10,
  items: 11,
  callToAction: 10,
  date: 15,
  venue: 16,
  personName: 10,
  quote: 48,
};
const MAX_WORD_WIDTH = 9;
export const MAX_ITEM_COUNT = 4;
export const MAX_PRICED_ITEM_COUNT = 6;

/** The generator compares the same copy with the limits of many layouts. */
const widthCache = new LRUCache<string, number>({
  max: 10_000,
  memoMethod: (text) => measureTextWidth(text, 'poppins-medium', measureText),
});

export function measureCopyWidth(text: string): number {
  return widthCache.memo(text);
}

/** Returns the fields of `copy` that exceed their width, or contain a word that is too wide. */
export function listOversizedFields(copy: Copy): WordField[] {
  return (Object.keys(MAX_COPY_WIDTHS) as WordField[]).filter((field) =>
    [copy[field] ?? []]
      .flat()
      .some(
        (text) =>
          measureCopyWidth(text) > MAX_COPY_WIDTHS[field] ||
          text.split(/[ \n]/).some((word) => measureCopyWidth(word) > MAX_WORD_WIDTH),
      ),
  );
}
