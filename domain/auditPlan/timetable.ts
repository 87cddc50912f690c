import { isBlank } from '@/utils/text';

const CLOCK = String.raw`\d{1,2}(?:[:.]\d\d(?!\.?\d|\.))`;
const SUFFIX = String.raw`\s?(?:uhr|[ap]m|h)\b`;
const TIME = String.raw`(?:${CLOCK}(?:${SUFFIX})?|\d{1,2}${SUFFIX})`;
const UNTIL = String.raw`\s*(?:[-–]|to|bis)\s*`;
/** "8:30", "8.30 Uhr", "9–12 Uhr", "1 pm to 2:30 pm"; not a date such as "12.03.2027", nor the "5" of "5 whys". */
const TIMED_LINE = new RegExp(String.raw`^((?:(?:${TIME}|\d{1,2})${UNTIL})?${TIME})[\s:–-]*(.*)$`, 'i');

export interface TimetableLine {
  time: string;
  item: string;
  isHeading: boolean;
}

/** The auditor's own lines, with a time at their start set apart. No word is dropped. */
export function readTimetable(text: string): TimetableLine[] {
  return text
    .split('\n')
    .filter((line) => !isBlank(line))
    .map((typed) => {
      const line = typed.trim();
      const [, time = '', item = line] = TIMED_LINE.exec(line) ?? [];
      const isHeading = time === '' && line.endsWith(':');
      return { time, item: isHeading ? line.slice(0, -1) : item, isHeading };
    });
}
