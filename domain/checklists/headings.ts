import { fold } from '@/utils/text';

import type { Role } from './layout';

/** `description` is the question or its guidance, `item` the question or its number, and `answer` the auditor's column. */
export type Meaning = Role | 'description' | 'item' | 'answer';

const ELEMENT =
  '(element|kapitel|abschnitt|bereich|kategorie|rubrik|gruppe|them(a|en)\\w*|prozess(schritt)?|chapter|section|area|category|topic|theme|group|domain|process( step)?|phase|modul)(e|en|s)?\\b';
const NUMBER =
  '(\\b(no|nr|num|number|id|ref|pos|position|code|index|lfd|kurzel|ziffer|clause)\\b|nummer\\b|nr\\b|#|n°)';

/** In folded words. The first match counts. */
const MEANINGS: [Meaning, RegExp][] = [
  ['keywords', /key ?words?|\btags?\b|stichw|schlagw/],
  [
    'keyMark',
    /^[*★]|[*★] ?(frage|question)|stern|schlu(e)?ssel|kernfrage|\b(key|star|k ?o|knock ?out|critical|kritisch\w*|mandatory|must|muss|pflicht\w*)\b/,
  ],
  ['elementCode', new RegExp(`${ELEMENT} ${NUMBER}|(element|kapitel|abschnitts?)(nr|nummer)`)],
  ['number', new RegExp(`^(?!.*\\byes\\b).*${NUMBER}`)],
  // Before guidance, so that "Findings / evidence" of a filled-in list does not get into every later audit.
  ['answer', /^(?!.*(frage|question)).*(feststell|abweich|bemerk|kommentar|finding|comment|remark|objective evidence)/],
  [
    'info',
    /hinweis|erla(e)?uter|erkla(e)?r|beispiel|hilfe|nachweis|mindestanford|guid(ance|eline)|explanat|example|evidence|look for|minimum req|\b(info\w*|hints?|help|tips?|tipps?|notes?|details?|intent|(level|stufe|reifegrad) \d)\b/,
  ],
  [
    'text',
    /frage|question|kriteri|criteri|anforderung|requirement|pru(e)?f(punkt|ung|gegenstand)|check ?(point|punkt|list)|(check|audit|inspection) (item|point)/,
  ],
  [
    'answer',
    /bewert|ergebnis|bemerk|anmerk|kommentar|feststell|abweich|massnahm|antwort|erfu(e)?llt|punkt(e|zahl)|gewicht|datum|termin|scor(e|ing)|rating|result|status|comment|remark|finding|observ|answer|respons|owner|weight|\b(actions?|points|date|due|yes|ja|nein|ok|n?i ?o|n a)\b/,
  ],
  ['element', new RegExp(ELEMENT)],
  ['description', /beschreibung|bezeichnung|inhalt|wortlaut|titel|descript|summary|statement|wording|title|\btext\b/],
  ['item', /\b(items?|punkt|checks?|controls?|tasks?|aufgabe|merkmal)\b/],
];

/** What a column's heading says in German or English; null also for a cell that is too long to be a heading. */
export function meaningOf(heading: string): Meaning | null {
  const [name = ''] = heading.trim().split(/\s\(/);
  if (name.length > 100) return null;
  const words = fold(name.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z\d*★#°]+/g) ?? [];
  return (words.length <= 8 && MEANINGS.find(([, pattern]) => pattern.test(words.join(' ')))?.[0]) || null;
}
