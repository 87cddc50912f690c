import { limits } from '@/config/limits';
import { identity, splitKeywords, type ElementContent, type QuestionContent } from '@/domain/catalogues/draft';
import { excerpt, type FileProblem } from '@/domain/catalogues/problems';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { Sheet, SheetRow } from '@/domain/spreadsheets/sheet';
import { appendLine } from '@/utils/text';

import { isCode, keyMarkOf, looksLikeDate } from './cells';
import { entriesOf, headingOf, type Entry, type Heading } from './entries';
import { cellAt, rowAt, sameHeaderIn, type Layout, type RowKind } from './layout';
import { withNumbers } from './numbering';
import { proposeKinds } from './rowKinds';

/** More than a catalogue's questions can fill, even with a heading and guidance for each. */
const MOST_ROWS = limits.catalogueQuestions * 4;

/** A row below the header, and what becomes of it. */
export interface ChecklistRow {
  id: string;
  /** Given where several sheets are read. */
  sheet?: string;
  row: SheetRow;
  kind: RowKind;
  /** The element that it begins. */
  element?: ElementContent;
  question?: QuestionContent;
  /** Its number as the spreadsheet shows it, where that has become a date. */
  date?: string;
}

export interface Checklist {
  rows: ChecklistRow[];
  elements: ElementContent[];
  /** While there are any, nothing can be imported. */
  problems: FileProblem[];
}

interface Placed extends Entry, Pick<ChecklistRow, 'id' | 'sheet' | 'kind'> {}

interface Group extends Heading {
  opener: Placed;
  asked: Placed[];
}

function entriesIn(sheets: Sheet[], layout: Layout): Placed[] {
  const header = rowAt(sheets[layout.sheet] as Sheet, layout.headerLine);
  return sheets.flatMap((sheet, index) => {
    if (index !== layout.sheet && !layout.moreSheets.includes(index)) return [];
    const entries = entriesOf(sheet, index === layout.sheet ? header : header && sameHeaderIn(sheet, header), layout);
    const kinds = proposeKinds(entries);
    const name = layout.moreSheets.length > 0 ? sheet.name : undefined;
    return entries.map((entry, position) => {
      const id = `${index}:${entry.row.line}`;
      return { ...entry, id, sheet: name, kind: layout.kinds[id] ?? (kinds[position] as RowKind) };
    });
  });
}

const nameOf = (code: string, name: string): Heading =>
  !code && isCode(name) ? headingOf(name, '') : headingOf(code, name);

/** A heading always begins an element. In a column, the same name is the same element wherever it stands. */
function grouped(entries: Placed[]): Group[] {
  const groups: Group[] = [];
  const byName = new Map<string, Group>();
  let current: Group | undefined;
  let sheet: string | undefined;

  function begin(heading: Heading, opener: Placed): Group {
    const group = { ...heading, opener, asked: [] };
    groups.push(group);
    byName.set(identity(heading.code || heading.title), group);
    return group;
  }

  function named(entry: Placed): Group | undefined {
    if (entry.repeatsHeader || !(entry.element || entry.elementCode)) return undefined;
    const heading = nameOf(entry.elementCode, entry.element);
    const isTitled = (group?: Group): boolean => identity(group?.title ?? '') === identity(heading.title);
    if (!heading.code && isTitled(current)) return current;
    const known = byName.get(identity(heading.code || heading.title));
    return known && (!heading.title || isTitled(known)) ? known : begin(heading, entry);
  }

  for (const entry of entries) {
    if (entry.sheet !== sheet) [sheet, current] = [entry.sheet, undefined];
    const above = current?.asked.at(-1);
    // A row that is left out may still name the element of those below it.
    if (entry.kind !== 'heading' && entry.text) current = named(entry) ?? current;
    if (entry.kind === 'heading') current = (entry.text ? undefined : named(entry)) ?? begin(entry.heading, entry);
    else if (entry.kind === 'question') {
      current ??= begin(nameOf('', sheet ?? ''), entry);
      current.asked.push(entry);
    } else if (entry.kind === 'guidance' && above) above.info = [entry.text, entry.info].reduce(appendLine, above.info);
    else entry.kind = 'leftOut';
  }
  return groups.filter(({ asked }) => asked.length > 0);
}

const STARRED = /^[*★]\s*|\s*[*★]$/;

const questionOf = ({ number, text, info, keywords, keyMark }: Entry): QuestionContent => ({
  number: number.replace(STARRED, ''),
  text,
  info,
  keywords: keywords ? splitKeywords(keywords.includes('|') ? keywords : keywords.replace(/[,;\n]/g, '|')) : [],
  isStar: keyMarkOf(keyMark) === true || STARRED.test(number),
});

const problemAt = ({ sheet, row }: Placed, code: ErrorCode, values?: AppError['values']): FileProblem => ({
  line: row.line,
  isRow: true,
  sheet,
  error: new AppError(code, values),
});

function problemsIn({ asked, opener, code, title }: Group): FileProblem[] {
  const problems: FileProblem[] = [];
  const lineByNumber = new Map<string, number>();
  const isTooLong = (text: string): boolean => text.length > limits.textLength;
  if ([code, title].some(isTooLong)) problems.push(problemAt(opener, 'checklists.errors.tooLong'));
  for (const entry of asked) {
    const { text, info, keywords, keyMark, row } = entry;
    const complain = (...cause: [ErrorCode, AppError['values']?]) => problems.push(problemAt(entry, ...cause));
    const number = entry.number.replace(STARRED, '');
    const first = lineByNumber.get(identity(number));
    if (first && number) complain('checklists.errors.numberRepeated', { number: excerpt(number), first });
    else lineByNumber.set(identity(number), row.line);
    if (!text) complain('checklists.errors.noText');
    if (looksLikeDate(number)) complain('checklists.errors.numberIsDate', { number });
    if (keyMarkOf(keyMark) === undefined) complain('checklists.errors.keyMarkUnknown', { value: excerpt(keyMark) });
    if ([number, text, info, keywords].some(isTooLong)) complain('checklists.errors.tooLong');
  }
  return problems;
}

const refused = (code: ErrorCode): FileProblem[] => [{ line: null, error: new AppError(code) }];

function problemsOf(entries: Placed[], groups: Group[]): FileProblem[] {
  const firstTooMany = entries.filter(({ kind }) => kind === 'question')[limits.catalogueQuestions];
  if (firstTooMany) return [problemAt(firstTooMany, 'catalogues.errors.tooManyQuestions')];
  return groups.length === 0 ? refused('checklists.errors.noQuestions') : groups.flatMap(problemsIn);
}

/** The catalogue that a layout makes of a file, with every row accounted for. */
export function readChecklist(sheets: Sheet[], layout: Layout): Checklist {
  const used = [layout.sheet, ...layout.moreSheets].map((index) => sheets[index] as Sheet);
  if (used.some(({ isCut }) => isCut) || used.reduce((sum, { rows }) => sum + rows.length, 0) > MOST_ROWS) {
    return { rows: [], elements: [], problems: refused('checklists.errors.tooManyRows') };
  }
  const entries = entriesIn(sheets, layout);
  const groups = grouped(entries);
  const elements = withNumbers(
    groups.map(({ code, title, asked }) => ({ code, title, questions: asked.map(questionOf) })),
  );

  const begun = new Map(
    groups.map(({ opener, asked }, index) => [opener.kind === 'heading' ? opener : asked[0], elements[index]]),
  );
  const made = new Map(
    groups.flatMap(({ asked }, index) => asked.map((entry, at) => [entry, elements[index]?.questions[at]] as const)),
  );
  const rows = entries.map((entry): ChecklistRow => {
    const { id, sheet, row, number } = entry;
    const [element, question] = [begun.get(entry), made.get(entry)];
    const shown = cellAt(row, layout.roles.indexOf('number')).normalize();
    const date = question && shown && shown !== number ? shown : undefined;
    return {
      id,
      sheet,
      row,
      kind: entry.kind === 'heading' && !element ? 'leftOut' : entry.kind,
      element,
      question,
      date,
    };
  });
  return { rows, elements, problems: problemsOf(entries, groups) };
}
