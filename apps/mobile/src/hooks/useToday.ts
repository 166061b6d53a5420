import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMillisecondsUntilMidnight, type CalendarDate } from '../i18n/dates';

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, getMillisecondsUntilMidnight(new Date()));
    onChange();
  }

  checkDate();
  // Timers are suspended in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the phone's date, and renders again at its midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(new Date()));
}
