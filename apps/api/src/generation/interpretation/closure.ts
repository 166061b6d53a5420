import type { Schedule } from './schedules';
import {
  extendSpan,
  hasClass,
  hasTag,
  hasTopic,
  isContent,
  isUnknownWord,
  markUsed,
  type Token,
} from './tokens';

const MAX_BUSINESS_NAME_LENGTH = 2;

/** True for "Dr Rao is on leave" and "we close at 6 pm", which the closure phrasing would overstate. */
function isPartialClosure(tokens: Token[], schedules: Schedule[]): boolean {
  const index = tokens.findIndex((token) => hasTopic(token, 'closed'));
  const { start } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => token.kind !== 'break',
  );
  const before = tokens.slice(start, Math.max(index, 0)).filter((token) => !token.isUsed);
  const isAboutPerson = before.some(
    (token) => hasClass(token, 'titleBefore') || hasTag(token, 'role'),
  );
  const isAboutBusiness = before.some((token) => hasClass(token, 'business', 'reason'));
  const hasClosingTime =
    schedules.some(({ entries }) => entries.some(({ kind }) => kind === 'time')) &&
    !tokens.some((token) => hasClass(token, 'open'));
  const hasOtherSubject =
    isAboutPerson || before.filter(isUnknownWord).length > MAX_BUSINESS_NAME_LENGTH;
  return hasClosingTime || (hasOtherSubject && !isAboutBusiness);
}

/** Returns the schedule beside the last word "open", if that follows the word "closed". */
function findReopening(tokens: Token[], schedules: Schedule[]): Schedule | undefined {
  const index = tokens.findLastIndex((token) => hasClass(token, 'open'));
  const isBeside = ({ start, end }: Schedule): boolean =>
    (end <= index ? tokens.slice(end, index) : tokens.slice(index + 1, start)).every(
      (token) => token.kind !== 'break' && !isContent(token),
    );
  const isAfterClosure = tokens
    .slice(0, Math.max(index, 0))
    .some((word) => hasTopic(word, 'closed'));
  // "Dispatch resumes" is news of its own.
  const hasOwnSubject =
    isUnknownWord(tokens[index - 1]) && /^[a-z]+s$/.test(tokens[index]?.key ?? '');
  return isAfterClosure && !hasOwnSubject ? schedules.findLast(isBeside) : undefined;
}

/** True if only connectors and words for the business or the reason lie between `schedule` and "closed". */
function isClosedPeriod(tokens: Token[], { start, end }: Schedule): boolean {
  const { start: clauseStart, end: clauseEnd } = extendSpan(
    tokens,
    { start, end },
    (token) =>
      token.kind !== 'break' &&
      (token.isUsed ||
        !isContent(token) ||
        hasTag(token, 'occasion') ||
        hasTopic(token, 'closed') ||
        hasClass(token, 'business', 'reason', 'announcement')),
  );
  return tokens.slice(clauseStart, clauseEnd).some((token) => hasTopic(token, 'closed'));
}

/**
 * True if one period is beside the word "closed", or the prompt has no date. Any other closure keeps
 * its sentences, because a date could attach to the wrong statement.
 */
export function isSimpleClosure(tokens: Token[], schedules: Schedule[]): boolean {
  const reopening = findReopening(tokens, schedules);
  const periodCount = schedules.filter(
    (schedule) => schedule !== reopening && isClosedPeriod(tokens, schedule),
  ).length;
  const isUndated = schedules.length === 0 && !tokens.some(({ kind }) => kind === 'number');
  return (periodCount === 1 || isUndated) && !isPartialClosure(tokens, schedules);
}

/** True if `schedule` is the closed period or the reopening, and not the date of other news. */
export function isClosureDate(tokens: Token[], schedules: Schedule[], schedule: Schedule): boolean {
  return schedule === findReopening(tokens, schedules) || isClosedPeriod(tokens, schedule);
}

/** Returns the schedule of the reopening, and takes its word "open". */
export function takeReopening(tokens: Token[], schedules: Schedule[]): Schedule | undefined {
  const reopening = findReopening(tokens, schedules);
  const index = tokens.findLastIndex((token) => hasClass(token, 'open'));
  if (reopening) {
    markUsed(tokens, { start: index, end: index + 1 });
  }
  return reopening;
}

/** Takes the "shop" of "because of a wedding the shop [12 to 15 May] [is closed]". */
export function takeClosedBusiness(tokens: Token[]): void {
  const index = tokens.findIndex(
    (token, position) =>
      hasClass(token, 'business') &&
      hasClass(tokens[position - 1], 'reason', 'connector') &&
      tokens[position + 1]?.isUsed === true,
  );
  if (index >= 0) {
    markUsed(tokens, { start: index, end: index + 1 });
  }
}
