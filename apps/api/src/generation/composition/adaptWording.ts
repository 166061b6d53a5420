import type { Layout } from '../../catalog/composition/layout';
import {
  listOversizedFields,
  MAX_ITEM_COUNT,
  MAX_PRICED_ITEM_COUNT,
  measureCopyWidth,
} from '../../catalog/content/copyLimits';
import { listCopyFields, type Copy, type CopyField } from '../../catalog/content/schemas';
import type { Wording } from '../posterBrief';
import { containsPhoneNumber, FACT_SEPARATOR, omitFields } from './copyFields';

/** In em. */
const MAX_FIGURE_WIDTH = 7;
const MAX_MOVED_FACT_COUNT = 2;

function showsField({ requiredFields, optionalFields }: Layout, field: CopyField): boolean {
  return requiredFields.includes(field) || optionalFields.includes(field);
}

/** A greeting addresses the person in its subheadline. */
function moveName(wording: Wording, layout: Layout): Wording {
  const { copy, factFields } = wording;
  if (!copy.personName || showsField(layout, 'personName') || factFields.includes('subheadline')) {
    return wording;
  }
  return {
    ...wording,
    copy: { ...copy, personName: undefined, subheadline: copy.personName },
    factFields: [...factFields, 'subheadline'],
  };
}

/** A date, a venue or a note that has no field in `layout` replaces a body that has no fact. */
function moveDetails(wording: Wording, layout: Layout): Wording {
  const { copy, factFields, notes } = wording;
  const movedFields = (['date', 'venue'] as const).filter(
    (field) => factFields.includes(field) && !showsField(layout, field),
  );
  const facts = [...movedFields.flatMap((field) => copy[field] ?? []), ...notes];
  const isMovable = facts.length <= MAX_MOVED_FACT_COUNT && !facts.some(containsPhoneNumber);
  if (facts.length === 0 || !isMovable || factFields.includes('body')) {
    return wording;
  }
  return {
    ...wording,
    copy: { ...omitFields(copy, movedFields), body: facts.join(FACT_SEPARATOR) },
    factFields: [...factFields, 'body'],
    notes: [],
  };
}

function hasFittingLists({ items, itemPrices }: Copy): boolean {
  return itemPrices.length === 0
    ? items.length <= MAX_ITEM_COUNT
    : items.length <= MAX_PRICED_ITEM_COUNT && itemPrices.filter(Boolean).length === items.length;
}

function hasFittingFigures({ offer, itemPrices }: Copy): boolean {
  return [offer?.text ?? '', ...itemPrices].every(
    (figure) => measureCopyWidth(figure) <= MAX_FIGURE_WIDTH,
  );
}

/** Returns the copy with which a catalog layout shows every fact of `wording`, or else null. */
export function adaptWording(wording: Wording, layout: Layout): Copy | null {
  const { copy, factFields, extraOffers, notes } = moveDetails(moveName(wording, layout), layout);
  if (extraOffers.length > 0 || notes.length > 0 || wording.messageLines) {
    return null;
  }
  const oversizedFields: string[] = listOversizedFields(copy);
  const omittedFields = listCopyFields(copy).filter(
    (field) => !showsField(layout, field) || oversizedFields.includes(field),
  );
  const shownCopy = omitFields(copy, omittedFields);
  const shownFields = listCopyFields(shownCopy);
  const isComplete =
    !omittedFields.some((field) => factFields.includes(field)) &&
    layout.requiredFields.every((field) => shownFields.includes(field));
  const isWithinLimits =
    listOversizedFields(shownCopy).length === 0 &&
    shownCopy.headline.split('\n').length <= 2 &&
    hasFittingLists(shownCopy) &&
    hasFittingFigures(shownCopy);
  return isComplete && isWithinLimits ? shownCopy : null;
}
