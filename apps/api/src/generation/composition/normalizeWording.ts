import { hasGlyphs, NOTO_FONT_IDS, SYMBOL_FONT_IDS } from '@toran/design';
import type { Copy, CopyField } from '../../catalog/content/schemas';
import type { Wording } from '../posterBrief';

const FALLBACK_FONT_IDS = [...NOTO_FONT_IDS, ...SYMBOL_FONT_IDS];
const EMOJI_PATTERN = /[\p{Emoji}\p{Emoji_Component}]/u;
/** Stands in for a headline of which no bundled font has any character. */
const EMPTY_HEADLINE = '★';
/** In characters. */
const MAX_URDU_LINE_LENGTH = 20;

const OPTIONAL_TEXT_FIELDS = [
  'eyebrow',
  'subheadline',
  'body',
  'offerPrefix',
  'offerSuffix',
  'callToAction',
  'date',
  'venue',
  'personName',
  'quote',
] as const satisfies (keyof Copy)[];

function isDrawable(character: string): boolean {
  return EMOJI_PATTERN.test(character) || FALLBACK_FONT_IDS.some((id) => hasGlyphs(id, character));
}

/** Returns `text` on one line, without the characters that no bundled font has. */
function normalizeText(text: string): string {
  const characters = [...text.replace(/[^\S\u00a0]|\p{Cc}/gu, ' ')];
  const drawableText = characters.filter(isDrawable).join('').replace(/ +/g, ' ').trim();
  return /[^\s\p{Default_Ignorable_Code_Point}]/u.test(drawableText) ? drawableText : '';
}

/** Nastaliq lines are so tall that a short headline is larger on one line than on two. */
function joinHeadline(parts: string[]): string {
  const line = parts.join(' ');
  const isShortUrdu = /\p{Script=Arabic}/u.test(line) && line.length <= MAX_URDU_LINE_LENGTH;
  return isShortUrdu ? line : parts.join('\n');
}

function normalizeCopy(copy: Copy): Copy {
  const headlineParts = copy.headline.split('\n').map(normalizeText).filter(Boolean);
  const offerText = normalizeText(copy.offer?.text ?? '');
  const rows = copy.items
    .map((item, index) => [item, copy.itemPrices[index] ?? ''].map(normalizeText))
    .map(([name = '', price = '']) => ({ name: name || (price && '•'), price }))
    .filter(({ name }) => name);
  const normalized: Copy = {
    headline: joinHeadline(headlineParts) || EMPTY_HEADLINE,
    offer: copy.offer && offerText ? { ...copy.offer, text: offerText } : undefined,
    items: rows.map(({ name }) => name),
    itemPrices: rows.some(({ price }) => price) ? rows.map(({ price }) => price) : [],
  };
  for (const field of OPTIONAL_TEXT_FIELDS) {
    normalized[field] = normalizeText(copy[field] ?? '') || undefined;
  }
  return normalized;
}

function normalizeLines<TLine extends { text: string }>(lines: TLine[]): TLine[] {
  return lines
    .map((line) => ({ ...line, text: normalizeText(line.text) }))
    .filter(({ text }) => text);
}

/** Returns `wording` with text that layouts can set: drawable, on one line, and not empty. */
export function normalizeWording(wording: Wording): Wording {
  const { copy, factFields, extraOffers, notes, messageLines } = wording;
  const listFields: CopyField[] = ['items', 'itemPrices'];
  const isListFact = listFields.some((field) => factFields.includes(field));
  return {
    copy: normalizeCopy(copy),
    factFields: [...new Set([...factFields, ...(isListFact ? listFields : [])])],
    extraOffers: normalizeLines(extraOffers),
    notes: notes.map(normalizeText).filter(Boolean),
    messageLines: messageLines && normalizeLines(messageLines),
  };
}
