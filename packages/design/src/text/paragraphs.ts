import { FONT_METRICS } from './fontMetrics.generated';
import { EMOJI_FONT_ID, type FontId, type RunFontId } from './fonts';
import { detectDirection, segmentWord, type TextDirection, type TextSegment } from './segments';

/** Returns the advance width of `text` in `fontId`, in em. Each renderer supplies its own. */
export type MeasureText = (text: string, fontId: RunFontId) => number;

export type MeasuredSegment = TextSegment & { width: number };

/** Widths are in em. `spaceWidth` is the width of a space after the word. */
type MeasuredWord = { segments: MeasuredSegment[]; width: number; spaceWidth: number };

export type MeasuredParagraph = { direction: TextDirection; words: MeasuredWord[] };

type ParagraphStyle = { fontId: FontId; letterSpacing: number };

/** Pasted text often carries direction marks, soft hyphens and zero-width spaces. */
const FORMATTING_PATTERN = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/u;
/** White space other than the no-break space, and control characters. */
const WORD_SEPARATOR_PATTERN = /(?:[^\S\u00a0]|\p{Cc})+/u;
const PHONE_NUMBER_PATTERN = /\+\p{Nd}{1,3}(?: \p{Nd}{2,}){1,3}|\p{Nd}{3,5}(?: \p{Nd}{3,5}){1,2}/gu;

/** Makes each phone number one word, so that a line break cannot separate its digit groups. */
function joinPhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, (phoneNumber) => phoneNumber.replace(/ /g, '\u00a0'));
}

function measureWord(
  segments: TextSegment[],
  style: ParagraphStyle,
  measureText: MeasureText,
): MeasuredWord {
  const measuredSegments = segments.map((segment) => ({
    ...segment,
    width:
      measureText(segment.text, segment.fontId) + style.letterSpacing * [...segment.text].length,
  }));
  const lastFontId = segments.at(-1)?.fontId ?? style.fontId;
  const spaceFontId = lastFontId === EMOJI_FONT_ID ? style.fontId : lastFontId;
  return {
    segments: measuredSegments,
    width: measuredSegments.reduce((sum, segment) => sum + segment.width, 0),
    spaceWidth: FONT_METRICS[spaceFontId].spaceWidth + style.letterSpacing,
  };
}

export function measureParagraphs(
  text: string,
  style: ParagraphStyle,
  measureText: MeasureText,
): MeasuredParagraph[] {
  const paragraphs = text.replace(FORMATTING_PATTERN, '').trim().split(LINE_BREAK_PATTERN);
  return paragraphs.map((paragraph) => {
    const direction = detectDirection(paragraph);
    const words = joinPhoneNumbers(paragraph)
      .split(WORD_SEPARATOR_PATTERN)
      .filter((word) => word !== '')
      .map((word) => measureWord(segmentWord(word, style.fontId, direction), style, measureText));
    return { direction, words };
  });
}

export function getLineWidth(words: MeasuredWord[]): number {
  const width = words.reduce((sum, word) => sum + word.width + word.spaceWidth, 0);
  return width - (words.at(-1)?.spaceWidth ?? 0);
}

/** Breaks `paragraph` at spaces into lines of at most `maxWidth` em. */
export function wrapParagraph(paragraph: MeasuredParagraph, maxWidth: number): MeasuredParagraph[] {
  let words: MeasuredWord[] = [];
  let usedWidth = 0;
  const lines = [{ direction: paragraph.direction, words }];
  for (const word of paragraph.words) {
    if (words.length > 0 && usedWidth + word.width > maxWidth) {
      words = [];
      usedWidth = 0;
      lines.push({ direction: paragraph.direction, words });
    }
    words.push(word);
    usedWidth += word.width + word.spaceWidth;
  }
  return lines;
}
