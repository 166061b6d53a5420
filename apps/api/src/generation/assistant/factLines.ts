import type { Interpretation } from '../interpretation/interpretPrompt';
import { capitalize } from '../writing/letterCase';
import { fillPattern, type Locale } from '../writing/locale';
import { writeFacts } from '../writing/writeFacts';
import { hasFigure } from './readMessage';

/** The owner's figures and dates as one line, in three lengths. */
export type FactLines = { short: string; standard: string; long: string };

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** English puts the goods after the discount, and Indian languages before it. */
function writeDiscount({ language }: Locale, figure: string, scope: string | undefined): string {
  if (language !== 'en' || !scope) {
    return joinParts([scope, figure], ' ');
  }
  return `${figure} on ${scope.replace(/^(on|for) /i, '').replace(/^All /, 'all ')}`;
}

/** Each line is empty if the owner has stated no figure and no date. */
export function writeFactLines(locale: Locale, interpretation: Interpretation): FactLines {
  const facts = writeFacts(locale, interpretation);
  const { offer, subject, subjectLine, date, venue, items, itemPrices = [] } = facts;
  const figure = joinParts([facts.offerPrefix, offer?.text, facts.offerSuffix], ' ');
  const otherFigures = [
    ...itemPrices.map((price, index) => joinParts([items?.[index], price], ' ')),
    ...facts.extraOffers.map(({ text }) => text),
  ];
  const goods = facts.hasLongerLine ? subjectLine : (subject ?? subjectLine);
  const isDiscount = offer?.role === 'discount' && interpretation.deals.length === 0;
  const scope =
    isDiscount && subject && !facts.hasLongerLine
      ? fillPattern(locale, 'onProduct', { product: subject })
      : goods;
  const offerText = isDiscount
    ? writeDiscount(locale, figure, scope)
    : joinParts([goods, figure], ': ');
  const mainOffer = hasFigure(interpretation) ? offerText : '';
  const reopening = interpretation.reopening ? facts.remarks.at(-1) : undefined;
  const details = [date && capitalize(date), venue, reopening];
  return {
    short: joinParts([figure, ...otherFigures], ', '),
    standard: joinParts([mainOffer, ...otherFigures, ...details], ' · '),
    long: joinParts(
      [facts.occasion, mainOffer, ...otherFigures, ...details, ...facts.contacts],
      ' · ',
    ),
  };
}
