import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type CalendarDate } from '@/models/calendar-date';

const POLL_INTERVAL_MILLISECONDS = 60_000;

/** The phone's own date. It advances at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MILLISECONDS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}
