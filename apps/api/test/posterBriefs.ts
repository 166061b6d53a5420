import { ASPECTS, type DesignDocument, type LanguageCode, type TextRole } from '@toran/design';
import fc from 'fast-check';
import { CONTENT_TYPES, listCopyFields, type Copy } from '../src/catalog/content/schemas';
import type { CompositionTask } from '../src/generation/composition/compositionTask';
import { POSTER_STYLES, type PosterBrief, type Wording } from '../src/generation/posterBrief';
import type { GenerationInput } from '../src/generation/posterGenerator';

const MAX_PROMPT_LENGTH = 500;

/** Every field of `copy` is a fact. */
export function buildWording(fields: Partial<Copy> = {}, rest: Partial<Wording> = {}): Wording {
  const copy = { headline: 'Big\nSale', items: [], itemPrices: [], ...fields };
  return { copy, factFields: listCopyFields(copy), extraOffers: [], notes: [], ...rest };
}

export function buildTask(
  brief: Partial<PosterBrief> = {},
  input: Partial<GenerationInput> = {},
): CompositionTask {
  return {
    input: {
      prompt: '',
      categoryId: 'clothing',
      language: 'en',
      style: 'festive',
      aspect: '1:1',
      brandColor: null,
      seed: 'seed',
      excludedCombinationKeys: [],
      ...input,
    },
    brief: {
      contentType: 'offer',
      occasionId: null,
      heroIds: [],
      wordings: [buildWording({ offer: { role: 'discount', text: '30%' } })],
      designHints: { colors: [], style: null },
      ...brief,
    },
  };
}

function normalizeText(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Returns the texts of `wording` that `document` lacks. A figure counts only in its own role. */
export function listMissingFacts(document: DesignDocument, wording: Wording): string[] {
  const { offer, itemPrices, ...words } = wording.copy;
  const layers = document.scenes[0].layers
    .filter((layer) => layer.kind === 'text')
    .toSorted((first, second) => first.id.localeCompare(second.id));
  const facts: { text: string; role?: TextRole }[] = [
    ...[...Object.values(words).flat(), ...wording.notes].map((text) => ({ text })),
    ...itemPrices.map((text) => ({ text, role: 'price' as const })),
    ...(offer ? [offer] : []),
    ...wording.extraOffers,
    ...(wording.messageLines ?? []),
  ];
  return facts
    .filter(({ text, role }) => {
      const texts = layers
        .filter((layer) => !role || layer.role === role)
        .map((layer) => layer.text);
      return !normalizeText(texts.join('')).includes(normalizeText(text));
    })
    .map(({ text }) => text);
}

const WORDS: Partial<Record<LanguageCode, string[]>> = {
  en: ['a', 'Tea', 'WWWMMM', 'renovation', 'Venkatanarasimharajuvaripeta', '🎉', '+91 90000 00014'],
  hi: ['की', 'छूट', 'शुभकामनाएँ', 'अंतर्राष्ट्रीय', 'EMI', '10:30'],
  ml: ['ഈ', 'ഓണം', 'പ്രവർത്തിക്കുന്നതായിരിക്കും', 'തിരുവനന്തപുരം', '90000 00014'],
  ta: ['ஒரு', 'சலுகை', 'நல்வாழ்த்துக்கள்', 'கௌரவம்', 'offer'],
  te: ['ఈ', 'శుభాకాంక్షలు', 'స్త్రీలకు', 'ప్రత్యేక', '2027'],
  ur: ['کے', 'خصوصی', 'مبارکباد', 'گلگت', 'پینتیس', 'sale', '90000 00014'],
};
const SINGLE_FIELDS = [
  'headline',
  'eyebrow',
  'subheadline',
  'body',
  'date',
  'venue',
  'personName',
  'quote',
  'callToAction',
] as const;
const PART_KINDS = [...SINGLE_FIELDS, 'item', 'pricedItem', 'offer', 'note'] as const;

type Part = { kind: (typeof PART_KINDS)[number]; text: string; price: string };

/** Adds `parts` until their text, with one separator each, is as long as the longest prompt. */
function assembleWording(parts: Part[]): Wording {
  const { copy, extraOffers, notes } = buildWording();
  let remainingLength = MAX_PROMPT_LENGTH;
  for (const { kind, price, text: wholeText } of parts) {
    const text = [...wholeText].slice(0, Math.max(0, remainingLength)).join('').trim();
    if (!text) {
      break;
    }
    remainingLength -=
      text.length + 1 + (kind === 'pricedItem' || kind === 'offer' ? price.length : 0);
    if (kind === 'item' || kind === 'pricedItem') {
      copy.items.push(text);
      copy.itemPrices.push(kind === 'item' ? '' : price);
    } else if (kind === 'offer' && !copy.offer) {
      Object.assign(copy, { offer: { role: 'price', text: price }, offerSuffix: text });
    } else if (kind === 'offer') {
      extraOffers.push({ role: text.length % 2 ? 'price' : 'discount', text: `${text} ${price}` });
    } else if (kind === 'note') {
      notes.push(text);
    } else {
      copy[kind] = text;
    }
  }
  const itemPrices = copy.itemPrices.some(Boolean) ? copy.itemPrices : [];
  return buildWording({ ...copy, itemPrices }, { extraOffers, notes });
}

function createWordingArbitrary(words: string[]): fc.Arbitrary<Wording> {
  const word = fc.constantFrom(...words);
  const joinWords = (maxLength: number, separator: string): fc.Arbitrary<string> =>
    fc.array(word, { minLength: 1, maxLength, size: 'max' }).map((list) => list.join(separator));
  const text = fc.oneof(
    { arbitrary: joinWords(3, ' '), weight: 12 },
    { arbitrary: joinWords(80, ' '), weight: 1 },
    { arbitrary: joinWords(80, ''), weight: 1 },
  );
  const price = fc.constantFrom('₹5', '₹499', '₹12,50,000');
  const listParts = (
    kind: fc.Arbitrary<Part['kind']>,
    partText: fc.Arbitrary<string>,
  ): fc.Arbitrary<Part[]> =>
    fc.array(fc.record({ kind, text: partText, price }), {
      minLength: 1,
      maxLength: 120,
      size: 'max',
    });
  const anyKind = fc.constantFrom(...PART_KINDS);
  return fc
    .oneof(
      { arbitrary: listParts(anyKind, text), weight: 3 },
      { arbitrary: anyKind.chain((kind) => listParts(fc.constant(kind), word)), weight: 1 },
    )
    .map(assembleWording);
}

/** Up to 500 characters of the owner's words, spread over any fields, in any style and aspect. */
export const extremeTaskArbitrary = fc
  .constantFrom(...(Object.entries(WORDS) as [LanguageCode, string[]][]))
  .chain(([language, words]) =>
    fc.record({
      language: fc.constant(language),
      wording: createWordingArbitrary(words),
      contentType: fc.constantFrom(...CONTENT_TYPES),
      occasionId: fc.constantFrom(null, 'diwali', 'holi', 'eid-al-fitr', 'good-friday'),
      style: fc.constantFrom(...POSTER_STYLES),
      aspect: fc.constantFrom(...ASPECTS, '1:1'),
      colors: fc.subarray(['#FFFFFF', '#000000', '#FFD600', '#1E5BD8'], { maxLength: 2 }),
    }),
  )
  .map(({ wording, contentType, occasionId, colors, ...input }) =>
    buildTask(
      { contentType, occasionId, wordings: [wording], designHints: { colors, style: null } },
      input,
    ),
  );
