import type { LanguageCode } from '@toran/design';
import type { Occasion } from '../../schemas/catalog';
import { hasId } from '../interpretation/tokens';
import { fillPlaceholders } from '../writing/locale';
import { formatDate } from './calendar';
import { getOccasionNeed } from './detectNeed';
import type { Knowledge } from './knowledge';
import type { Phrasebook } from './phrasebook';
import type { Message } from './readMessage';

type PlanItem = keyof Phrasebook['planItems'];
export type PlanEntry = { date: string; item: PlanItem; occasion?: Occasion };

const DAY_MS = 24 * 3600 * 1000;
const OFFER_LEAD_DAY_COUNT = 3;
const MIN_PLAN_LENGTH = 4;
const MAX_PLAN_LENGTH = 7;
const EVERYDAY_ITEMS: PlanItem[] = ['product', 'morning', 'review', 'product'];

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days that the message asks about. The default is a week. */
export function getPlanDayCount({ tokens }: Message): number {
  const ids = tokens
    .flatMap(({ tags, innerTags = [] }) => [...tags, ...innerTags])
    .map(({ id }) => id);
  if (
    tokens.some(
      (token) => hasId(token, 'unit', ['month']) || hasId(token, 'calendar', ['thisMonth']),
    )
  ) {
    return 30;
  }
  if (ids.includes('today')) {
    return 1;
  }
  return ids.includes('tomorrow') ? 2 : 7;
}

/** Returns one post a day at most, by date. No offer falls on a solemn day. */
export function createPlan(
  { lexicon }: Knowledge,
  occasions: Occasion[],
  startDate: string,
  dayCount: number,
): PlanEntry[] {
  const endDate = addDays(startDate, dayCount);
  const entries = new Map<string, PlanEntry>();
  const addEntry = (entry: PlanEntry): void => {
    if (entry.date < endDate && !entries.has(entry.date) && entries.size < MAX_PLAN_LENGTH) {
      entries.set(entry.date, entry);
    }
  };
  const observed = occasions.flatMap((occasion) =>
    occasion.isObserved && occasion.date !== null ? [{ occasion, date: occasion.date }] : [],
  );
  observed.forEach((entry) => addEntry({ ...entry, item: 'greeting' }));
  const festivals = observed
    .filter(({ occasion }) => getOccasionNeed(lexicon.content, occasion.id) === 'festival')
    .filter(({ date, occasion }) => (entries.get(date)?.occasion ?? occasion) === occasion);
  for (const { occasion, date } of festivals) {
    const leadDate = addDays(date, -OFFER_LEAD_DAY_COUNT);
    addEntry({ occasion, date: leadDate < startDate ? startDate : leadDate, item: 'offer' });
  }
  EVERYDAY_ITEMS.forEach((item, index) => {
    if (entries.size < MIN_PLAN_LENGTH) {
      addEntry({
        item,
        date: addDays(startDate, Math.round((index * dayCount) / MIN_PLAN_LENGTH)),
      });
    }
  });
  return [...entries.values()].sort((first, second) => first.date.localeCompare(second.date));
}

export function writePlan(
  phrasebook: Phrasebook,
  plan: PlanEntry[],
  language: LanguageCode,
): string {
  const rows = plan.map(({ date, item, occasion }) => {
    const post = fillPlaceholders(phrasebook.planItems[item], {
      occasion: occasion?.name[language],
    });
    const mayVary = item === 'greeting' && occasion?.isDateApproximate;
    const row = `• ${formatDate(date, language)}: ${post}`;
    return mayVary ? `${row} (${phrasebook.sentences.dateMayVary})` : row;
  });
  return [phrasebook.sentences.plan, ...rows].join('\n');
}
