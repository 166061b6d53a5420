import type { Layer, TextLayer } from '@toran/design';
import type { Wording } from '../posterBrief';

/** Texts by slot. A slot names one text of a wording, such as `body` or `item-2`, in any layout. */
export type SlotTexts = Record<string, string>;

const FIELDS_BY_SLOT = {
  eyebrow: 'eyebrow',
  headline: 'headline',
  subheadline: 'subheadline',
  body: 'body',
  quote: 'quote',
  date: 'date',
  venue: 'venue',
  'offer-prefix': 'offerPrefix',
  'offer-suffix': 'offerSuffix',
  'person-name': 'personName',
  'call-to-action': 'callToAction',
} as const;

/** The main offer has the slot `offer`, and the first extra offer `offer-2`. */
const FIRST_EXTRA_OFFER_NUMBER = 2;
const NUMBERED_SLOT_PATTERN = /^(offer|(item|price|note|offer|message)-\d+)$/;
const HEADLINE_ID_PATTERN = /^(label|headline-(\d+|sticker))$/;

/** Returns null for a layer that shows no text of the wording, such as one that the owner added. */
export function findSlot({ id, kind }: Layer): string | null {
  if (kind !== 'text') {
    return null;
  }
  if (HEADLINE_ID_PATTERN.test(id)) {
    return 'headline';
  }
  if (id === 'callToAction') {
    return 'call-to-action';
  }
  return Object.hasOwn(FIELDS_BY_SLOT, id) || NUMBERED_SLOT_PATTERN.test(id) ? id : null;
}

/** In reading order. Only a headline has more than one layer. */
export function listSlotLayers(layers: Layer[], slot: string): TextLayer[] {
  return layers
    .filter((layer): layer is TextLayer => findSlot(layer) === slot)
    .sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns `wording` with each of its texts replaced by what `mapText` returns for it. */
export function mapSlotTexts(
  wording: Wording,
  mapText: (slot: string, text: string) => string,
): Wording {
  const mapList = (name: string, texts: string[]): string[] =>
    texts.map((text, index) => text && mapText(`${name}-${index + 1}`, text));
  const { offer, items, itemPrices } = wording.copy;
  const copy = {
    ...wording.copy,
    offer: offer && { ...offer, text: mapText('offer', offer.text) },
    items: mapList('item', items),
    itemPrices: mapList('price', itemPrices),
  };
  for (const [slot, field] of Object.entries(FIELDS_BY_SLOT)) {
    copy[field] = mapText(slot, copy[field] ?? '');
  }
  return {
    ...wording,
    copy,
    notes: mapList('note', wording.notes),
    messageLines: wording.messageLines?.map(({ role, text }, index) => ({
      role,
      text: mapText(`message-${index + 1}`, text),
    })),
    extraOffers: wording.extraOffers.map(({ role, text }, index) => ({
      role,
      text: mapText(`offer-${index + FIRST_EXTRA_OFFER_NUMBER}`, text),
    })),
  };
}

export function getSlotTexts(wording: Wording): SlotTexts {
  const texts: SlotTexts = {};
  mapSlotTexts(wording, (slot, text) => {
    texts[slot] = text;
    return text;
  });
  return texts;
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns the ids of the layers that show the second, highlighted part of `headline`. */
export function listHighlightIds(layers: Layer[], headline: string): string[] {
  const [firstPart = ''] = headline.split('\n');
  let remainingWordCount = splitWords(firstPart).length;
  const ids: string[] = [];
  for (const { id, text } of listSlotLayers(layers, 'headline')) {
    if (remainingWordCount <= 0) {
      ids.push(id);
    }
    remainingWordCount -= splitWords(text).length;
  }
  return ids;
}
