import { HOUR_MS, MINUTE_MS } from '../../constants/durations';
import type { HistoryEntry } from './ReminderHistory';

const INTERVAL_AFTER_EXIT_MS = 10 * MINUTE_MS;

/**
 * Longer, because two consecutive entries have an unreported exit between them,
 * which can have happened only seconds ago.
 */
const INTERVAL_AFTER_ENTRY_MS = HOUR_MS;

/** False before a first reminder, and when the clock has moved backwards. */
export function isRepeatedEntry(
  { lastExitAt, lastReminderAt }: HistoryEntry,
  now: number,
): boolean {
  if (lastReminderAt === null) {
    return false;
  }
  const elapsedMs = now - (lastExitAt ?? lastReminderAt);
  const intervalMs =
    lastExitAt === null ? INTERVAL_AFTER_ENTRY_MS : INTERVAL_AFTER_EXIT_MS;
  return elapsedMs >= 0 && elapsedMs < intervalMs;
}
