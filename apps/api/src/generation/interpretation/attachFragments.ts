import type { Assignment } from './assignRemainders';
import type { Contact } from './contacts';
import { findLabel, findPredicate, findTail, locatePhrase } from './fragments';
import type { Offer } from './offers';
import { countWords, trimPhrase } from './remainders';
import type { Schedule } from './schedules';
import { hasClass, isContent, type Phrase, type Span, type Token } from './tokens';
import type { PosterTopic } from './topics';

export type Parts = Assignment & { schedules: Schedule[]; contacts: Contact[] };

const MAX_PURPOSE_WORD_COUNT = 5;

/** True for "booking", "for emergency tickets" and "site visit ke liye" before a phone number. */
function isContactPurpose(tokens: Token[], remark: Phrase, contact: Span): boolean {
  const span = locatePhrase(tokens, remark);
  if (span?.end !== contact.start) {
    return false;
  }
  const previous = tokens[span.start - 1];
  const isPurpose =
    (countWords(remark) === 1 && !hasClass(previous, 'currency')) ||
    hasClass(remark[0], 'call', 'whatsapp') ||
    (remark[0]?.key === 'for' && previous?.kind === 'break') ||
    hasClass(remark.at(-1), 'purpose') ||
    tokens[contact.start - 1]?.key === 'to';
  return (
    isPurpose &&
    countWords(remark) <= MAX_PURPOSE_WORD_COUNT &&
    !remark.some((word) => hasClass(word, 'restriction'))
  );
}

/**
 * Taking a figure, a date, a contact or a cue out of a clause can leave words that mean nothing
 * alone. This joins each such remark to the neighbour that it was typed with, in the typed order.
 */
export function attachFragments(
  tokens: Token[],
  parts: Parts,
  topic: PosterTopic,
): Parts & { subjectPredicate: Phrase } {
  let { remarks } = parts;

  function takeWords(words: Phrase = []): Phrase {
    remarks = remarks
      .map((remark) => {
        const rest = remark.filter((word) => !words.includes(word));
        return rest.length < remark.length ? trimPhrase(rest) : remark;
      })
      .filter((remark) => remark.some(isContent));
    return words;
  }

  /** Includes the connectors between the label and `span`: the "at" of "party at 6 pm". */
  function takeLabel(span: Span): Phrase {
    const [first] = takeWords(findLabel(tokens, remarks, span));
    return first ? tokens.slice(tokens.indexOf(first), span.start) : [];
  }

  function labelOffer(offer: Offer): Offer {
    const isFee = offer.label.length > 0 && offer.label[0] === tokens[offer.start - 1];
    if (topic === 'hiring' || (offer.label.length > 0 && !isFee)) {
      return offer;
    }
    const span = { start: offer.start - offer.label.length, end: offer.end };
    const qualifier = findLabel(tokens, remarks, span) ?? [];
    // "Monthly" and "3 mahine ki" qualify a fee, and "weekend batches" do not.
    if (isFee && qualifier.length > 1 && qualifier.at(-1) === tokens[span.start - 1]) {
      return offer;
    }
    const words = takeLabel(span);
    const label = isFee ? [...words, ...offer.label] : trimPhrase(words, false);
    return words.length > 0 ? { ...offer, label, isLabelFirst: true } : offer;
  }

  function labelContact(contact: Contact): Contact {
    const purpose = remarks.find((remark) => isContactPurpose(tokens, remark, contact));
    return contact.label.length > 0 ? contact : { ...contact, label: takeWords(purpose) };
  }

  const takeTail = (span: Span): Phrase => takeWords(findTail(tokens, remarks, span));
  // An ending such as the "ta" of "12ta" is no label of what follows it.
  const takeEnding = (span: Span): Phrase =>
    tokens[span.end]?.hasSpaceBefore === false || hasClass(tokens[span.end], 'per')
      ? takeTail(span)
      : [];

  const addTail = <TPart extends Span & { tail: Phrase }>(part: TPart): TPart =>
    part.tail.length > 0 ? part : { ...part, tail: takeTail(part) };

  const endedSchedules = parts.schedules.map((schedule) => ({
    ...schedule,
    tail: takeEnding(schedule),
  }));
  const labelledOffers = parts.offers.map((offer) => ({
    ...labelOffer(offer),
    tail: takeEnding(offer),
  }));
  const labelledSchedules = endedSchedules.map((schedule) => ({
    ...schedule,
    label: takeLabel(schedule),
  }));
  const contacts = parts.contacts.map(labelContact);
  const offers = labelledOffers.map(addTail);
  const schedules = labelledSchedules.map(addTail);
  return {
    ...parts,
    offers,
    schedules,
    contacts,
    subjectPredicate: findPredicate(tokens, parts.subject, topic),
    remarks: remarks.map((remark) => [...remark, ...findPredicate(tokens, remark, topic)]),
  };
}
