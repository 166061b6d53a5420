import { releaseSchedule, type Schedule } from './schedules';
import {
  extendSpan,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContent,
  isUnknownWord,
  type Token,
} from './tokens';
import { CONTENT_TYPES_BY_TOPIC, isStatement, isWish, type PosterTopic } from './topics';

function isLoneDay({ entries, bound }: Schedule, dayIds: string[]): boolean {
  return entries.length === 1 && dayIds.includes(entries[0]?.dayId ?? '') && bound === 'none';
}

/** "Today" adds nothing to "Today's special", to a birthday wish or after a deadline. */
function isRedundant(
  schedule: Schedule,
  previous: Schedule | undefined,
  topic: PosterTopic,
): boolean {
  return (
    isLoneDay(schedule, ['today']) &&
    (isWish(topic) ||
      CONTENT_TYPES_BY_TOPIC[topic] === 'daily-update' ||
      previous?.bound === 'until')
  );
}

/** True for the second day of "closed today, orders will be delivered tomorrow". */
function isAfterOtherNews(tokens: Token[], schedule: Schedule): boolean {
  const { start, end } = extendSpan(tokens, schedule, isAvailable);
  return (
    tokens.slice(start, schedule.start).some(isUnknownWord) &&
    !tokens.slice(start, end).some((token) => hasClass(token, 'open')) &&
    !tokens.slice(schedule.end, end).some((token) => hasTopic(token, 'closed'))
  );
}

/** True for the dates of "last date 5 May", "order before Friday" and "book yours today". */
function belongsToPhrase(
  tokens: Token[],
  schedule: Schedule,
  isFirst: boolean,
  topic: PosterTopic,
): boolean {
  const label = tokens
    .slice(0, schedule.start)
    .findLast((token) => token.kind === 'break' || isContent(token));
  if (!isAvailable(label) || label.kind !== 'word') {
    return false;
  }
  if (topic === 'closed') {
    return !isFirst && isAfterOtherNews(tokens, schedule);
  }
  if (hasTag(label, 'topic')) {
    return hasTopic(label, 'timings', 'reminder');
  }
  const isAdverb =
    isLoneDay(schedule, ['today', 'daily']) && topic !== 'event' && !hasTag(label, 'product');
  const isOwnAppointment =
    topic === 'admission' &&
    (isUnknownWord(label) || hasTag(label, 'event')) &&
    tokens[schedule.start - 1]?.key === 'on';
  return (
    !isFirst ||
    isAdverb ||
    isOwnAppointment ||
    hasLeadingClass(label, 'open', 'clauseEnd') ||
    schedule.words[0]?.key === 'before'
  );
}

/** True for the days of "except Sunday", "not on Sunday" and "रविवार को छोड़कर". */
function isExcluded(tokens: Token[], { start, end }: Schedule): boolean {
  const isWordOrBreak = (token: Token): boolean => token.kind === 'break' || isContent(token);
  const previous = tokens.slice(0, start).findLast(isWordOrBreak);
  const next = tokens.slice(end).find(isWordOrBreak);
  return (
    (isAvailable(previous) && hasLeadingClass(previous, 'restriction', 'negation')) ||
    (isAvailable(next) && hasTrailingClass(next, 'restriction', 'negation'))
  );
}

/** Returns the poster's own dates. The others return to the owner's phrases. */
export function keepMainSchedules(
  tokens: Token[],
  schedules: Schedule[],
  topic: PosterTopic,
): Schedule[] {
  const hasNoDate = isStatement(topic) || topic === 'goodMorning' || topic === 'goodNight';
  const informative = schedules.filter(
    (schedule, index) => !isRedundant(schedule, schedules[index - 1], topic),
  );
  const released = informative.filter(
    (schedule, index) =>
      hasNoDate ||
      isExcluded(tokens, schedule) ||
      (topic !== 'closed' && hasTrailingClass(tokens[schedule.end], 'open')) ||
      belongsToPhrase(tokens, schedule, index === 0, topic),
  );
  released.forEach(releaseSchedule);
  return informative.filter((schedule) => !released.includes(schedule));
}
