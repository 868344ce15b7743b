import { MINUTE_MS } from '../../constants/durations';
import { i18n } from '../../i18n';
import type { Code } from '../../models/code';
import type { LocalNotification } from '../../services/Notifications';
import { forceLeftToRight } from '../format/codeText';
import { isExpired } from '../places/expiry';
import { buildPlaceUrl } from '../places/placeUrl';
import type { IndexEntry } from '../vault/indexEntry';

export const REMINDER_TIMEOUT_MS = 15 * MINUTE_MS;
export const TEST_REMINDER_ID = 'test';

/** The Unicode blocks of right-to-left scripts, and the controls that act so. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}\u200F\u202B\u202E\u2067]/u;

type ReminderText = Pick<LocalNotification, 'title' | 'body'>;

function formatBody(
  name: string,
  codes: Pick<Code, 'label' | 'value'>[],
): string {
  function joinCodes(formatValue: (value: string) => string): string {
    const codeTexts = codes.map(({ label, value }) =>
      codes.length > 1 && label !== ''
        ? `${label} ${formatValue(value)}`
        : formatValue(value),
    );
    return `${name}: ${codeTexts.join(' · ')}`;
  }

  const plainBody = joinCodes(value => value);
  return RIGHT_TO_LEFT_PATTERN.test(plainBody)
    ? joinCodes(forceLeftToRight)
    : plainBody;
}

function buildText(entry: IndexEntry | null, now: number): ReminderText {
  const title = i18n.t('reminders.notification.title');
  const lockedBody = i18n.t('reminders.notification.lockedBody');
  if (entry === null) {
    return { title, body: lockedBody };
  }

  const { name } = entry;
  const codes = entry.codes
    .filter(code => !isExpired(code, now))
    .flatMap(code => code.content ?? []);
  if (codes.length === 0) {
    const namedTitle = i18n.t('reminders.notification.namedTitle', { name });
    return { title: namedTitle, body: lockedBody };
  }
  return { title, body: formatBody(name, codes) };
}

/** Builds a place's notification. `entry` is null when it is unreadable. */
export function buildReminder(
  placeId: string,
  entry: IndexEntry | null,
  now: number,
): Omit<LocalNotification, 'isSilent'> {
  return {
    id: placeId,
    url: buildPlaceUrl(placeId),
    timeoutMs: REMINDER_TIMEOUT_MS,
    ...buildText(entry, now),
  };
}

export function buildTestReminder(): LocalNotification {
  return {
    id: TEST_REMINDER_ID,
    url: null,
    timeoutMs: REMINDER_TIMEOUT_MS,
    isSilent: false,
    title: i18n.t('reminders.notification.testTitle'),
    body: i18n.t('reminders.notification.testBody'),
  };
}
