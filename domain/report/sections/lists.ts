import { toneColors } from '@/config/tokens';
import { evidenceTicked, type EvidenceTick } from '@/domain/audits/answer';
import { slotKey } from '@/domain/audits/slots';
import { identity } from '@/domain/catalogues/draft';
import { carriedLabel, formerLabel, originLabel, statusLabel } from '@/domain/points/labels';
import { isOverdue, type ListedPoint } from '@/domain/points/point';
import { groupBy } from '@/utils/collections';
import { formatDay } from '@/utils/dates';
import { compareText, joinFilled } from '@/utils/text';

import type { Block, Cell, Section } from '../blocks';
import type { Entry, Source } from '../source';
import { questionCell, section, shortReference, table } from './parts';

/** The questions for which `textOf` has something to say, with what it says. */
function questionTable(source: Source, label: string, textOf: (entry: Entry) => string | false): Block[] {
  const columns = [
    { label: source.t('report.column.question'), width: 45 },
    { label, width: 55 },
  ];
  const rows = source.entries.flatMap((entry) => {
    const text = textOf(entry);
    return text ? [[questionCell(entry, source), { text }]] : [];
  });
  return table(columns, rows);
}

/** A row for each reason, with all the questions that it was given for. */
function skippedTable(source: Source, notYetDue: boolean, fallback: string): Block[] {
  const { t, entries } = source;
  const skipped = entries.filter(({ answer }) => answer.notEvaluated && answer.notYetDue === notYetDue);
  const reasonOf = ({ answer }: Entry): string => answer.reason.trim() || fallback;
  const columns = [
    { label: t('report.column.reason'), width: 45 },
    { label: t('report.column.question'), width: 55 },
  ];
  const rows = [...groupBy(skipped, (entry) => identity(reasonOf(entry))).values()].map((own) => {
    const first = own[0] as Entry;
    const questions = own.length > 1 ? { text: own.map(shortReference).join(', ') } : questionCell(first, source);
    return [{ text: reasonOf(first) }, questions];
  });
  return table(columns, rows);
}

export function gapSections(source: Source): Section[] {
  const { t, language } = source;
  const printed = new Set(source.findings);
  const ticked = (tick: EvidenceTick, { slot, answer }: Entry): string[] =>
    evidenceTicked(tick, slot, answer, language);
  const missing = questionTable(source, t('report.section.missingEvidence'), (entry) =>
    ticked('missing', entry).join('\n'),
  );
  const seen = questionTable(
    source,
    t('report.evidenceSeen'),
    (entry) => !printed.has(entry) && ticked('seen', entry).join('; '),
  );
  return [
    section(source, 'missingEvidence', missing),
    section(source, 'notYetDue', skippedTable(source, true, t('scoring.notYetDue'))),
    section(source, 'notEvaluated', skippedTable(source, false, t('report.noReason'))),
    section(source, 'evidenceSeen', seen),
  ];
}

export function statusCell(point: ListedPoint, { t, today }: Pick<Source, 't' | 'today'>): Cell {
  const text = statusLabel(point.status, t);
  if (isOverdue(point, today)) return { text: t('points.overdue'), note: text, strong: true, paint: toneColors.bad };
  return point.status === 'Done' ? { text, paint: toneColors.good } : { text };
}

export function pointsSection(source: Source): Section {
  const { t, language, points, entries } = source;
  const entryByKey = new Map(entries.map((entry) => [entry.slot.key, entry]));
  const columns = [
    { label: t('report.column.number'), width: 5.5, centred: true },
    { label: t('points.field.description'), width: 34 },
    { label: t('report.column.question'), width: 17 },
    { label: t('points.field.owner'), width: 16 },
    { label: t('points.field.dueDate'), width: 13 },
    { label: t('points.field.status'), width: 14.5, centred: true },
  ];
  const rows = points.map((point) => {
    const entry = entryByKey.get(slotKey(point));
    return [
      { text: String(point.seq), strong: true },
      {
        text: point.description.trim(),
        note: joinFilled(
          [originLabel, carriedLabel, formerLabel].map((label) => label(point, t, language)),
          '\n',
        ),
      },
      { text: entry?.number ?? '–', note: entry?.scope },
      { text: point.owner.trim() || '–' },
      { text: point.dueDate ? formatDay(point.dueDate, language) : '–' },
      statusCell(point, source),
    ];
  });
  return section(source, 'points', table(columns, rows, t('report.noPoints')));
}

export function documentsSection(source: Source): Section {
  const { t, language, documents, entries } = source;
  const citations = entries.flatMap((entry) => entry.documentIds.map((id) => ({ id, at: shortReference(entry) })));
  const citationsOf = groupBy(citations, ({ id }) => id);
  const columns = [
    { label: t('report.column.document'), width: 55 },
    { label: t('report.column.citedAt'), width: 45 },
  ];
  const compare = compareText(language);
  const rows = [...documents]
    .sort((a, b) => compare(a.name, b.name))
    .map(({ id, name }) => [
      { text: name },
      { text: (citationsOf.get(id) ?? [{ at: '–' }]).map(({ at }) => at).join(', ') },
    ]);
  return section(source, 'documents', table(columns, rows));
}
