import { startOfDay } from 'date-fns/startOfDay';

import type { Formatter } from '../../core/format/Formatter';

/** `tomorrow at 9:41`. Midnight reads as 23:59 on the last valid day. */
export function formatPassExpiry(formatter: Formatter, time: number): string {
  const isMidnight = startOfDay(time).getTime() === time;
  return formatter.formatDateTime(isMidnight ? time - 1 : time);
}
