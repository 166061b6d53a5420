import type { Schedule } from './schedules';
import {
  extendSpan,
  hasClass,
  hasTopic,
  isContent,
  isUnknownWord,
  markUsed,
  type Token,
} from './tokens';

/** True for "Dr Rao is on leave": the closure phrasing would say that the whole business is closed. */
export function isPartialClosure(tokens: Token[]): boolean {
  const index = tokens.findIndex((token) => hasTopic(token, 'closed'));
  const { start } = extendSpan(
    tokens,
    { start: index, end: index + 1 },
    (token) => token.kind !== 'break',
  );
  const before = tokens.slice(start, index).filter((token) => !token.isUsed);
  return (
    !before.some((token) => hasClass(token, 'business', 'reason')) &&
    before.some((token) => isUnknownWord(token) || hasClass(token, 'titleBefore'))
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
