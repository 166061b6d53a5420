import type { Suggestion } from '../../schemas/assistant';
import type { Interpretation } from '../interpretation/interpretPrompt';
import { capitalize } from '../writing/letterCase';
import { fillPlaceholders, getLocale, getOccasionName, type Locale } from '../writing/locale';
import { listPlaceholders } from '../writing/phrasingSchema';
import { writeWordings } from '../writing/writeWordings';
import type { Idea } from './chatContext';
import { isSellingNeed } from './detectNeed';
import { writeFactLines } from './factLines';
import { getIdeaFacts } from './ideaFacts';
import type { Knowledge } from './knowledge';
import {
  COPYWRITER_SEED,
  listCatalogHeadlines,
  listCopywriterHeadlines,
  listFestivalHeadlines,
  toSingleLine,
} from './listHeadlines';
import type { CategoryProfile, Need, Phrasebook } from './phrasebook';
import { hasFigure } from './readMessage';

export type Business = CategoryProfile & { categoryId: string; brandName: string | null };

export type Line = {
  /** Equal for the same line in another language. */
  id: string;
  kind: Suggestion['kind'];
  text: string;
  /** True for a shorter or longer form of another line, which is no new idea. */
  isVariant: boolean;
};

type LineContext = {
  locale: Locale;
  phrasebook: Phrasebook;
  interpretation: Interpretation;
  /** By placeholder name. */
  values: Partial<Record<string, string>>;
};

const NEEDS_WITHOUT_FACTS: Need[] = ['solemn', 'greeting', 'daily', 'wish', 'reviews'];

function findEntries(section: Partial<Record<string, string[]>>, key: string | null): string[] {
  return section[key ?? ''] ?? [];
}

/** Omits a pattern with a placeholder that has no value. */
function fillPatterns(patterns: string[], values: Partial<Record<string, string>>): string[] {
  return patterns
    .filter((pattern) => listPlaceholders(pattern).every((name) => values[name] !== undefined))
    .map((pattern) => fillPlaceholders(pattern, values));
}

function toLines(kind: Line['kind'], texts: string[], isVariant = false): Line[] {
  const cleanTexts = texts.map((text) => capitalize(toSingleLine(text)));
  return [...new Set(cleanTexts)].filter(Boolean).map((text, index) => {
    return { id: `${kind}${isVariant ? 'Variant' : ''}${index}`, kind, text, isVariant };
  });
}

function listCallsToAction(
  locale: Locale,
  interpretation: Interpretation,
  categoryId: string,
): string[] {
  const { language } = locale;
  const request = {
    prompt: '',
    language,
    categoryId,
    style: 'bold',
    aspect: '4:5',
    brandColor: null,
  } as const;
  return writeWordings(locale, interpretation, request, COPYWRITER_SEED).flatMap(
    ({ copy }) => copy.callToAction ?? [],
  );
}

function listHeadlines(
  { locale, phrasebook, interpretation, values }: LineContext,
  { need, tone }: Idea,
  business: Business,
): string[] {
  const salesHeadlines = fillPatterns(phrasebook.headlines.orders, values);
  const isSpecific = values.product !== undefined || values.day !== undefined;
  const categoryHeadlines = isSpecific
    ? []
    : listCatalogHeadlines(locale, business.headlineMessageIds);
  const needHeadlines = fillPatterns(findEntries(phrasebook.headlines, need), values);
  const toneHeadlines = findEntries(phrasebook.headlines, tone);
  switch (need) {
    case 'festival':
      return [
        ...toneHeadlines,
        ...salesHeadlines.slice(0, isSpecific ? 1 : 0),
        ...listFestivalHeadlines(locale, interpretation),
        ...salesHeadlines,
      ];
    case 'slow':
    case 'orders':
      return [...toneHeadlines, ...categoryHeadlines, ...needHeadlines, ...salesHeadlines];
    default:
      return [
        ...toneHeadlines,
        ...(interpretation.topic === 'goodMorning'
          ? listCatalogHeadlines(locale, ['good-morning'])
          : []),
        ...(needHeadlines.length > 0
          ? needHeadlines
          : listCopywriterHeadlines(locale, interpretation)),
        ...(need === 'offer' ? salesHeadlines : []),
      ];
  }
}

/** The owner's own figures and dates, or else offers without a figure. */
function listOfferLines(
  { locale, phrasebook, interpretation, values }: LineContext,
  { need }: Idea,
  business: Business,
): Line[] {
  if (NEEDS_WITHOUT_FACTS.includes(need)) {
    return [];
  }
  const { short, standard, long } = writeFactLines(locale, interpretation);
  if (need === 'offer' || hasFigure(interpretation) || !isSellingNeed(need)) {
    return [
      ...toLines('offer', [standard]),
      ...toLines('offer', standard ? [short, long] : [], true),
    ];
  }
  const patterns = [
    ...findEntries(phrasebook.offers, need),
    ...(['food', 'shop'].includes(business.kind) ? phrasebook.offers.product : []),
    ...phrasebook.offers[business.kind],
  ];
  return toLines('offer', [need === 'launch' ? standard : '', ...fillPatterns(patterns, values)]);
}

/** Returns every line that suits `idea`, the best of each kind first. */
export function listLines(knowledge: Knowledge, idea: Idea, business: Business): Line[] {
  const { need, language, occasionId } = idea;
  const locale = getLocale(knowledge.lexicon, language);
  const phrasebook = knowledge.phrasebooks[language];
  const { interpretation, product, day } = getIdeaFacts(knowledge, idea, language);
  const occasion = occasionId === null ? undefined : getOccasionName(locale, occasionId);
  const brand = business.brandName ?? undefined;
  const context = {
    locale,
    phrasebook,
    interpretation,
    values: { product, day, occasion, brand },
  };

  const headlines = listHeadlines(context, idea, business);
  const brandedHeadlines = headlines
    .filter((headline) => brand !== undefined && !headline.includes(brand))
    .map((headline) => `${headline} – ${brand}`);
  const leadingHeadline = toSingleLine(headlines[0] ?? '').toLowerCase();
  const callsToAction =
    need === 'delivery'
      ? locale.phrasing.callsToAction.order.slice(0, 1)
      : listCallsToAction(locale, interpretation, business.categoryId);
  return [
    ...toLines('headline', headlines),
    ...toLines('headline', brandedHeadlines, true),
    ...listOfferLines(context, idea, business).filter(
      ({ text }) => !leadingHeadline.includes(text.toLowerCase()),
    ),
    ...toLines('callToAction', [...findEntries(phrasebook.callsToAction, need), ...callsToAction]),
  ];
}
