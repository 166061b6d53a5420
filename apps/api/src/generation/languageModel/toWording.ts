import { listCopyFields, type Copy, type CopyField } from '../../catalog/content/schemas';
import type { Wording } from '../posterBrief';
import { containsFact, listNumbers } from './factMatching';
import type { ModelWording } from './modelBrief';

/** The fields that may hold mere decoration. Any other field is present only for a fact. */
const PROSE_FIELDS = ['eyebrow', 'subheadline', 'body', 'callToAction'] as const;

function toCopy({ headline, offers: [offer], items, ...fields }: ModelWording): Copy {
  const prices = items.map(({ price }) => price);
  return {
    headline,
    eyebrow: fields.eyebrow ?? undefined,
    subheadline: fields.subheadline ?? undefined,
    body: fields.body ?? undefined,
    offer: offer && { role: offer.role, text: offer.text },
    offerPrefix: offer?.prefix ?? undefined,
    offerSuffix: offer?.suffix ?? undefined,
    items: items.map(({ name }) => name),
    itemPrices: prices.every((price) => price !== null) ? prices : [],
    callToAction: fields.callToAction ?? undefined,
    date: fields.date ?? undefined,
    venue: fields.venue ?? undefined,
    personName: fields.personName ?? undefined,
    quote: fields.quote ?? undefined,
  };
}

function listDecorativeFields(copy: Copy, facts: string[]): CopyField[] {
  return PROSE_FIELDS.filter((field) => {
    const text = copy[field] ?? '';
    return listNumbers(text).length === 0 && !facts.some((fact) => containsFact(text, fact));
  });
}

export function toWording(modelWording: ModelWording, facts: string[]): Wording {
  const copy = toCopy(modelWording);
  const decorativeFields = listDecorativeFields(copy, facts);
  return {
    copy,
    factFields: listCopyFields(copy).filter((field) => !decorativeFields.includes(field)),
    extraOffers: modelWording.offers.slice(1).map(({ role, prefix, text, suffix }) => ({
      role,
      text: [prefix, text, suffix].filter((part) => part !== null).join(' '),
    })),
    notes: modelWording.notes,
  };
}
