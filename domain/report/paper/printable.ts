import { withWordSigns } from '@/utils/wordSigns';

const CONTROLS = '\\0-\\x08\\x0e-\\x1f\\x7f-\\x9f\\ud800-\\udfff\\ufff9-\\ufffc\\ufffe\\uffff';
/** Soft hyphen, fillers, marks of direction and others that a field does not show. */
const INVISIBLE =
  '\\xad\\u034f\\u061c\\u115f\\u1160\\u180e\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u206f\\u3164\\ufeff';
/** With the flag `u`, only a surrogate that has lost its other half is found. */
const UNPRINTABLE = new RegExp(`[${CONTROLS}${INVISIBLE}]`, 'gu');
/** A joiner shapes Persian, Indian scripts and emoji, but does nothing after a European letter. */
const IDLE_JOINERS = /(^|[\0-\u058f\u1e00-\u200a\u2010-\u20cf])[\u200c\u200d]+/g;
const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
/** Most text is this plain, and needs none of the work. */
const PLAIN = /^[\n -~\xa0-\xac\xae-\u017f]*$/;

/** Text as a field shows it: without invisible marks, and with one kind of line break. */
export function printable(text: string): string {
  if (PLAIN.test(text)) return text;
  return withWordSigns(text)
    .replace(UNPRINTABLE, '')
    .replace(IDLE_JOINERS, '$1')
    .replace(LINE_BREAK, '\n')
    .replaceAll('\u202f', '\u00a0')
    .normalize('NFC');
}
