import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/durations';
import { i18n } from '../../i18n';
import type { Services } from '../../services/Services';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const SMALL_UNIT_STEP = 5;
const MAX_SMALL_UNIT_COUNT = 1000;

/** Formats distances and times for the phone's locale and time zone. */
export class Formatter {
  constructor(private readonly services: Pick<Services, 'clock' | 'locale'>) {}

  /** `30 m`, `1.2 km`, `100 ft` or `0.7 mi`. */
  formatDistance(distanceM: number): string {
    const isMetric = this.services.locale.usesMetricSystem();
    const smallUnitCount = isMetric ? distanceM : distanceM / METERS_PER_FOOT;
    const roundedCount =
      Math.round(smallUnitCount / SMALL_UNIT_STEP) * SMALL_UNIT_STEP;
    if (roundedCount < MAX_SMALL_UNIT_COUNT) {
      const key = isMetric ? 'format.meters' : 'format.feet';
      return i18n.t(key, { value: roundedCount });
    }

    const largeUnitCount =
      distanceM / (isMetric ? METERS_PER_KILOMETER : METERS_PER_MILE);
    const value = largeUnitCount.toLocaleString(
      this.services.locale.getLanguageTag(),
      { maximumFractionDigits: largeUnitCount < 10 ? 1 : 0 },
    );
    return i18n.t(isMetric ? 'format.kilometers' : 'format.miles', { value });
  }

  /** `Sun 31 Jan`, with the year unless it is the current one. */
  formatDate(time: number): string {
    const { clock, locale } = this.services;
    return new Date(time).toLocaleDateString(locale.getLanguageTag(), {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: isSameYear(time, clock.getTime()) ? undefined : 'numeric',
    });
  }

  /** `9:41` or `9:41 AM`. */
  formatTime(time: number): string {
    const { locale } = this.services;
    return new Date(time).toLocaleTimeString(locale.getLanguageTag(), {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock() ? 'h23' : 'h12',
    });
  }

  /** `today at 9:41`, `yesterday at 9:41` or `Sun 31 Jan at 9:41`. */
  formatDateTime(time: number): string {
    return i18n.t('format.dateTime', {
      date: this.formatRelativeDate(time),
      time: this.formatTime(time),
    });
  }

  /** `Sun 31 Jan, 11:00`. An expiry at midnight shows its last valid day. */
  formatExpiry(time: number): string {
    if (startOfDay(time).getTime() === time) {
      return this.formatDate(time - 1);
    }
    return `${this.formatDate(time)}, ${this.formatTime(time)}`;
  }

  /** `5 minutes`, `23 hours` or `3 days`, rounded to the nearest unit. */
  formatDuration(durationMs: number): string {
    const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
    if (minuteCount * MINUTE_MS < HOUR_MS) {
      return i18n.t('format.minutes', { count: minuteCount });
    }
    const hourCount = Math.round(durationMs / HOUR_MS);
    if (hourCount * HOUR_MS < DAY_MS) {
      return i18n.t('format.hours', { count: hourCount });
    }
    return i18n.t('format.days', { count: Math.round(durationMs / DAY_MS) });
  }

  private formatRelativeDate(time: number): string {
    switch (differenceInCalendarDays(time, this.services.clock.getTime())) {
      case -1:
        return i18n.t('format.yesterday');
      case 0:
        return i18n.t('format.today');
      case 1:
        return i18n.t('format.tomorrow');
      default:
        return this.formatDate(time);
    }
  }
}
