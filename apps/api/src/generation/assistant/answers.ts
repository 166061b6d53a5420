import type { LanguageCode } from '@toran/design';
import { fillPlaceholders } from '../writing/locale';
import { writeOccasionDate } from './calendar';
import type { Idea } from './chatContext';
import { getOccasionNeed, isSellingNeed } from './detectNeed';
import { getIdeaFacts } from './ideaFacts';
import type { Knowledge } from './knowledge';
import { listLines, type Business, type Line } from './listLines';
import { TONES, type Need, type Phrasebook } from './phrasebook';
import { createPlan, getPlanDayCount, writePlan } from './postPlan';
import { hasCue, hasFigure, type Message } from './readMessage';
import { selectNewLines, selectResizedLines, selectSameLines } from './selectLines';
import type { ReplyRequest } from './writeReply';

/** One message, with all that is needed to answer it. */
export type Turn = {
  knowledge: Knowledge;
  request: ReplyRequest;
  message: Message;
  business: Business;
  replyLanguage: LanguageCode;
  /** In `replyLanguage`. */
  phrasebook: Phrasebook;
};

export type Answer = { text: string; idea: Idea | null; lines: Line[] };

const MAX_FIGURE_CHANGE_COUNT = 10;
const NEEDS_WITH_TIP: Need[] = ['slow', 'orders', 'festival'];
/** These have no figure, so adding one makes the idea an offer. */
const NEEDS_THAT_BECOME_OFFERS: Need[] = ['greeting', 'wish', 'daily', 'reviews'];

function createIdea({ message, request }: Turn, need: Need, occasionId: string | null): Idea {
  return {
    need,
    prompt: message.prompt,
    occasionId,
    figureChanges: [],
    tone: null,
    language: message.requestedLanguage ?? request.language,
    currentLineIds: [],
    shownLineIds: [],
  };
}

function createAnswer({ knowledge, business }: Turn, text: string, idea: Idea): Answer {
  return { text, idea, lines: selectNewLines(listLines(knowledge, idea, business), []) };
}

export function answerNeed(turn: Turn, need: Need, occasionId: string | null): Answer {
  const { knowledge, request, business, phrasebook, replyLanguage } = turn;
  const idea = createIdea(turn, need, occasionId);
  const { interpretation, product } = getIdeaFacts(knowledge, idea, replyLanguage);
  const occasion = request.upcomingOccasions.find(({ id }) => id === occasionId);
  const lacksFigure = need !== 'offer' && isSellingNeed(need) && !hasFigure(interpretation);
  const sentences = [
    writeOccasionDate(phrasebook, occasion, replyLanguage),
    need === 'orders' && product
      ? fillPlaceholders(phrasebook.advice.product, { product })
      : phrasebook.advice[need],
    lacksFigure && NEEDS_WITH_TIP.includes(need) ? phrasebook.tips[business.kind] : '',
    lacksFigure ? phrasebook.sentences.askFigure : '',
  ];
  return createAnswer(turn, sentences.filter(Boolean).join(' '), idea);
}

/** The suggestions are for the plan's first festival post, or else for everyday sales. */
export function answerPlan(turn: Turn): Answer {
  const { knowledge, request, message, phrasebook, replyLanguage } = turn;
  const dayCount = getPlanDayCount(message);
  const plan = createPlan(knowledge, request.upcomingOccasions, request.date, dayCount);
  const { occasion, item } = plan.find((entry) => entry.occasion) ?? {};
  const text = writePlan(phrasebook, plan, replyLanguage);
  if (!occasion) {
    const tip = phrasebook.tips[turn.business.kind];
    return createAnswer(turn, `${text}\n${tip}`, {
      ...createIdea(turn, 'orders', null),
      prompt: '',
    });
  }
  const isSolemn = getOccasionNeed(knowledge.lexicon.content, occasion.id) === 'solemn';
  const greetingNeed = isSolemn ? 'solemn' : 'greeting';
  const idea = createIdea(turn, item === 'offer' ? 'festival' : greetingNeed, occasion.id);
  return createAnswer(turn, text, { ...idea, prompt: '' });
}

export function answerFigureChange(turn: Turn, idea: Idea): Answer {
  const { phrasebook, message } = turn;
  if (idea.need === 'solemn') {
    return createAnswer(turn, phrasebook.advice.solemn, idea);
  }
  return createAnswer(turn, phrasebook.sentences.revised, {
    ...idea,
    need: NEEDS_THAT_BECOME_OFFERS.includes(idea.need) ? 'offer' : idea.need,
    language: message.requestedLanguage ?? idea.language,
    figureChanges: [...idea.figureChanges, message.prompt].slice(-MAX_FIGURE_CHANGE_COUNT),
  });
}

/** Returns undefined if the message asks for no revision of `previousIdea`. */
export function answerRevision(turn: Turn, previousIdea: Idea): Answer | undefined {
  const { knowledge, message, business, phrasebook } = turn;
  const { sentences } = phrasebook;
  const idea = { ...previousIdea, language: message.requestedLanguage ?? previousIdea.language };
  const tone = TONES.find((cue) => hasCue(message, cue));
  if (tone && isSellingNeed(idea.need)) {
    return createAnswer(turn, sentences.revised, { ...idea, tone, shownLineIds: [] });
  }
  const allLines = listLines(knowledge, idea, business);
  const sameLines = selectSameLines(allLines, idea.currentLineIds);
  const direction = (['shorter', 'longer'] as const).find((cue) => hasCue(message, cue));
  if (direction) {
    const lines = selectResizedLines(allLines, idea.currentLineIds, direction);
    return lines.length > 0
      ? { text: sentences.revised, idea, lines }
      : { text: sentences.noOtherLength, idea, lines: sameLines };
  }
  if (tone || hasCue(message, 'more')) {
    const lines = selectNewLines(allLines, idea.shownLineIds);
    return { text: lines.length > 0 ? sentences.more : sentences.noMore, idea, lines };
  }
  return message.requestedLanguage
    ? { text: sentences.revised, idea, lines: sameLines }
    : undefined;
}
