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
export function isPartialClosure(tokens: Token[], schedules: Schedule[]): boolean {
  const index = tokens.findIndex((token) => hasTopic(token, 'closed'));
  const { start } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => token.kind !== 'break',
  );
  const before = tokens.slice(start, Math.max(index, 0)).filter((token) => !token.isUsed);
  const isPersonal = before.some(
    (token) => hasClass(token, 'titleBefore') || hasTag(token, 'role'),
  );
  const isAboutBusiness = before.some((token) => hasClass(token, 'business', 'reason'));
  const hasClosingTime =
    schedules.some(({ entries }) => entries.some(({ kind }) => kind === 'time')) &&
    !tokens.some((token) => hasClass(token, 'open'));
  return (
    hasClosingTime ||
    (!isAboutBusiness &&
      (isPersonal || before.filter(isUnknownWord).length > MAX_BUSINESS_NAME_LENGTH))
  );
}

/** Returns the schedule beside the word "open", and takes that word. */
export function takeReopening(tokens: Token[], schedules: Schedule[]): Schedule | undefined {
  const index = tokens.findLastIndex((token) => hasClass(token, 'open'));
  const isBeside = ({ start, end }: Schedule): boolean =>
    (end <= index ? tokens.slice(end, index) : tokens.slice(index + 1, start)).every(
      (token) => token.kind !== 'break' && !isContent(token),
    );
  const reopening = index < 0 ? undefined : schedules.findLast(isBeside);
  if (reopening) {
    markUsed(tokens, { start: index, end: index + 1 });
  }
  return reopening;
}
