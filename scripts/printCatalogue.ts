import { readFileSync, statSync } from 'node:fs';

import { translator } from '../config/texts';
import { openCatalogueFile } from '../domain/catalogues/openCatalogueFile';
import type { TemplateReading } from '../domain/catalogues/parseCatalogue';
import { describeProblem, refuseIfTooLarge, rowName } from '../domain/catalogues/problems';
import { filledColumns, titleText, unreadSheets } from '../domain/checklists/columns';
import { rowText } from '../domain/checklists/layout';
import { proposeLayout } from '../domain/checklists/proposeLayout';
import { readChecklist } from '../domain/checklists/readChecklist';
import type { Sheet } from '../domain/spreadsheets/sheet';

const t = translator('en');

/** Takes what the preview would propose, and tells on standard error what it would show. */
function asProposed(sheets: Sheet[]): TemplateReading {
  const layout = proposeLayout(sheets);
  const { rows, elements, problems } = readChecklist(sheets, layout);
  if (problems.length > 0) return { problems };
  for (const name of unreadSheets(sheets, layout)) {
    console.error(`${t('checklists.sheet')} ${name}: ${t('checklists.unused')}`);
  }
  const text = titleText(sheets, layout);
  if (text) console.error(t('checklists.aboveHeader', { text }));
  for (const { name, role } of filledColumns(sheets, layout)) {
    console.error(`${t('checklists.column', { name })}: ${t(role ? `checklists.role.${role}` : 'checklists.unused')}`);
  }
  for (const { row, sheet, kind, date } of rows) {
    const place = rowName(row.line, sheet, t);
    if (kind === 'leftOut') console.error(`${place}: ${t('checklists.kind.leftOut')}: ${rowText(row, 80)}`);
    if (date) console.error(`${place}: ${t('checklists.wasDate', { date })}`);
  }
  return { elements };
}

async function problemsOf(file: string): Promise<string[]> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) return [`There is no file ${file}`];
  const opened = refuseIfTooLarge(stats.size) ?? (await openCatalogueFile(readFileSync(file)));
  const reading = 'sheets' in opened ? asProposed(opened.sheets) : opened;
  if ('problems' in reading) return reading.problems.map((problem) => describeProblem(problem, t));
  console.log(JSON.stringify(reading, null, 2));
  return [];
}

void problemsOf(process.argv[2] as string).then((problems) => {
  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
});
