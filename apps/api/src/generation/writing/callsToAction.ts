import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasClass } from '../interpretation/tokens';
import { isStatement, isWish } from '../interpretation/topics';
import { getName, type Locale } from './locale';
import type { Phrasing } from './phrasingSchema';

/** What the customers of a category do. Those of any other visit the shop. */
const ACTIONS_BY_CATEGORY: Partial<Record<string, keyof Phrasing['callsToAction']>> = {
  restaurant: 'order',
  'sweets-bakery': 'order',
  salon: 'book',
  clinic: 'book',
  travel: 'book',
  'home-services': 'book',
  coaching: 'join',
  fitness: 'join',
  'real-estate': 'enquire',
  construction: 'enquire',
  automotive: 'enquire',
  wholesale: 'enquire',
  'professional-services': 'enquire',
  'startup-agency': 'enquire',
  agriculture: 'enquire',
  general: 'enquire',
};

export function listCallsToAction(
  locale: Locale,
  { topic, schedules, subject }: Interpretation,
  categoryId: string,
): string[] {
  if (isWish(topic) || topic === 'quote' || topic === 'goodMorning' || topic === 'goodNight') {
    return [];
  }
  const { topics, callsToAction } = locale.phrasing;
  const isListing = subject.some((word) => hasClass(word, 'listing'));
  const action = isListing ? 'enquire' : (ACTIONS_BY_CATEGORY[categoryId] ?? 'visit');
  const hasOwnCalls =
    topics[topic].callsToAction.length > 0 || isStatement(topic) || topic === 'closed';
  const calls = hasOwnCalls ? topics[topic].callsToAction : callsToAction[action];
  // "Visit us today" would contradict "Sunday only". An inflection may replace the last letter.
  const todayStem = getName(locale, 'calendar', 'today').replace(/\p{M}$/u, '');
  const hasOwnDay = schedules.some(({ bound }) => bound !== 'until');
  return calls.filter((call) => !hasOwnDay || !call.includes(todayStem));
}
