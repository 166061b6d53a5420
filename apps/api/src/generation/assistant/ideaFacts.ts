import type { LanguageCode } from '@toran/design';
import type { Interpretation } from '../interpretation/interpretPrompt';
import {
  findTag,
  hasClass,
  hasId,
  hasTag,
  isContent,
  listSpans,
  type Phrase,
  type Token,
} from '../interpretation/tokens';
import { CONTENT_TYPES_BY_TOPIC, getSubjectKind, type PosterTopic } from '../interpretation/topics';
import { DAY_PARTS, WEEKDAYS } from '../interpretation/vocabularySchema';
import { capitalize } from '../writing/letterCase';
import { getLocale, getName } from '../writing/locale';
import { writeSubject } from '../writing/writeSubject';
import { changeFigure } from './changeFigure';
import type { Idea } from './chatContext';
import type { Knowledge } from './knowledge';
import type { Need } from './phrasebook';
import { hasCue, hasFigure, readMessage, type Message } from './readMessage';

/** What the owner has said about an idea. */
export type IdeaFacts = {
  /** Without the words that only describe the need, so that the copywriter prints none of them. */
  interpretation: Interpretation;
  /** The goods or the meal. */
  product: string | undefined;
  /** The day or the time of day to promote. */
  day: string | undefined;
};

/** In tokens. */
const MAX_NAME_LENGTH = 3;

/** A need that is absent here keeps the topic of its prompt. */
const TOPICS_BY_NEED: Partial<Record<Need, PosterTopic>> = {
  slow: 'offer',
  orders: 'offer',
  clearance: 'offer',
  loyalty: 'offer',
  delivery: 'showcase',
  reviews: 'thanks',
  priceChange: 'notice',
  hiring: 'hiring',
  offer: 'offer',
  festival: 'offer',
  greeting: 'greeting',
  solemn: 'greeting',
};

function selectTopic(need: Need, { topic, contentType }: Interpretation): PosterTopic {
  return need === 'launch' && contentType !== 'launch' ? 'launch' : (TOPICS_BY_NEED[need] ?? topic);
}

/** False for a remark to the Assistant: "need a catchy line". */
function isForCustomers(remark: Phrase): boolean {
  return !remark.some((word) => hasClass(word, 'need'));
}

/** Beside a figure the owner's phrase names the goods; in a question only known terms do. */
function findSubject({ interpretation, tokens, cueTokens }: Message, topic: PosterTopic): Phrase {
  const cueKeys = cueTokens
    .filter((token) => hasTag(token, 'word'))
    .flatMap(({ key }) => key.split(' '));
  const { subject } = interpretation;
  const isCueWord = (word: Token): boolean => isContent(word) && cueKeys.includes(word.key);
  if (topic === 'event' || (hasFigure(interpretation) && !subject.some(isCueWord))) {
    return subject;
  }
  const name = subject.slice(subject.findLastIndex(isCueWord) + 1);
  const startsWithProduct = hasTag(name[0], 'product') && name.every(isContent);
  if (
    CONTENT_TYPES_BY_TOPIC[topic] === 'launch' &&
    startsWithProduct &&
    name.length <= MAX_NAME_LENGTH
  ) {
    return name;
  }
  const [span] = listSpans(
    tokens,
    (token) => hasTag(token, getSubjectKind(topic)) && !hasTag(token, 'topic', 'occasion'),
  );
  return span ? tokens.slice(span.start, span.end) : [];
}

function writeDay(
  knowledge: Knowledge,
  message: Message,
  language: LanguageCode,
): string | undefined {
  const dayToken = message.tokens.find((token) =>
    hasId(token, 'calendar', [...WEEKDAYS, ...DAY_PARTS, 'weekend']),
  );
  const dayId = findTag(dayToken, 'calendar')?.id;
  if (hasCue(message, 'weekday')) {
    return knowledge.phrasebooks[language].cues.weekday[0];
  }
  return dayId && getName(getLocale(knowledge.lexicon, language), 'calendar', dayId);
}

/** Names are written in `language`. */
export function getIdeaFacts(knowledge: Knowledge, idea: Idea, language: LanguageCode): IdeaFacts {
  const message = readMessage(knowledge, idea.prompt, idea.language);
  const topic = selectTopic(idea.need, message.interpretation);
  const isStatedOffer = idea.need === 'offer';
  const stated: Interpretation = {
    ...message.interpretation,
    topic,
    contentType: CONTENT_TYPES_BY_TOPIC[topic],
    occasionId: idea.occasionId,
    subject: isStatedOffer ? message.interpretation.subject : findSubject(message, topic),
    saleTitle: hasFigure(message.interpretation) ? message.interpretation.saleTitle : [],
    remarks:
      isStatedOffer || idea.need === 'notice'
        ? message.interpretation.remarks.filter(isForCustomers)
        : [],
  };
  const interpretation = idea.figureChanges
    .map((text) => readMessage(knowledge, text, idea.language))
    .reduce(changeFigure, stated);
  const meal = (['breakfast', 'lunch', 'dinner'] as const).find((cue) => hasCue(message, cue));
  const { subject } = writeSubject(getLocale(knowledge.lexicon, language), interpretation);
  const mealName = meal && knowledge.phrasebooks[language].cues[meal][0];
  const day = writeDay(knowledge, message, language);
  return {
    interpretation,
    product: mealName && !hasFigure(stated) ? capitalize(mealName) : subject,
    day: day && capitalize(day),
  };
}
