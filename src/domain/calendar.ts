import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { LIMITS } from './limits';

/** A calendar day as `YYYY-MM-DD`. It is the same day in every time zone. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** Both ends count. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function dayOf(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** The start of a day or month on the device's clock. */
export function dateOf(dayOrMonth: Day | Month): Date {
  return parseISO(dayOrMonth);
}

export function currentDay(): Day {
  return dayOf(new Date());
}

export function isAcceptedDay(day: Day): boolean {
  return (
    day.length === LIMITS.firstDay.length && isWithin(day, { from: LIMITS.firstDay, to: LIMITS.lastDay })
  );
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function yearOf(dayOrMonth: Day | Month): string {
  return dayOrMonth.slice(0, 4);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(dayOf(addMonths(dateOf(month), months)));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dateOf(to), dateOf(from));
}

export function isWithin(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

export function earliest(first: Day, others: readonly Day[]): Day {
  return others.reduce((best, day) => (day < best ? day : best), first);
}

export function latest(first: Day, others: readonly Day[]): Day {
  return others.reduce((best, day) => (day > best ? day : best), first);
}

export function daysOfMonths(first: Month, last: Month = first): DayRange {
  return { from: `${first}-01`, to: dayOf(lastDayOfMonth(dateOf(last))) };
}

export function monthsFrom(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}
