import { listCopyFields } from '../../catalog/content/schemas';
import { tokenize } from '../../catalog/search/tokenize';
import { hasBlockedWord } from '../moderation/hasBlockedWord';
import type { Wording } from '../posterBrief';
import { containsFact, containsWords, listNumbers } from './factMatching';

/** What a model's wording is compared with. */
export type Reference = {
  prompt: string;
  /** The owner's own words and numbers, which every wording repeats. */
  facts: string[];
  /** Shows which of the prompt's numbers are prices, and which details the prompt gives. */
  builtInWording: Wording;
};

/** A model must not fill these unless the prompt gives them, and must not omit them if it does. */
const DETAIL_FIELDS = ['date', 'venue', 'personName'] as const;

/** A shorter prompt, such as "Shop closed today", can be a good headline. */
const MIN_PASTED_WORD_COUNT = 5;

function listTexts({ copy, extraOffers, notes, messageLines = [] }: Wording): string[] {
  const { offer, ...words } = copy;
  const lineTexts = [...extraOffers, ...messageLines].map(({ text }) => text);
  return [...Object.values(words), offer?.text, ...lineTexts, ...notes]
    .flat()
    .filter((text) => text !== undefined);
}

function listWordingNumbers(wording: Wording): string[] {
  return listTexts(wording).flatMap(listNumbers);
}

/** Each figure with its role, such as "price 499". */
function listFigures({ copy, extraOffers }: Wording): string[] {
  const itemOffers = copy.itemPrices.map((text) => ({ role: 'price', text }));
  return [copy.offer ?? [], extraOffers, itemOffers]
    .flat()
    .flatMap(({ role, text }) => listNumbers(text).map((number) => `${role} ${number}`));
}

function hasDroppedFact(wording: Wording, { facts, builtInWording }: Reference): boolean {
  const texts = listTexts(wording);
  return (
    facts.some((fact) => !texts.some((text) => containsFact(text, fact))) ||
    DETAIL_FIELDS.some((field) => builtInWording.factFields.includes(field) && !wording.copy[field])
  );
}

function hasInventedNumber(wording: Wording, { prompt, builtInWording }: Reference): boolean {
  const knownNumbers = [...listNumbers(prompt), ...listWordingNumbers(builtInWording)];
  return listWordingNumbers(wording).some((number) => !knownNumbers.includes(number));
}

function hasInventedDetail({ copy }: Wording, { prompt, builtInWording }: Reference): boolean {
  const builtInFields = listCopyFields(builtInWording.copy);
  const details = { ...copy, offer: copy.offer?.text };
  return [...DETAIL_FIELDS, 'offer' as const].some((field) => {
    const text = details[field];
    return text !== undefined && !builtInFields.includes(field) && !containsWords(prompt, text);
  });
}

function hasMisplacedPrice(wording: Wording, { builtInWording }: Reference): boolean {
  const figures = listFigures(wording);
  const { items, itemPrices } = wording.copy;
  const hasOtherItemPrice = builtInWording.copy.itemPrices.some((expectedPrice, builtInIndex) => {
    // A translated name is not found, and then the position decides.
    const name = builtInWording.copy.items[builtInIndex] ?? '';
    const index = items.findIndex((item) => containsWords(item, name) && containsWords(name, item));
    const price = itemPrices[index === -1 ? builtInIndex : index] ?? '';
    return listNumbers(price).join() !== listNumbers(expectedPrice).join();
  });
  return hasOtherItemPrice || listFigures(builtInWording).some((item) => !figures.includes(item));
}

function hasPastedPrompt(wording: Wording, { prompt }: Reference): boolean {
  const { quote, ...copy } = wording.copy;
  return (
    tokenize(prompt).length >= MIN_PASTED_WORD_COUNT &&
    listTexts({ ...wording, copy }).some((text) => containsWords(text, prompt))
  );
}

const FAULT_CHECKS = {
  dropped_fact: hasDroppedFact,
  invented_number: hasInventedNumber,
  invented_detail: hasInventedDetail,
  misplaced_price: hasMisplacedPrice,
  pasted_prompt: hasPastedPrompt,
  blocked_word: (wording: Wording): boolean => listTexts(wording).some(hasBlockedWord),
};

/** Returns the names of the checks that `wording` fails. They quote no text, so they can be logged. */
export function listWordingFaults(wording: Wording, reference: Reference): string[] {
  return Object.entries(FAULT_CHECKS)
    .filter(([, hasFault]) => hasFault(wording, reference))
    .map(([name]) => name);
}

/** The texts of `builtInWording` that carry a fact in the words of `prompt`. */
export function listOwnerWords(prompt: string, builtInWording: Wording): string[] {
  const { copy, factFields, notes, messageLines = [] } = builtInWording;
  return [
    ...factFields.flatMap((field) => (field === 'offer' ? [] : (copy[field] ?? []))),
    ...messageLines.map(({ text }) => text),
    ...notes,
  ]
    .filter((text) => listNumbers(text).length === 0)
    .filter((text) => containsWords(prompt, text));
}
