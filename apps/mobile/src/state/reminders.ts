import type { Occasion } from '../api/types';
import { i18n } from '../i18n';
import type { CalendarDate } from '../i18n/dates';
import { getLocalName } from '../i18n/names';
import type { Reminder } from '../services/types';

export type ReminderSettings = {
  /** Applies to every occasion that the poster language's speakers observe. */
  includesObserved: boolean;
  /** The user's choices for single occasions, by id. They override `includesObserved`. */
  overrides: Record<string, boolean>;
};

export const NO_REMINDERS: ReminderSettings = { includesObserved: false, overrides: {} };

const REMINDER_HOUR = 19;
/** iOS keeps only this many pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;

export function hasReminder(settings: ReminderSettings, { id, isObserved }: Occasion): boolean {
  return settings.overrides[id] ?? (settings.includesObserved && isObserved);
}

export function hasAnyReminder({ includesObserved, overrides }: ReminderSettings): boolean {
  return includesObserved || Object.values(overrides).includes(true);
}

/** Returns `REMINDER_HOUR` on the day before `date`, in the phone's time zone. */
function getTriggerTime(date: CalendarDate): number {
  const day = new Date(date);
  const previousDay = day.getUTCDate() - 1;
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), previousDay, REMINDER_HOUR).getTime();
}

function createReminder({ id, name, isDateApproximate }: Occasion, date: CalendarDate): Reminder {
  const titleKey = isDateApproximate ? 'approximateTitle' : 'title';
  return {
    occasionId: id,
    title: i18n.t(`festivalCalendar.notification.${titleKey}`, { name: getLocalName({ name }) }),
    body: i18n.t('festivalCalendar.notification.body'),
    triggerAt: getTriggerTime(date),
  };
}

/** Returns the earliest reminders after `now`, which is in milliseconds since the epoch. */
export function listReminders(
  occasions: Occasion[],
  settings: ReminderSettings,
  now: number,
): Reminder[] {
  return occasions
    .filter((occasion) => hasReminder(settings, occasion))
    .flatMap((occasion) => (occasion.date ? createReminder(occasion, occasion.date) : []))
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
