import type { LanguageCode } from '@toran/design';
import { getCopy, type Content } from '../content/loadContent';
import type { ClosingId, ContentType, Copy, Message } from '../content/schemas';
import { MAX_ROW_COUNT } from './listScene';

export type SceneKind = 'opening' | 'figure' | 'date' | 'list' | 'sentence' | 'closing';

/** What one scene says, and for how long. */
export type ScriptedScene = { kind: SceneKind; copy: Copy; durationSec: number };

const DURATIONS_SEC: Record<SceneKind, number> = {
  opening: 3,
  figure: 3,
  date: 4,
  list: 5,
  sentence: 4,
  closing: 4,
};
/** A wish is longer than the sentence of an offer, and is the point of its video. */
const WISH_DURATION_SEC = 5;
const MAX_DETAIL_SCENE_COUNT = 2;

const CLOSING_IDS: Record<ContentType, ClosingId> = {
  offer: 'offer',
  event: 'event',
  launch: 'service',
  notice: 'notice',
  'daily-update': 'service',
  birthday: 'greeting',
  anniversary: 'greeting',
  quote: 'greeting',
  hiring: 'hiring',
  'good-morning': 'morning',
  'good-night': 'night',
  'festival-greeting': 'greeting',
};

const GREETING_TYPES: ContentType[] = [
  'birthday',
  'anniversary',
  'good-morning',
  'good-night',
  'festival-greeting',
];

export function isGreeting({ contentType }: Message): boolean {
  return GREETING_TYPES.includes(contentType);
}

export function isSolemn({ moods }: Message): boolean {
  return moods.includes('solemn');
}

function hasSameWords(first: string, second: string): boolean {
  return first.replace(/\s/g, '').toLowerCase() === second.replace(/\s/g, '').toLowerCase();
}

/** A greeting whose opening already says its closing, in any words, takes the general one. */
function selectClosingId(content: Content, message: Message, language: LanguageCode): ClosingId {
  const closingId = isSolemn(message) ? 'solemn' : CLOSING_IDS[message.contentType];
  const isRepetition = [language, 'en' as const].some((comparedLanguage) => {
    const { eyebrow = '', headline } = getCopy(content, message.id, comparedLanguage);
    const closing = content.videoCopy[comparedLanguage].closings[closingId];
    return hasSameWords(eyebrow, closing) || hasSameWords(headline, closing);
  });
  return isRepetition && isGreeting(message) ? 'greeting' : closingId;
}

function createScriptedScene(
  kind: SceneKind,
  words: Partial<Copy>,
  durationSec = DURATIONS_SEC[kind],
): ScriptedScene {
  return { kind, copy: { headline: '', items: [], itemPrices: [], ...words }, durationSec };
}

/** The figure comes first, because a body often continues it. A list replaces the sentence. */
function listDetailScenes(copy: Copy): ScriptedScene[] {
  const { offer, offerPrefix, offerSuffix, date, venue, body } = copy;
  const items = copy.items.slice(0, MAX_ROW_COUNT);
  const itemPrices = copy.itemPrices.slice(0, MAX_ROW_COUNT);
  return [
    offer ? createScriptedScene('figure', { offer, offerPrefix, offerSuffix }) : null,
    date ? createScriptedScene('date', { date, venue }) : null,
    items.length > 0 ? createScriptedScene('list', { items, itemPrices }) : null,
    items.length === 0 && body ? createScriptedScene('sentence', { body }) : null,
  ]
    .filter((scene) => scene !== null)
    .slice(0, MAX_DETAIL_SCENE_COUNT);
}

/** Divides a message into an opening, details and a closing. Each language has the same kinds. */
export function writeScript(
  content: Content,
  message: Message,
  language: LanguageCode,
): [ScriptedScene, ...ScriptedScene[]] {
  const copy = getCopy(content, message.id, language);
  const { eyebrow, headline, subheadline } = copy;
  const { closings, callToAction, sender, wish } = content.videoCopy[language];
  const closing = closings[selectClosingId(content, message, language)];
  // Two lines of Nastaliq are so tall that one line can be set larger.
  const openingHeadline = language === 'ur' ? headline.replace('\n', ' ') : headline;
  if (isGreeting(message)) {
    return [
      // In some languages, the subheadline completes the headline's sentence.
      createScriptedScene('opening', { eyebrow, headline: openingHeadline, subheadline }),
      createScriptedScene('sentence', { body: copy.body ?? wish }, WISH_DURATION_SEC),
      createScriptedScene('closing', {
        headline: closing,
        subheadline: message.contentType === 'good-night' || isSolemn(message) ? undefined : sender,
      }),
    ];
  }
  const defaultCallToAction = message.contentType === 'notice' ? undefined : callToAction;
  return [
    createScriptedScene('opening', { eyebrow, headline: openingHeadline }),
    ...listDetailScenes(copy),
    createScriptedScene('closing', {
      headline: closing,
      callToAction: copy.callToAction ?? defaultCallToAction,
    }),
  ];
}

export function getScriptDuration(script: ScriptedScene[]): number {
  return script.reduce((totalSec, { durationSec }) => totalSec + durationSec, 0);
}
