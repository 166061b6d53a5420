import type { Interpretation } from '../interpretation/interpretPrompt';
import { capitalize } from '../writing/letterCase';
import { fillPattern, type Locale } from '../writing/locale';
import { writeFacts } from '../writing/writeFacts';
import { hasFigure, isFreeOffer } from './readMessage';

/** The owner's figures and dates as one line, in three lengths. */
export type FactLines = { short: string; standard: string; long: string };

/** An English remark that continues the offer: "with every dosa". */
const QUALIFIER_PATTERN = /^(With|On|For) /;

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
  const hasOffer = hasFigure(interpretation) || isFreeOffer(interpretation);
  const qualifier = hasOffer
    ? facts.remarks.find((remark) => QUALIFIER_PATTERN.test(remark))
    : undefined;
  const mainOffer = hasOffer
    ? joinParts(
        [offerText, qualifier?.replace(QUALIFIER_PATTERN, (word) => word.toLowerCase())],
        ' ',
      )
    : '';
  const details = [
    date && capitalize(date),
    venue,
    facts.remarks
      .filter((remark) => remark !== qualifier)
      .join(' · ')
      .replace(' · To ', ' to '),
  ];
  return {
    short: joinParts([figure, ...otherFigures], ', '),
    standard: joinParts([mainOffer, ...otherFigures, ...details], ' · '),
    long: joinParts(
      [facts.occasion, mainOffer, ...otherFigures, ...details, ...facts.contacts],
      ' · ',
    ),
  };
}
