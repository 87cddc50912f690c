import { openCatalogueFile } from '@/domain/catalogues/openCatalogueFile';
import { proposeLayout } from '@/domain/checklists/proposeLayout';
import { readChecklist } from '@/domain/checklists/readChecklist';
import { sheetTable } from '@/domain/documents/shownTable';
import { openSpreadsheet } from '@/domain/spreadsheets/readSheets';

async function previewed(bytes: Uint8Array) {
  const opened = await openCatalogueFile(bytes);
  return 'sheets' in opened ? readChecklist(opened.sheets, proposeLayout(opened.sheets)).elements : opened;
}

/** Gives the last row, and the longest time in which no timer could run. */
async function viewed(bytes: Uint8Array, mostCells: number) {
  let [last, longestMs, isDone] = [Date.now(), 0, false];
  function tick() {
    [last, longestMs] = [Date.now(), Math.max(longestMs, Date.now() - last)];
    if (!isDone) setTimeout(tick, 0);
  }
  tick();
  const { rows } = sheetTable(await (await openSpreadsheet(bytes)).read(0, { language: 'de', mostCells }));
  isDone = true;
  tick();
  return { lastRow: rows.at(-1)?.cells, longestMs };
}

/** What a phone does with a workbook: the viewer's table if `mostCells` is given, else the import's preview. */
export default function spreadsheetJob({ bytes, mostCells }: { bytes: Uint8Array; mostCells?: number }) {
  return mostCells ? viewed(bytes, mostCells) : previewed(bytes);
}
