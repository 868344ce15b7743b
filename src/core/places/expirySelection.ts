import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import { isExpired } from './expiry';

const DEFAULT_HOUR = 12;

/** An expiry as the pickers show it, in the phone's time zone. */
export interface ExpirySelection {
  date: Date;
  /** When false, the time of day in `date` is ignored. */
  hasTime: boolean;
}

function selectWholeDay(day: Date | number): ExpirySelection {
  const date = set(startOfDay(day), { hours: DEFAULT_HOUR });
  return { date, hasTime: false };
}

/** Selects tomorrow when `expiresAt` is null or has passed. */
export function buildExpirySelection(
  expiresAt: string | null,
  now: number,
): ExpirySelection {
  if (expiresAt === null || isExpired({ expiresAt }, now)) {
    return selectWholeDay(addDays(now, 1));
  }
  const time = Date.parse(expiresAt);
  return startOfDay(time).getTime() === time
    ? selectWholeDay(time - 1)
    : { date: new Date(time), hasTime: true };
}

/** Returns the calendar day of `day` at the hour and minute of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(startOfDay(day), {
    hours: time.getHours(),
    minutes: time.getMinutes(),
  });
}

/** A date without a time ends at the following local midnight. */
export function computeExpiresAt({ date, hasTime }: ExpirySelection): string {
  return (hasTime ? date : startOfDay(addDays(date, 1))).toISOString();
}
