import { createContext, use, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { currentDay, monthOf, type Day, type Month } from '@/domain/calendar';

// Polled, because a timer set for midnight misses a sleeping phone and a change of time zone.
const CLOCK_CHECK_MS = 15_000;

export const TodayContext = createContext<Day>(currentDay());

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_CHECK_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function useClockDay(): Day {
  return useSyncExternalStore(watchClock, currentDay);
}

export function useToday(): Day {
  return use(TodayContext);
}

/** A month that the user can switch. Left on the present one, it moves on with the calendar. */
export function useChosenMonth(): [Month, (month: Month) => void] {
  const present = monthOf(useToday());
  const [chosen, setChosen] = useState<Month>();
  return [chosen ?? present, (month) => setChosen(month === present ? undefined : month)];
}
