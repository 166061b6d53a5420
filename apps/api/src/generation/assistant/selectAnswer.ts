import { hasId } from '../interpretation/tokens';
import {
  answerFigureChange,
  answerNeed,
  answerPlan,
  answerRevision,
  type Answer,
  type Turn,
} from './answers';
import { findNextOccasion } from './calendar';
import { isFigureChange } from './changeFigure';
import type { Idea } from './chatContext';
import { detectNeed } from './detectNeed';
import { getIdeaFacts } from './ideaFacts';
import type { Need } from './phrasebook';
import { hasCue } from './readMessage';

/**
 * Returns the named occasion, or the next one for a message about "the festival". Of occasions that
 * share a name, the sooner is meant.
 */
function findOccasionId({ message, request: { upcomingOccasions } }: Turn): string | null {
  const { occasionId } = message.interpretation;
  if (occasionId === null) {
    return hasCue(message, 'festival') ? (findNextOccasion(upcomingOccasions)?.id ?? null) : null;
  }
  const name = message.tokens.find((token) => hasId(token, 'occasion', [occasionId]));
  const sooner = upcomingOccasions.find(
    ({ id, isObserved }) => isObserved && hasId(name, 'occasion', [id]),
  );
  return sooner?.id ?? occasionId;
}

/** "More offers" and "shorter Diwali lines" name a need, but no new one. */
function continuesIdea(turn: Turn, idea: Idea, need: Need | undefined): boolean {
  const { message, knowledge } = turn;
  const { productIds, occasionId, numbers } = message.interpretation;
  const current = getIdeaFacts(knowledge, idea, idea.language).interpretation;
  const namesTrade = hasCue(message, 'orders', 'customers', 'breakfast', 'lunch', 'dinner');
  return (
    numbers.length === 0 &&
    !namesTrade &&
    (need === undefined || need === idea.need || need === 'orders') &&
    (occasionId === null || occasionId === idea.occasionId) &&
    productIds.every((id) => current.productIds.includes(id))
  );
}

function answerFollowUp(turn: Turn, idea: Idea, need: Need | undefined): Answer | undefined {
  const { message, knowledge } = turn;
  const current = getIdeaFacts(knowledge, idea, idea.language).interpretation;
  const mayBeChange =
    need === undefined || ['offer', 'orders', 'priceChange', idea.need].includes(need);
  if (mayBeChange && isFigureChange(message, current)) {
    return answerFigureChange(turn, idea);
  }
  return continuesIdea(turn, idea, need) ? answerRevision(turn, idea) : undefined;
}

/** Tries a follow-up on `idea`, then a new need, then small talk. Otherwise asks a question. */
export function selectAnswer(turn: Turn, idea: Idea | null): Answer {
  const { message, knowledge, phrasebook } = turn;
  const occasionId = findOccasionId(turn);
  const need = detectNeed(knowledge.lexicon.content, message, occasionId);
  const followUp = idea && answerFollowUp(turn, idea, need);
  if (followUp) {
    return followUp;
  }
  const isHello = hasCue(message, 'hello') && message.interpretation.occasionId === null;
  if (need !== undefined && !(isHello && message.prompt === '')) {
    return answerNeed(turn, need, occasionId);
  }
  if (hasCue(message, 'plan', 'more') && !hasCue(message, 'thanks')) {
    return answerPlan(turn);
  }
  if (hasCue(message, 'thanks') || message.interpretation.topic === 'thanks') {
    return { text: phrasebook.sentences.thanks, idea, lines: [] };
  }
  return { text: phrasebook.sentences[isHello ? 'hello' : 'notUnderstood'], idea, lines: [] };
}
