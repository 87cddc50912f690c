import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { readXlsx, writeXlsx } from 'hucre/xlsx';

/** An action plan as the supplier sees it: `rows` are objects with the headings as keys. */
export async function tableOf(bytes) {
  const [{ rows }] = (await readXlsx(new Uint8Array(bytes))).sheets;
  const top = rows.findIndex((row) => row.includes('Status'));
  const columns = rows[top];
  const body = rows.slice(top + 1).map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
  return { head: rows.slice(0, top), columns, rows: body };
}

/** The plan after the supplier's work. `cells` is `{ number: { heading: value } }`, and `change` may rearrange the table. */
export async function filledIn(bytes, cells, change = (_table) => {}) {
  const table = await tableOf(bytes);
  for (const row of table.rows) Object.assign(row, cells[row[table.columns[0]]]);
  change(table);
  const { head, columns, rows } = table;
  const body = rows.map((row) => columns.map((name) => row[name] ?? null));
  return Buffer.from(await writeXlsx({ sheets: [{ name: 'Reply', rows: [...head, columns, ...body] }] }));
}

export const UTF8_CSV = 'csv:Text - txt - csv (StarCalc):59,34,76';

/** Opens a workbook in LibreOffice, and saves it in that format. */
export function savedByLibreOffice(bytes, format = 'xlsx') {
  const cwd = mkdtempSync(path.join(tmpdir(), 'office-'));
  try {
    writeFileSync(path.join(cwd, 'plan.xlsx'), bytes);
    const profile = `-env:UserInstallation=${pathToFileURL(path.join(cwd, 'profile'))}`;
    execFileSync('soffice', [profile, '--headless', '--convert-to', format, '--outdir', 'out', 'plan.xlsx'], {
      cwd,
      stdio: 'pipe',
    });
    return readFileSync(path.join(cwd, 'out', readdirSync(path.join(cwd, 'out'))[0]));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}
