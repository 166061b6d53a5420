import {
  extendSpan,
  hasClass,
  hasId,
  hasLeadingClass,
  hasTag,
  hasTopic,
  isClauseEdge,
  isContent,
  isContentWord,
  isMeridiem,
  isUnknownWord,
  type Token,
} from './tokens';
import { WEEKDAYS } from './vocabularySchema';

type BreakRule = (tokens: Token[], index: number) => boolean;

/** In tokens: "all our dear customers". */
const MAX_ADDRESS_LENGTH = 4;
const MAX_REQUEST_LENGTH = 5;

/** "Must have a bike", "freshers can apply", "Team Sharma Sweets". */
function isOpeningWord(tokens: Token[], index: number): boolean {
  const isSignature =
    tokens[index]?.key === 'team' &&
    isUnknownWord(tokens[index + 1]) &&
    tokens.slice(0, index).some((word) => hasTopic(word, 'greeting'));
  return isSignature || hasClass(tokens[index], 'clauseStart');
}

/** "No joining fee", but not "door no 5". */
function startsNegation(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    tokens[index]?.key === 'no' &&
    next?.key !== 'change' &&
    (isUnknownWord(next) || hasTag(next, 'product')) &&
    /^[a-z]/.test(next?.key ?? '')
  );
}

/** "Spectacles | free eye test", but not "get 1 shirt free" or "gluten free bread". */
function startsGift(tokens: Token[], index: number): boolean {
  const { start } = extendSpan(tokens, { start: index, end: index }, (word) => !isClauseEdge(word));
  return (
    hasLeadingClass(tokens[index], 'free') &&
    (hasTag(tokens[index - 1], 'product') || hasClass(tokens[index - 1], 'place')) &&
    (isUnknownWord(tokens[index + 1]) || hasTag(tokens[index + 1], 'product')) &&
    !tokens.slice(start, index).some((word) => hasClass(word, 'get', 'buy', 'postposition'))
  );
}

/** "10% off on online payment | all sarees from ₹799". */
function startsScope(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.key === 'all' &&
    isUnknownWord(tokens[index - 1]) &&
    hasTag(tokens[index + 1], 'product')
  );
}

/** "On all medicines | free delivery above ₹500". */
function startsConditionalPerk(tokens: Token[], index: number): boolean {
  return (
    hasTag(tokens[index], 'perk') &&
    hasTag(tokens[index - 1], 'product') &&
    (hasLeadingClass(tokens[index + 1], 'condition') || tokens[index + 1]?.key === 'on')
  );
}

/** "In 30 minutes | 6 months warranty". */
function startsWarranty(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.kind === 'number' &&
    hasTag(tokens[index + 1], 'unit') &&
    ['warranty', 'guarantee'].includes(tokens[index + 2]?.key ?? '')
  );
}

/** "Couples get 20% off", "first 50 customers". */
function startsAudience(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.key === 'first') {
    return next?.kind === 'number' && hasClass(tokens[index + 2], 'relation', 'measure');
  }
  return (
    hasClass(token, 'relation') &&
    hasLeadingClass(next, 'get') &&
    hasTag(previous, 'product', 'unit', 'calendar')
  );
}

/** "10 am to 9 pm | Sunday closed". */
function startsClosedDay(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    (isMeridiem(previous) || previous?.kind === 'number') &&
    hasId(tokens[index], 'calendar', WEEKDAYS) &&
    hasTopic(tokens[index + 1], 'closed') &&
    tokens.slice(0, index).some((token) => hasTopic(token, 'timings') || hasClass(token, 'open'))
  );
}

/** "Happy Pongal to all our customers | Sri Murugan Stores". */
function followsAddressees(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  return (
    hasLeadingClass(previous, 'relation') &&
    tokens
      .slice(Math.max(index - MAX_ADDRESS_LENGTH, 0), index)
      .some((word) => hasClass(word, 'all')) &&
    (isUnknownWord(token) || hasClass(token, 'titleBefore')) &&
    tokens.slice(0, index).some((word) => hasTopic(word, 'greeting'))
  );
}

/** A verb ends a clause in Indian languages, and "available" does in English. */
function followsClosingWord(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return (
    hasClass(tokens[index - 1], 'clauseEnd') &&
    !isClauseEdge(tokens[index - 2]) &&
    isContentWord(token) &&
    !hasTag(token, 'calendar') &&
    !hasClass(token, 'clauseEnd', 'currency', 'price', 'negation')
  );
}

/** "Within 3 km | WhatsApp your list 90000 00012". */
function startsContactRequest(tokens: Token[], index: number): boolean {
  const words = tokens.slice(index + 1, index + 1 + MAX_REQUEST_LENGTH);
  return (
    hasLeadingClass(tokens[index], 'call', 'whatsapp') &&
    words.some(({ kind }) => kind === 'phone') &&
    words[0]?.key === 'your'
  );
}

const OPENING_RULES: BreakRule[] = [
  startsContactRequest,
  isOpeningWord,
  startsNegation,
  startsGift,
  startsScope,
  startsConditionalPerk,
  startsWarranty,
  startsAudience,
  startsClosedDay,
  followsAddressees,
];

function startsClause(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  if (previous === undefined || isClauseEdge(previous)) {
    return false;
  }
  const canEndClause = previous.kind !== 'symbol' && isContent(previous);
  return (
    followsClosingWord(tokens, index) ||
    (canEndClause && OPENING_RULES.some((isStart) => isStart(tokens, index)))
  );
}

function createBreak(): Token {
  return { kind: 'break', text: '', key: '', hasSpaceBefore: false, tags: [], isUsed: false };
}

/** Inserts a break between the clauses of a prompt that was typed without punctuation. */
export function insertClauseBreaks(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) =>
    startsClause(tokens, index) ? [createBreak(), token] : [token],
  );
}
