import { measureCopyWidth } from '../../../catalog/content/copyLimits';
import { createSalutationItem } from '../../../catalog/composition/greetingItems';
import type { Block, Column } from '../../../catalog/composition/stack';
import {
  createEyebrowItem,
  createHeadlineItem,
  selectShadow,
} from '../../../catalog/composition/textItems';
import { createParagraph, stackBlocks } from './cells';
import type { FlowInput } from './flowLayout';
import { scaleGap, scaleSmallText } from './sizes';

/** In em: a wider headline is a paragraph, whose size falls with its length. */
const MAX_DISPLAY_WIDTH = 17;
const MAX_DISPLAY_WORD_WIDTH = 9;
const MAX_SALUTATION_WIDTH = 4;
const MAX_SPACED_EYEBROW_WIDTH = 11;
const MIN_SPACED_EYEBROW_COLUMN = 440;
/** A quote takes the place of the headline, which is then only its label. */
const QUOTE_LABEL_SIZE = 50;

/** Returns the size at which `text` covers about the same area as a short text at `fontSize`. */
function shrinkForLength(text: string, fontSize: number, shortWidth: number): number {
  return fontSize * Math.min(1, Math.sqrt(shortWidth / measureCopyWidth(text)));
}

function isDisplayHeadline(headline: string): boolean {
  const parts = headline.split('\n');
  return (
    parts.length <= 2 &&
    measureCopyWidth(parts.join(' ')) <= MAX_DISPLAY_WIDTH &&
    headline.split(/[ \n]/).every((word) => measureCopyWidth(word) <= MAX_DISPLAY_WORD_WIDTH)
  );
}

/** One short word, such as "Happy", is read as part of the headline. */
function isSalutation(eyebrow: string): boolean {
  return !eyebrow.includes(' ') && measureCopyWidth(eyebrow) <= MAX_SALUTATION_WIDTH;
}

function createHeadline(input: FlowInput, column: Column, fontSize: number): Block | null {
  const { copy, fonts, palette, scale } = input;
  const style = { id: 'headline', role: 'headline', fontId: fonts.headline } as const;
  const text = copy.headline.replaceAll('\n', ' ');
  if (copy.quote) {
    const labelSize = scaleSmallText(input, QUOTE_LABEL_SIZE);
    return createParagraph(text, { ...style, fontSize: labelSize, color: palette.eyebrow }, column);
  }
  if (isDisplayHeadline(copy.headline)) {
    // One line is a better use of a wide column than two, once height is short.
    const isJoined = scale < 0.8 && measureCopyWidth(text) * fontSize * scale <= column.width;
    const shownCopy = isJoined ? { ...copy, headline: text } : copy;
    const item = createHeadlineItem({ ...input, copy: shownCopy }, { fontSize: fontSize * scale });
    return item.createBlock(column, 1);
  }
  const size = shrinkForLength(text, fontSize * scale, 8);
  const paint = { color: palette.headline, shadow: selectShadow(palette) };
  return createParagraph(text, { ...style, ...paint, fontSize: size }, column);
}

function createEyebrow(input: FlowInput, column: Column, headlineSize: number): Block | null {
  const { copy, fonts, palette, scale } = input;
  if (isSalutation(copy.eyebrow ?? '') && isDisplayHeadline(copy.headline) && !copy.quote) {
    return (
      createSalutationItem(input, headlineSize, column.width)?.createBlock(column, scale) ?? null
    );
  }
  const isShort = measureCopyWidth(copy.eyebrow ?? '') <= MAX_SPACED_EYEBROW_WIDTH;
  if (isShort && column.width >= MIN_SPACED_EYEBROW_COLUMN) {
    return createEyebrowItem(input)?.createBlock(column, scale) ?? null;
  }
  const style = { id: 'eyebrow', role: 'eyebrow', fontId: fonts.strong } as const;
  const fontSize = scaleSmallText(input, 34);
  return createParagraph(copy.eyebrow, { ...style, fontSize, color: palette.eyebrow }, column);
}

/** The eyebrow and the headline, then any name, quote and subheadline. */
export function createHeading(input: FlowInput, column: Column, fontSize: number): Block {
  const { copy, fonts, palette, scale } = input;
  const { personName = '', quote = '', subheadline = '' } = copy;
  const blocks = [
    createEyebrow(input, column, fontSize),
    createHeadline(input, column, fontSize),
    createParagraph(
      personName,
      {
        id: 'person-name',
        role: 'personName',
        fontId: fonts.highlight,
        fontSize: shrinkForLength(personName, fontSize * scale * 0.85, 7),
        color: palette.eyebrow,
      },
      column,
    ),
    createParagraph(
      quote,
      {
        id: 'quote',
        role: 'body',
        fontId: fonts.headline,
        fontSize: shrinkForLength(quote, fontSize * scale * 0.7, 20),
        color: palette.headline,
      },
      column,
    ),
    createParagraph(
      subheadline,
      {
        id: 'subheadline',
        role: 'subheadline',
        fontId: fonts.label,
        fontSize: shrinkForLength(subheadline, scaleSmallText(input, 60), 14),
        color: palette.body,
      },
      column,
    ),
  ];
  return stackBlocks(blocks, scaleGap(input, 26));
}
