import type { Interpretation } from '../interpretation/interpretPrompt';
import { isWish } from '../interpretation/topics';
import { breakHeadline } from './breakHeadline';
import type { Heading } from './headings';

/** In characters. */
const MAX_QUOTED_HEADLINE_LENGTH = 36;
const MIN_QUOTATION_LENGTH = 20;

/** A short remark without a number, such as "hard work", only names the theme of a quotation. */
function applyQuotation(
  heading: Heading,
  quotes: string[],
  remarks: string[],
): { heading: Heading; lines: string[] } {
  if (quotes.length > 0) {
    return { heading: { ...heading, quote: quotes.join(' ') }, lines: remarks };
  }
  const sentence = remarks.join(', ');
  return sentence.length >= MIN_QUOTATION_LENGTH
    ? { heading: { ...heading, quote: sentence }, lines: [] }
    : { heading, lines: remarks.filter((remark) => /\d/.test(remark)) };
}

/** Puts the owner's quoted text in the quotation or the headline. Returns the other lines. */
export function applyQuotes(
  heading: Heading,
  { topic, quotes }: Interpretation,
  remarks: string[],
): { heading: Heading; lines: string[] } {
  if (topic === 'quote') {
    return applyQuotation(heading, quotes, remarks);
  }
  const [first, ...others] = quotes;
  // A shop's name alone would not say that it is opening.
  const eyebrow = topic === 'opening' ? heading.headline.replace('\n', ' ') : heading.eyebrow;
  return first !== undefined && first.length <= MAX_QUOTED_HEADLINE_LENGTH && !isWish(topic)
    ? {
        heading: { ...heading, eyebrow, headline: breakHeadline(first), placeholders: [] },
        lines: [...others, ...remarks],
      }
    : { heading, lines: [...quotes, ...remarks] };
}
