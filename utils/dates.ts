import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/types/language';
import type { Day, Instant } from '@/types/time';

const locales = { de, en: enGB };
const dayPatterns = { de: 'dd.MM.yyyy', en: 'd MMM yyyy' };

export const now = (): Instant => new Date().toISOString();
export const toDay = (date: Date): Day => format(date, 'yyyy-MM-dd');
export const today = (): Day => toDay(new Date());

/** Local midnight of the day. */
export const fromDay = (day: Day): Date => parseISO(day);

export const isDay = (text: string): boolean => /^[12]\d{3}-\d\d-\d\d$/.test(text) && !isNaN(fromDay(text).getTime());

/** A year outside these is a slip of the finger. */
export const PLAUSIBLE_DAYS = { first: '1990-01-01', last: '2099-12-31' };

/** For what users enter. Stored days need only pass `isDay`. */
export const isPlausibleDay = (text: string): boolean =>
  isDay(text) && text >= PLAUSIBLE_DAYS.first && text <= PLAUSIBLE_DAYS.last;

/** A day, or the local day of an instant. */
export function formatDay(day: Day | Instant, language: Language): string {
  return format(parseISO(day), dayPatterns[language], { locale: locales[language] });
}

export function formatInstant(instant: Instant, language: Language): string {
  return format(parseISO(instant), `${dayPatterns[language]}, HH:mm`, { locale: locales[language] });
}

/** Minutes that this device's time zone is ahead of UTC at that instant. */
export const utcOffsetAt = (instant: Instant): number => 0 - parseISO(instant).getTimezoneOffset();

/** "6 Jan 2027, 15:30 UTC+01:00", wherever the device is. */
export function formatInZone(instant: Instant, utcOffset: number, language: Language): string {
  const clock = (ms: number): string => new Date(ms).toISOString();
  const local = clock(Date.parse(instant) + utcOffset * 60_000);
  const zone = `UTC${utcOffset < 0 ? '-' : '+'}${clock(Math.abs(utcOffset) * 60_000).slice(11, 16)}`;
  return `${formatDay(local.slice(0, 10), language)}, ${local.slice(11, 16)} ${zone}`;
}
