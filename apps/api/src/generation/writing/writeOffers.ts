import type { Copy } from '../../catalog/content/schemas';
import type { Deal } from '../interpretation/deals';
import type { Figure } from '../interpretation/figures';
import type { Interpretation } from '../interpretation/interpretPrompt';
import type { Offer } from '../interpretation/offers';
import {
  findTag,
  hasClass,
  hasLeadingClass,
  isContent,
  type Phrase,
} from '../interpretation/tokens';
import { isLatin } from '../interpretation/wordIndex';
import type { Wording } from '../posterBrief';
import { groupDigits } from './groupDigits';
import { capitalize, toTitleCase } from './letterCase';
import { fillPattern, getName, type Locale } from './locale';
import type { PatternId } from './phrasingSchema';
import { writePhrase } from './writePhrase';

export type OfferCopy = Pick<
  Copy,
  'offer' | 'offerPrefix' | 'offerSuffix' | 'items' | 'itemPrices'
> &
  Pick<Wording, 'extraOffers'>;

/** An offer in three parts, of which the figure is drawn large. */
type OfferText = { role: Figure['role']; prefix: string; figure: string; suffix: string };

/** In characters. A longer deal is no figure, but a line. */
const MAX_DEAL_FIGURE_LENGTH = 40;

const PATTERNS_BY_QUALIFIER: Partial<Record<Figure['qualifier'], PatternId>> = {
  upTo: 'discountUpTo',
  flat: 'discountFlat',
  starting: 'priceStarting',
  only: 'priceOnly',
};

function writeFigure(locale: Locale, { digits, isPercent, multiplierId }: Figure): string {
  const name = multiplierId ? ` ${getName(locale, 'units', multiplierId)}` : '';
  const multiplier = multiplierId === 'thousand' && locale.language === 'en' ? 'K' : name;
  return isPercent ? `${digits}%` : `₹${groupDigits(digits)}${multiplier}`;
}

function writeUnit(locale: Locale, { unit, unitCount = '' }: Figure): string {
  const unitId = findTag(unit, 'unit')?.id;
  const name =
    unitId === undefined ? (unit?.text.toLowerCase() ?? '') : getName(locale, 'units', unitId);
  return joinWords(unitCount, name);
}

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

function selectPattern(
  { role, qualifier, unit, label }: Offer,
  isSalary: boolean,
): PatternId | undefined {
  if (role === 'discount') {
    return PATTERNS_BY_QUALIFIER[qualifier] ?? 'discount';
  }
  if (isSalary) {
    return label.length === 0 ? 'salary' : undefined;
  }
  return unit !== undefined && qualifier !== 'starting'
    ? 'pricePerUnit'
    : PATTERNS_BY_QUALIFIER[qualifier];
}

/** True for "on shirts" and "above ₹999". */
function followsFigure([firstWord]: Phrase, isTypedFirst = false): boolean {
  return (
    hasClass(firstWord, 'preposition') || (hasLeadingClass(firstWord, 'condition') && !isTypedFirst)
  );
}

function writeOffer(locale: Locale, offer: Offer, isSalary: boolean): OfferText {
  const patternId = selectPattern(offer, isSalary);
  const unit = writeUnit(locale, offer);
  const pattern = patternId ? fillPattern(locale, patternId, { unit }) : '';
  const [before = '', after = ''] = pattern.split('{figure}').map((text) => text.trim());
  const suffix = unit && patternId !== 'pricePerUnit' ? joinWords(`/ ${unit}`, after) : after;
  const label = writePhrase(locale, offer.label);
  const isLabelAfter = followsFigure(offer.label, offer.isLabelFirst);
  return {
    role: offer.role,
    prefix: capitalize(
      isLabelAfter ? before : joinWords(label, label ? before.toLowerCase() : before),
    ),
    figure: writeFigure(locale, offer),
    suffix: joinWords(suffix, writePhrase(locale, offer.tail ?? []), isLabelAfter ? label : ''),
  };
}

function writeDeal(locale: Locale, { bought, free, words, scope = [] }: Deal): OfferText {
  const label = writePhrase(locale, scope);
  const ownWords = writePhrase(locale, words);
  const isTypedInLanguage = words.some(({ tags }) =>
    tags.some(({ id, language }) => id === 'buy' && language === locale.language),
  );
  // Words that stay in Latin letters read better in the pattern.
  const figure =
    isTypedInLanguage && !isLatin(ownWords)
      ? ownWords
      : fillPattern(locale, 'buyGet', {
          bought: writePhrase(locale, bought),
          free: writePhrase(locale, free),
        });
  return followsFigure(scope)
    ? { role: 'discount', prefix: '', figure, suffix: label }
    : { role: 'discount', prefix: capitalize(label), figure, suffix: '' };
}

/** The "10 g" of a rate goes with the name, since a price column is narrow. */
function writeItemName(locale: Locale, offer: Offer): string {
  const words = offer.label.slice(offer.label[0]?.key === 'on' ? 1 : 0);
  const name = toTitleCase(writePhrase(locale, words));
  const detail = joinWords(
    offer.unitCount ? writeUnit(locale, offer) : '',
    writePhrase(locale, offer.tail ?? []),
  );
  return detail ? `${name} (${detail})` : name;
}

function writeItemPrice(locale: Locale, offer: Offer): string {
  const unit = offer.unit && !offer.unitCount ? `/${writeUnit(locale, offer)}` : '';
  return `${writeFigure(locale, offer)}${offer.qualifier === 'starting' ? '+' : ''}${unit}`;
}

/** True if a label would run into its offer: "Spend ₹2,000: ₹250 off", "Shirts: Buy 1 Get 1". */
function needsColon(prefix: string, figure: string): boolean {
  return prefix !== '' && (/\d$/.test(prefix) || /^\p{L}/u.test(figure));
}

/** Puts labelled prices in a list, the strongest other offer in the figure, and the rest in lines. */
export function writeOffers(
  locale: Locale,
  { offers, deals, conditions, topic }: Interpretation,
): OfferCopy {
  const labelledPrices = offers.filter(
    ({ role, label }) => role === 'price' && label.some(isContent),
  );
  const listedOffers = labelledPrices.length > 1 ? labelledPrices : [];
  const offerTexts = offers
    .filter((offer) => !listedOffers.includes(offer))
    .map((offer) => writeOffer(locale, offer, topic === 'hiring'));
  const dealTexts = deals.map((deal) => writeDeal(locale, deal));
  const texts = [
    ...offerTexts.filter(({ role }) => role === 'discount'),
    ...dealTexts,
    ...offerTexts.filter(({ role }) => role === 'price'),
  ];
  const main = texts.find(({ figure }) => figure.length <= MAX_DEAL_FIGURE_LENGTH);
  return {
    offer: main && { role: main.role, text: main.figure },
    offerPrefix: main?.prefix || undefined,
    offerSuffix: main?.suffix || undefined,
    items: listedOffers.map((offer) => writeItemName(locale, offer)),
    itemPrices: listedOffers.map((offer) => writeItemPrice(locale, offer)),
    extraOffers: [
      ...texts
        .filter((text) => text !== main)
        .map(({ role, prefix, figure, suffix }) => ({
          role,
          text: joinWords(needsColon(prefix, figure) ? `${prefix}:` : prefix, figure, suffix),
        })),
      ...conditions.map(({ figure, words }) => ({
        role: figure.role,
        text: capitalize(writePhrase(locale, words)),
      })),
    ],
  };
}
