import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { storedResult } from '@/domain/audits/workbook';
import { ARCHIVE_FORMAT } from '@/domain/transfer/manifest';
import { read } from '@/services/db/database';
import { SCHEMA_VERSION } from '@/services/db/migrations';
import { pointsOfAudit } from '@/services/db/pointRows';
import { finishShots } from '@/services/photos/shots';
import { readPreferences } from '@/services/settings';
import { importFrom, restoreFrom, storedState } from '@/tests/support/archives';
import { freshDevice, workbookOf } from '@/tests/support/device';
import { rowsOf, sha256, unzipped } from '@/tests/support/zips';

const CURRENT = `format-${ARCHIVE_FORMAT}-schema-${SCHEMA_VERSION}`;
const versions = readdirSync(__dirname).filter((name) => name.startsWith('format-'));
const sample = (version, name) => readFileSync(path.join(__dirname, version, name));

beforeEach(freshDevice);

test('the current version has samples, and its backup fills every table that a backup carries', async () => {
  expect(versions).toContain(CURRENT);
  const rows = rowsOf((await unzipped(sample(CURRENT, 'backup.zip')))['audits.db']);
  expect(Object.keys(rows).filter((table) => rows[table].length === 0)).toEqual([
    'auditUndoFiles',
    'auditUndos',
    'keptFiles',
    'unsavedWork',
  ]);
});

async function expectDesignFreeze(auditId, bytes) {
  const { audit, answers, earlier, result } = await workbookOf(auditId);
  expect(audit).toMatchObject({ organisation: 'Example Plastics', state: 'Completed', milestone: 'designFreeze' });
  expect(audit.history).toMatchObject([
    { title: 'Door module, concept', percent: 80, grade: 'B', ruleSet: 'workbook' },
  ]);
  expect(result.overall).toMatchObject({ grade: 'A', percent: audit.percent, points: audit.total * 10 - 4 });
  expect(answers.get('2.2@')).toMatchObject({ rating: 6, finding: 'Maß zu groß; "Öl" prüfen 🔧' });
  expect(earlier.get('2.2@').rating).toBe(8);
  expect(await read((sql) => pointsOfAudit(sql, auditId))).toMatchObject([
    { seq: 1, description: 'Name a project lead', origin: { milestone: 'concept' } },
  ]);

  const { rows, files } = storedState();
  const own = (table) => rows[table].filter((row) => row.auditId === auditId);
  expect(own('notes')).toMatchObject([{ text: 'Private: ask about the night shift' }]);
  expect(own('signatures')).toMatchObject([{ role: 'leadAuditor' }]);
  expect(own('photos').map(({ edits }) => JSON.parse(edits)?.marks[0].kind)).toEqual(['arrow', undefined, undefined]);
  expect([own('inks').length, own('documentLinks').length]).toEqual([2, 2]);
  expect(own('documents')[0].name).toBe('Prüfplan.txt');

  const media = Object.entries(await unzipped(bytes)).filter(([name]) => /^media\/.*\.(?!shot)/.test(name));
  expect(files).toMatchObject(Object.fromEntries(media.map(([name, content]) => [name.slice(6), sha256(content)])));
}

describe.each(versions)('%s', (version) => {
  test('the backup restores', async () => {
    const bytes = sample(version, 'backup.zip');
    await restoreFrom(bytes);
    await finishShots();
    const { rows } = storedState();
    const [concept, freeze, custom, steps] = rows.audits;
    await expectDesignFreeze(freeze.id, bytes);
    expect(await read((sql) => pointsOfAudit(sql, concept.id))).toMatchObject([{ carriedTo: { title: freeze.title } }]);
    expect((await workbookOf(custom.id)).result.overall).toMatchObject({ percent: 80, grade: 'B', total: 3 });
    expect((await workbookOf(steps.id)).audit).toMatchObject({ state: 'Draft', steps: [{ name: 'Bending' }] });
    for (const { id } of rows.audits) {
      const { audit, result } = await workbookOf(id);
      expect(audit).toMatchObject({ ruleSet: 'workbook', ...storedResult(result) });
    }
    expect(rows).toMatchObject({
      tags: [{ word: 'Tidiness' }],
      productGroups: [{ name: 'Brake lines' }],
      processSteps: [{ name: 'Bending' }],
      shots: [],
    });
    expect([rows.photos.length, rows.documents.length]).toEqual([5, 3]);
    expect((await read(readPreferences)).auditorName).toBe('Lead auditor');
  });

  test('the package imports', async () => {
    const bytes = sample(version, 'package.zip');
    await expectDesignFreeze(await importFrom(bytes), bytes);
    expect(storedState().rows.audits).toHaveLength(1);
  });
});
