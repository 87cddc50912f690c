import { paperName } from '@/domain/audits/labels';
import type { Workbook } from '@/domain/audits/workbook';
import { coverageLabel, resultLabel } from '@/domain/scoring/describe';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Printable } from './paper/paper';
import { elementsSection } from './sections/charts';
import { closingSection, rulesSection, signaturesSection } from './sections/closing';
import { coverSection, isProvisional, reasonsSection, summarySection } from './sections/cover';
import { findingSections, mainFindingsSection } from './sections/findings';
import { documentsSection, gapSections, pointsSection } from './sections/lists';
import { matrixSection, questionsSection } from './sections/matrix';
import { stepsSection, tracksSection } from './sections/scopes';
import { trendSections } from './sections/trend';
import { gatherSource, type Attachments, type Source } from './source';

/** An audit's report in one language: what the preview, the PDF and the CSV all show. */
export interface Report extends Printable {
  source: Source;
  /** One line that tells this report from others: for its files, its page footer and a mail's subject. */
  name: string;
}

function nameOf(source: Source): string {
  const { t, workbook, version } = source;
  const name = paperName(t('report.name'), workbook.audit, workbook.audit.date);
  return joinFilled(
    [name, version > 1 && `v${version}`, isProvisional(source) && `(${t('scoring.provisional')})`],
    ' ',
  );
}

export function buildReport(workbook: Workbook, attachments: Attachments, language: Language, today: Day): Report {
  const source = gatherSource(workbook, attachments, language, today);
  const sections = [
    coverSection(source),
    tracksSection(source),
    summarySection(source),
    mainFindingsSection(source),
    stepsSection(source),
    reasonsSection(source),
    elementsSection(source),
    matrixSection(source),
    ...trendSections(source),
    ...findingSections(source),
    pointsSection(source),
    ...gapSections(source),
    documentsSection(source),
    questionsSection(source),
    rulesSection(source),
    closingSection(source),
    signaturesSection(source),
  ];
  return { source, language, name: nameOf(source), sections: sections.filter(({ blocks }) => blocks.length > 0) };
}

export function reportMail({ name, source }: Report): { subject: string; body: string } {
  const { t, language, workbook } = source;
  const { title, organisation, date } = workbook.audit;
  const { overall } = workbook.result;
  const result = [
    resultLabel(overall, t, language),
    workbook.audit.onlySlots && t('scope.narrowed'),
    coverageLabel(overall, t),
    isProvisional(source) && t('scoring.provisional'),
  ];
  const values = { title, organisation, day: formatDay(date, language), result: joinFilled(result, ', ') };
  return { subject: name, body: t('report.mailBody', values) };
}
