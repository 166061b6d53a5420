import { isClosureDate } from './closure';
import { releaseSchedule, type Schedule } from './schedules';
import {
  findContentBefore,
  findContentFrom,
  hasLeadingClass,
  hasTag,
  hasTopic,
  hasTrailingClass,
  isAvailable,
  isContentWord,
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

function isInsidePhrase(tokens: Token[], { start, end }: Schedule): boolean {
  return isUnknownWord(tokens[start - 1]) && isUnknownWord(tokens[end]);
}

/** Indian languages put a deadline before what it limits: "31 मार्च तक प्रवेश शुल्क माफ़". */
function limitsNextPhrase(tokens: Token[], { start, end, bound, words }: Schedule): boolean {
  const last = words.at(-1);
  const next = tokens[end];
  const isTrailing = hasTrailingClass(last, 'until') || last?.bound === 'until';
  return (
    bound === 'until' &&
    isTrailing &&
    start > 0 &&
    isAvailable(next) &&
    isContentWord(next) &&
    !hasTag(next, 'topic', 'product')
  );
}

/** True for the dates of "last date 5 May", "order before Friday" and "book yours today". */
function belongsToPhrase(
  tokens: Token[],
  schedule: Schedule,
  isFirst: boolean,
  topic: PosterTopic,
): boolean {
  const label = findContentBefore(tokens, schedule.start);
  if (!isAvailable(label) || label.kind !== 'word') {
    return false;
  }
  if (hasTag(label, 'topic')) {
    return hasTopic(label, 'timings', 'reminder');
  }
  const isAdverb =
    isLoneDay(schedule, ['today', 'thisWeek', 'thisMonth', 'daily']) &&
    topic !== 'event' &&
    !hasTag(label, 'product');
  const isOwnAppointment =
    topic === 'admission' && !hasTag(label, 'product') && tokens[schedule.start - 1]?.key === 'on';
  return !isFirst || isAdverb || isOwnAppointment || hasLeadingClass(label, 'open', 'clauseEnd');
}

/** True for "except Sunday", "after 9 pm", "2nd Saturday" and "रविवार को भी". */
function isQualified(tokens: Token[], { start, end, words }: Schedule): boolean {
  const previous = findContentBefore(tokens, start);
  const next = findContentFrom(tokens, end);
  return (
    words.some(({ key }) => key === 'before') ||
    (isAvailable(previous) &&
      hasLeadingClass(previous, 'restriction', 'negation', 'timeQualifier', 'ordinal')) ||
    (isAvailable(next) &&
      (hasTrailingClass(next, 'restriction', 'negation', 'timeQualifier') || next.key === 'also'))
  );
}

/** True for the dates of "Tuesday holiday" and "रात 9 बजे तक खुला". */
function datesOpeningHours(tokens: Token[], { start, end }: Schedule): boolean {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  return hasTrailingClass(next, 'open') || hasTopic(previous, 'closed') || hasTopic(next, 'closed');
}

/** Returns the poster's own dates. The others return to the owner's phrases. */
export function keepMainSchedules(
  tokens: Token[],
  schedules: Schedule[],
  topic: PosterTopic,
): Schedule[] {
  const hasNoDateField = isStatement(topic) || topic === 'goodMorning' || topic === 'goodNight';

  function staysInPhrase(schedule: Schedule, index: number): boolean {
    const isAdverb = isLoneDay(schedule, ['today']) && isInsidePhrase(tokens, schedule);
    if (hasNoDateField || isAdverb || isQualified(tokens, schedule)) {
      return true;
    }
    if (topic === 'closed') {
      return !isClosureDate(tokens, schedules, schedule);
    }
    return (
      datesOpeningHours(tokens, schedule) ||
      limitsNextPhrase(tokens, schedule) ||
      belongsToPhrase(tokens, schedule, index === 0, topic)
    );
  }

  const informative = schedules.filter(
    (schedule, index) =>
      !isRedundant(schedule, schedules[index - 1], topic) || isInsidePhrase(tokens, schedule),
  );
  const released = informative.filter(staysInPhrase);
  released.forEach(releaseSchedule);
  return informative.filter((schedule) => !released.includes(schedule));
}
