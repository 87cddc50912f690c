import { translator, type Translate } from '@/config/texts';
import { toneColors } from '@/config/tokens';
import { paperName } from '@/domain/audits/labels';
import { guidanceOf, type Slot } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';
import { headingLabel, worded } from '@/domain/catalogues/catalogue';
import type { Block, Cell } from '@/domain/report/blocks';
import type { Printable } from '@/domain/report/paper/paper';
import { headBlocks, letterheadBlocks } from '@/domain/report/sections/head';
import { paragraphs, table, untitled } from '@/domain/report/sections/parts';
import type { Letterhead } from '@/domain/report/source';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { readTimetable } from './timetable';

/** A row for each element, under it one for each question that lists evidence. Steps and tracks add nothing twice. */
export function evidenceRows(slots: Slot[], language: Language): Cell[][] {
  return [...groupBy(slots, ({ element }) => element)].flatMap(([element, ofElement]) => {
    const rows = [...groupBy(ofElement, ({ question }) => question)].flatMap(([question, own]) => {
      const items = [...new Set(own.flatMap((slot) => guidanceOf(slot, language).evidence))];
      const topic = `${(own[0] as Slot).number} ${worded(question, language).title}`;
      return items.length > 0 ? [[{ text: topic }, { text: items.join('; ') }]] : [];
    });
    return rows.length > 0 ? [headingRow(headingLabel(element, language), 0), ...rows] : [];
  });
}

function headingRow(text: string, column: 0 | 1): Cell[] {
  return [0, 1].map((index) => ({ text: index === column ? text : '', strong: true, paint: toneColors.neutral }));
}

function timetableBlocks(text: string, t: Translate): Block[] {
  const columns = [
    { label: t('auditPlan.time'), width: 22 },
    { label: t('auditPlan.item'), width: 78 },
  ];
  const rows = readTimetable(text).map(({ time, item, isHeading }) =>
    isHeading ? headingRow(item, 1) : [{ text: time }, { text: item }],
  );
  return table(columns, rows);
}

/** What the supplier gets before the visit. It is made of the head and the scope, and shows no answer or note. */
export function buildAuditPlan(
  workbook: Workbook,
  { timetable, letterhead }: { timetable: string; letterhead: Letterhead },
  language: Language,
  today: Day,
): Printable {
  const t = translator(language);
  const { title, organisation, site, date, kind, steps } = workbook.audit;
  const banner: Block = {
    kind: 'banner',
    kicker: joinFilled([t('auditPlan.name'), kind !== 'generic' && t(`audits.kind.${kind}`)], ' · '),
    title,
    subtitle: joinFilled([organisation, site], ', '),
    state: formatDay(date, language),
    stateNote: t('report.asOf', { day: formatDay(today, language) }),
  };
  const evidenceColumns = [
    { label: t('auditPlan.topic'), width: 34 },
    { label: t('auditPlan.evidence'), width: 66 },
  ];
  const stepNames = steps.map(({ name }) => name).join(', ');
  const sections = [
    untitled('cover', [
      ...letterheadBlocks({ t, letterhead }),
      banner,
      ...headBlocks({ workbook, t, language }),
      ...paragraphs([stepNames && `${t('auditPlan.steps')}: ${stepNames}`]),
    ]),
    { id: 'timetable', title: t('auditPlan.timetable'), intro: '', blocks: timetableBlocks(timetable, t) },
    {
      id: 'documents',
      title: t('auditPlan.documents'),
      intro: t('auditPlan.documentsIntro'),
      blocks: table(evidenceColumns, evidenceRows(workbook.slots, language)),
    },
  ];
  return {
    name: paperName(t('auditPlan.name'), workbook.audit, date),
    language,
    sections: sections.filter(({ blocks }) => blocks.length > 0),
  };
}
