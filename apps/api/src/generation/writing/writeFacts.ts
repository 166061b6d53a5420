import type { Contact } from '../interpretation/contacts';
import type { Interpretation } from '../interpretation/interpretPrompt';
import type { OwnerLine } from '../interpretation/ownerLines';
import { hasClass, hasTag, isContent, type Phrase, type Token } from '../interpretation/tokens';
import type { MessageLine } from '../posterBrief';
import { capitalize, toTitleCase } from './letterCase';
import { fillPattern, fillPlaceholders, getOccasionName, type Locale } from './locale';
import { writeOffers, type OfferCopy } from './writeOffers';
import { writePhrase, writePhrases } from './writePhrase';
import { writeSchedule } from './writeSchedule';
import { writeSubject, type SubjectCopy } from './writeSubject';

/** What the prompt says, in the poster's language, before it is assigned to fields. */
export type FactCopy = OfferCopy &
  SubjectCopy & {
    occasion?: string;
    saleTitle?: string;
    date?: string;
    venue?: string;
    personName?: string;
    /** The years of an anniversary, for a headline without them. */
    yearCountLine?: string;
    remarks: string[];
    /** The `remarks` that limit an offer, and so must not lead the poster. */
    restrictions: string[];
    contacts: string[];
    messageLines: MessageLine[];
  };

function writeContact(locale: Locale, { kind, text, label }: Contact): string {
  const purpose = capitalize(writePhrase(locale, label));
  const isBare = kind === 'link' || (kind === 'phone' && purpose !== '');
  const contact = isBare
    ? text
    : fillPattern(locale, kind === 'phone' ? 'call' : 'whatsapp', { phone: text });
  return purpose ? `${purpose}: ${contact}` : contact;
}

function isEverything(phrase: Phrase): boolean {
  return !phrase.some(isContent) && phrase.some((word) => hasClass(word, 'all'));
}

function writeName(name: string): string {
  return toTitleCase(name === name.toUpperCase() ? name.toLowerCase() : name);
}

function writeYearCount({ phrasing }: Locale, count: string, isBusiness: boolean): string {
  const { headlines } = phrasing.topics[isBusiness ? 'milestone' : 'anniversary'];
  const pattern = headlines.find((headline) => headline.includes('{count}')) ?? '{count}';
  return fillPlaceholders(pattern, { count }).replace('\n', ' ');
}

function writeMessage(locale: Locale, message: OwnerLine[]): MessageLine[] {
  const texts = writePhrases(
    locale,
    message.map(({ words }) => words),
  );
  return message.map(({ role, continuesSentence }, index) => {
    const text = texts[index] ?? '';
    return { role, text: continuesSentence ? text : capitalize(text) };
  });
}

function listRestrictions({ contentType, offers, conditions, remarks }: Interpretation): Phrase[] {
  const hasOffer = contentType === 'offer' && offers.length + conditions.length > 0;
  const isRestriction = (word: Token): boolean =>
    hasClass(word, 'restriction') || word.key === 'not';
  return hasOffer ? remarks.filter((remark) => remark.some(isRestriction)) : [];
}

export function writeFacts(locale: Locale, interpretation: Interpretation): FactCopy {
  const {
    topic,
    occasionId,
    schedules,
    reopening,
    venue,
    items,
    remarks,
    contacts,
    personName,
    yearCount,
    message,
  } = interpretation;
  const offerCopy = writeOffers(locale, interpretation);
  const itemTexts = items.map((item) => toTitleCase(writePhrase(locale, item)));
  const hasPriceList = offerCopy.items.length > 0;
  const occasion = occasionId === null ? undefined : getOccasionName(locale, occasionId);
  const lines = [
    topic === 'closed' && occasion && !remarks.flat().some((word) => hasTag(word, 'occasion'))
      ? fillPattern(locale, 'reason', { occasion })
      : '',
    hasPriceList ? itemTexts.join(', ') : '',
    ...remarks.map((remark) =>
      isEverything(remark) && interpretation.isSale
        ? locale.phrasing.patterns.onEverything
        : writePhrase(locale, remark),
    ),
    reopening ? fillPattern(locale, 'reopening', { when: writeSchedule(locale, reopening) }) : '',
  ];
  return {
    ...offerCopy,
    ...writeSubject(locale, interpretation),
    items: hasPriceList ? offerCopy.items : itemTexts,
    occasion,
    saleTitle: toTitleCase(writePhrase(locale, interpretation.saleTitle)) || undefined,
    date: schedules.map((schedule) => writeSchedule(locale, schedule)).join(', ') || undefined,
    venue: toTitleCase(writePhrase(locale, venue)) || undefined,
    personName: personName === null ? undefined : writeName(personName),
    yearCountLine:
      yearCount === null ? undefined : writeYearCount(locale, yearCount, topic === 'milestone'),
    remarks: [...new Set(lines)].filter((line) => line !== '').map(capitalize),
    messageLines: writeMessage(locale, message),
    restrictions: listRestrictions(interpretation).map((remark) =>
      capitalize(writePhrase(locale, remark)),
    ),
    contacts: contacts.map((contact) => writeContact(locale, contact)),
  };
}
