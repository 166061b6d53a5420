import type { Interpretation } from '../interpretation/interpretPrompt';
import type { Offer } from '../interpretation/offers';
import { hasFigure, type Message } from './readMessage';

const MAX_UNMARKED_CHANGE_LENGTH = 6;

/** True for "make it 20%", and false for an offer on other goods or for another occasion. */
export function isFigureChange(
  { interpretation, tokens }: Message,
  current: Interpretation,
): boolean {
  const { numbers, schedules, productIds, occasionId } = interpretation;
  const isBareNumber =
    numbers.length === 1 &&
    schedules.length === 0 &&
    current.offers.length > 0 &&
    tokens.length <= MAX_UNMARKED_CHANGE_LENGTH;
  const hasOwnSubject =
    interpretation.conditions.length > 0 ||
    productIds.some((id) => !current.productIds.includes(id)) ||
    (productIds.length === 0 && tokens.length > MAX_UNMARKED_CHANGE_LENGTH) ||
    (occasionId !== null && occasionId !== current.occasionId);
  return (hasFigure(interpretation) || isBareNumber) && !hasOwnSubject;
}

function findLabelledOffer(offers: Offer[], { tokens }: Message): Offer | undefined {
  return offers.find(({ label }) =>
    label.some((word) => tokens.some(({ key }) => key === word.key)),
  );
}

/** Replaces the figure of the same label or role, or else adds the new one. */
export function changeFigure(current: Interpretation, change: Message): Interpretation {
  const { offers, deals, numbers } = change.interpretation;
  if (deals.length > 0) {
    return { ...current, deals, offers: current.offers.filter(({ role }) => role !== 'discount') };
  }
  // "20% instead of 10%" repeats the old figure.
  const isNew = (digits: string): boolean => !current.offers.some((old) => old.digits === digits);
  const offer = offers.find(({ digits }) => isNew(digits)) ?? offers[0];
  const isMarked = offer !== undefined && (offer.isMarked || offer.isPercent);
  const oldOffer =
    findLabelledOffer(current.offers, change) ??
    current.offers.find(({ role }) => !isMarked || role === offer.role);
  if (!oldOffer) {
    const newOffers = offer ? [{ ...offer, label: [] }] : [];
    const keptDeals = offer?.role === 'discount' ? [] : current.deals;
    return { ...current, deals: keptDeals, offers: [...current.offers, ...newOffers] };
  }
  const newOffer = isMarked
    ? { ...offer, label: oldOffer.label, unit: offer.unit ?? oldOffer.unit }
    : { ...oldOffer, digits: numbers[0] ?? oldOffer.digits };
  return { ...current, offers: current.offers.map((old) => (old === oldOffer ? newOffer : old)) };
}
