import { countWords, isCode } from './cells';
import type { Entry } from './entries';
import { shareOf, type RowKind } from './layout';

const TOTAL =
  /^((sub-?|grand |section )total|(zwischen|gesamt)(summe|ergebnis|punktzahl|bewertung)|summe|punktzahl|erfüllungsgrad|(total|overall) (score|points|result|rating|possible|for))\b/i;
/** A question may start with these too. */
const PERHAPS_TOTAL = /^(total|overall|gesamt|ergebnis|bewertung)\b/i;
const FOOTER =
  /^(\*|©|(notes?|hinweise?|anmerkung(en)?|legende?|date|datum|auditor|comments?|bemerkung(en)?) ?:|(unterschrift|signature)\b(.*[:_]|\S*( \S+){0,3}$)|ort, datum|\S+ (unterschrift|signature) ?[:_])/i;

const asks = ({ text }: Entry): boolean => text.includes('?');
const endsAsSentence = ({ text }: Entry): boolean => /[.?!]\W{0,2}$/.test(text);
const isAlone = ({ info, keywords, keyMark }: Entry): boolean => !info && !keywords && !keyMark;
const isInCapitals = ({ text }: Entry): boolean => text === text.toUpperCase() && text !== text.toLowerCase();
const isBold = ({ row }: Entry): boolean => row.isBold === true;
const endsInColon = ({ text }: Entry): boolean => text.endsWith(':');

function isTotal(title: string): boolean {
  const words = title.split(' ').filter((word) => /[a-z]/i.test(word) && !isCode(word)).length;
  return TOTAL.test(title) ? words <= 4 : PERHAPS_TOTAL.test(title) && words <= 2;
}

const stemOf = (number: string): string => number.replace(/(\.0+|[.)])$/, '');
const isAbove = (upper: string, lower: string): boolean =>
  upper !== '' && upper !== lower && ['.', '-'].some((mark) => lower.startsWith(stemOf(upper) + mark));
/** As P6.1 is of 6.1.1, even if its title is a question. */
const isElementOf = (code: string, number: string): boolean => /^[A-Z]\d/.test(code) && isAbove(code.slice(1), number);

/** What each row seems to be. A heading in the questions' column is told by how it differs from the other rows. */
export function proposeKinds(entries: Entry[]): RowKind[] {
  const worded = entries.filter(({ text, repeatsHeader }) => text && !repeatsHeader);
  const isUsual = (trait: (entry: Entry) => unknown): boolean => shareOf(worded, trait) > 0.5;
  const narrowest = worded.reduce((least, { span }) => Math.min(least, span), Infinity);
  const areNumbered = isUsual(({ number }) => number);
  const formats = [(entry: Entry) => entry.span > narrowest, isBold].filter((trait) => !isUsual(trait));
  const isFormatted = (entry: Entry): boolean => !isTotal(entry.text) && formats.some((trait) => trait(entry));
  // Where headings have a format, a row in capitals is an abbreviation such as FIFO.
  const spellings = worded.filter(isFormatted).length > 1 ? [endsInColon] : [isInCapitals, endsInColon];
  const marks = [...formats, ...spellings.filter((trait) => !isUsual(trait))];
  const areSentences = isUsual(endsAsSentence);
  const haveCompany = !isUsual(isAlone);
  const hasElementColumn = entries.some(({ element, elementCode }) => element || elementCode);
  const isMarked = (entry: Entry): boolean => !asks(entry) && marks.some((trait) => trait(entry));
  const areHeadingsMarked = hasElementColumn || worded.filter(isMarked).length > 1;

  function isHeading(entry: Entry, next: Entry | undefined): boolean {
    if (next && isElementOf(entry.number, next.number)) return true;
    if (next && isAbove(entry.number, next.number)) return !endsAsSentence(entry) || marks.some((mark) => mark(entry));
    if (asks(entry) || countWords(entry.text) > 12) return false;
    const isFirstNext = /(^|\D)0*1\W?$/.test(next?.number ?? '');
    const isCountedOn = areNumbered && /\d/.test(entry.number) && !isFirstNext && !/^\(?a\b/.test(next?.number ?? '');
    if (isCountedOn && !isFormatted(entry)) return false;
    if (isMarked(entry)) return entry.info === '' && !(entry.number && endsAsSentence(entry));
    if (areHeadingsMarked || entry.number || !isAlone(entry) || endsAsSentence(entry)) return false;
    return (
      next !== undefined && countWords(entry.text) <= 6 && (areSentences || (areNumbered ? isFirstNext : haveCompany))
    );
  }

  const kinds = entries.map((entry, index): RowKind => {
    const { text, number, info, heading } = entry;
    if (entry.repeatsHeader) return heading.title ? 'heading' : 'leftOut';
    if (!asks(entry) && !heading.code && isTotal(heading.title)) return 'leftOut';
    if (text) return isHeading(entry, entries[index + 1]) ? 'heading' : 'question';
    const namesNothing = entry.element ? entry.element === entries[index - 1]?.element : !heading.title;
    if (info && !number && namesNothing) return 'guidance';
    return heading.title || entry.element || entry.elementCode ? 'heading' : 'leftOut';
  });

  // Notes and lines to sign follow the last question.
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index] as Entry;
    if (kinds[index] !== 'question') continue;
    if (entry.number || asks(entry) || !FOOTER.test(entry.text)) break;
    kinds[index] = 'leftOut';
  }
  return kinds;
}
