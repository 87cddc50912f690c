import type { Day } from '@/types/time';
import { isPlausibleDay } from '@/utils/dates';
import { fold } from '@/utils/text';

const MONTHS = [
  'jan|januar|january|janner',
  'feb|februar|february',
  'mar|march|marz|maerz|mrz',
  'apr|april',
  'may|mai',
  'jun|june|juni',
  'jul|july|juli',
  'aug|august',
  'sep|sept|september',
  'oct|october|okt|oktober',
  'nov|november',
  'dec|december|dez|dezember',
].map((names) => names.split('|'));

const LEAD_IN = /^'?(?:(?:by|until|on|bis(?: zum)?|zum|am) )?/;
const WEEKDAY = /^(?:[a-z]+(?:day|tag)|mittwoch|mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)\b\.?,? ?(?:den )?/;
const TIME = /(?:t|,? )\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|uhr|z|utc|[+-]\d\d:?\d\d)?$/;

/** A due date lies about this many years from today, which tells the year from the day in "15/03/27". */
const NEAR_YEARS = { before: 1, after: 3 };

type Parts = [year: string, month: string, day: string];

function dayOf([year, month, day]: Parts): Day[] {
  const text = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isPlausibleDay(text) ? [text] : [];
}

const monthOf = (name: string): string => String(MONTHS.findIndex((names) => names.includes(name)) + 1);

function ordersOf(text: string): Parts[] {
  // A date cell that has lost its format shows the days since the start of a spreadsheet's calendar.
  if (/^[45]\d{4}$/.test(text)) return ordersOf(new Date(Date.UTC(1899, 11, 30 + Number(text))).toJSON().slice(0, 10));
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  const parts = compact?.slice(1) ?? text.match(/\d+|[^\d\s.,/\u2010-\u2015年月日-]+/g) ?? [];
  if (parts.length !== 3) return [];
  const [first, second, third] = parts as Parts;
  if (/\D/.test(first)) return [[third, monthOf(first), second]];
  const month = /\D/.test(second) ? monthOf(second) : second;
  if (first.length === 4) return [[first, month, third]];
  if (month !== second || /^\d+\. ?\d+\. ?\d+\.?$/.test(text)) return [[third, month, first]];
  // Mixed signs, as in "1.-3.12", are a span of days.
  if (!/^\d+([^\d.,]+)\d+\1\d+$/.test(text)) return [];
  return [
    [third, second, first],
    [third, first, second],
    [first, second, third],
  ];
}

/** Every day that a typed text can mean: two for "03/04/2027", and none for "CW 14" or a day without its year. */
export function daysMeant(typed: string, today: Day): Day[] {
  const text = fold(typed)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(LEAD_IN, '')
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1');
  const days = [...new Set(ordersOf(text).flatMap(dayOf))].sort();
  const near = days.filter((day) => {
    const years = parseInt(day, 10) - parseInt(today, 10);
    return years >= -NEAR_YEARS.before && years <= NEAR_YEARS.after;
  });
  return near.length > 0 || /^\d+$/.test(text) ? near : days;
}
