import type { LayoutInput } from '../../../catalog/composition/layout';
import type { CopyField } from '../../../catalog/content/schemas';
import { FACT_SEPARATOR, omitFields } from '../copyFields';
import type { FlowCopy, FlowInput } from './flowLayout';

export type Density = {
  /** Multiplies the headline's size. Small text shrinks by its square root. */
  scale: number;
  /** Multiplies the smallest acceptable hero. At 0, the hero appears only if room remains. */
  heroScale: number;
  /** Left out, unless they carry a fact. */
  omittedFields?: CopyField[];
  /** `notes` runs the notes into one paragraph; `all` does so with every list. */
  joins?: 'notes' | 'all';
};

const PROSE_FIELDS: CopyField[] = ['body'];
const OPTIONAL_FIELDS: CopyField[] = [
  ...PROSE_FIELDS,
  'eyebrow',
  'subheadline',
  'items',
  'itemPrices',
  'callToAction',
];

export const DENSITIES: Density[] = [
  { scale: 1.15, heroScale: 1.1 },
  { scale: 1, heroScale: 1 },
  { scale: 0.88, heroScale: 0.95 },
  { scale: 0.77, heroScale: 0.9 },
  { scale: 0.77, heroScale: 0.85, omittedFields: PROSE_FIELDS },
  { scale: 0.67, heroScale: 0.8, omittedFields: PROSE_FIELDS },
  { scale: 0.58, heroScale: 0.72, omittedFields: PROSE_FIELDS },
  { scale: 0.58, heroScale: 0.62, omittedFields: OPTIONAL_FIELDS },
  { scale: 0.5, heroScale: 0.5, omittedFields: OPTIONAL_FIELDS },
  { scale: 0.43, heroScale: 0.4, omittedFields: OPTIONAL_FIELDS },
  { scale: 0.5, heroScale: 0, omittedFields: OPTIONAL_FIELDS },
  { scale: 0.38, heroScale: 0, omittedFields: OPTIONAL_FIELDS },
  { scale: 0.38, heroScale: 0, omittedFields: OPTIONAL_FIELDS, joins: 'notes' },
  { scale: 0.5, heroScale: 0, omittedFields: OPTIONAL_FIELDS, joins: 'all' },
  { scale: 0.36, heroScale: 0, omittedFields: OPTIONAL_FIELDS, joins: 'all' },
  { scale: 0.15, heroScale: 0, omittedFields: OPTIONAL_FIELDS, joins: 'all' },
];

function joinLines(lines: (string | undefined)[]): string[] {
  const text = lines.filter(Boolean).join(FACT_SEPARATOR);
  return text ? [text] : [];
}

function joinNotes(copy: FlowCopy): FlowCopy {
  const { messageLines = [], notes } = copy;
  // A message of more lines than a scene has layers must also become one paragraph.
  const role = messageLines.find((line) => line.role !== 'body')?.role ?? 'body';
  const paragraphs = joinLines(messageLines.map(({ text }) => text));
  return {
    ...copy,
    messageLines: paragraphs.map((text) => ({ role, text })),
    notes: joinLines(notes),
  };
}

/** Prices and discounts stay in paragraphs of their own role. */
function joinAll(copy: FlowCopy): FlowCopy {
  const { items, itemPrices, offer, offerPrefix, offerSuffix, date, venue, notes } = copy;
  const hasPrices = itemPrices.length > 0;
  const rows = items.map((item, index) => [item, itemPrices[index]].filter(Boolean).join(' '));
  const offerText = [offerPrefix, offer?.text, offerSuffix].filter(Boolean).join(' ');
  const offers = [
    ...(offer ? [{ ...offer, text: offerText }] : []),
    ...copy.extraOffers,
    ...(hasPrices ? rows.map((text) => ({ role: 'price', text })) : []),
  ];
  return {
    ...omitFields(joinNotes(copy), ['offer', 'items', 'itemPrices', 'date', 'venue']),
    extraOffers: (['discount', 'price'] as const).flatMap((role) => {
      const texts = offers.filter((other) => other.role === role).map(({ text }) => text);
      return joinLines(texts).map((text) => ({ role, text }));
    }),
    notes: joinLines([...(hasPrices ? [] : rows), date, venue, ...notes]),
  };
}

const JOINERS = { notes: joinNotes, all: joinAll };

export function applyDensity(
  input: LayoutInput<FlowCopy>,
  { scale, heroScale, omittedFields = [], joins }: Density,
): FlowInput {
  const { copy, artwork } = input;
  const shownCopy = omitFields(
    copy,
    omittedFields.filter((field) => !copy.factFields.includes(field)),
  );
  return {
    ...input,
    // Text that leaves no room for a hero also takes the room of the header.
    artwork: heroScale > 0 ? artwork : { ...artwork, header: undefined },
    copy: joins ? JOINERS[joins](shownCopy) : shownCopy,
    scale,
    heroScale,
  };
}
