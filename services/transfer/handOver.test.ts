import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { bytesOf, storedState } from '@/tests/support/archives';
import { addAudit, freshDevice, workbookOf } from '@/tests/support/device';
import { fillDevice } from '@/tests/support/fullDevice';
import { addTestPhoto, photosOf } from '@/tests/support/photos';
import { documentAt } from '@/tests/support/reports';
import { sha256, unzipped } from '@/tests/support/zips';

import { makeHandOver } from './handOver';

beforeEach(freshDevice);

const documentIds = (pattern) => storedState().rows.documents.flatMap(({ id, name }) => (pattern.test(name) ? id : []));

test('a hand-over holds the report, the flattened photos and the ticked documents, and nothing else', async () => {
  const { freeze } = await fillDevice();
  const file = await makeHandOver({ auditId: freeze, language: 'en', documentIds: documentIds(/Customer|Travel/) });
  expect(file.name).toMatch(/^Hand-over [\d-]{10} Example Plastics\.zip$/);
  expect(String(execFileSync('unzip', ['-t', fileURLToPath(file.uri)]))).toContain('No errors detected');

  const bytes = bytesOf(file);
  const files = await unzipped(bytes);
  expect(Object.keys(files)).toEqual([
    expect.stringMatching(/^[^/]+\.pdf$/),
    expect.stringMatching(/^[^/]+\.csv$/),
    expect.stringMatching(/^Action plan [^/]+\.xlsx$/),
    'Photos/P2 2.2 - Photo 1.jpg',
    'Photos/Audit - Photo 2.jpg',
    'Documents/Customer requirements.txt',
  ]);
  const [ticked, , marked] = await photosOf(freeze);
  const hashes = storedState().files;
  expect(sha256(files['Photos/P2 2.2 - Photo 1.jpg'])).toBe(hashes[marked.file]);
  expect(hashes[marked.file]).not.toBe(hashes[marked.baseFile]);
  expect(sha256(files['Photos/Audit - Photo 2.jpg'])).toBe(hashes[ticked.file]);
  expect(['Maß zu groß', 'night shift', 'Workplace check'].map((text) => bytes.includes(text))).toEqual([
    true,
    false,
    false,
  ]);
});

test('names are in the chosen language, stay inside their folder and never clash', async () => {
  const steps = [{ id: randomUUID(), name: '../Löten: innen' }];
  const auditId = await addAudit({ kind: 'processStep', organisation: 'A/B "Guss"', steps });
  const [slot] = (await workbookOf(auditId)).slots;
  for (let count = 0; count < 6; count += 1) await addTestPhoto(auditId, slot);
  await documentAt(auditId, 'Plan.txt');
  await documentAt(auditId, 'plan.txt', [slot], null);

  const file = await makeHandOver({ auditId, language: 'de', documentIds: documentIds(/./) });
  expect(file.name).toBe('Übergabe 2027-01-06 A_B _Guss_.zip');
  expect(Object.keys(await unzipped(bytesOf(file))).slice(5)).toEqual([
    'Fotos/P6.1 6.1.1 .._Löten_ innen - Foto 4.jpg',
    'Fotos/P6.1 6.1.1 .._Löten_ innen - weiteres Foto.jpg',
    'Fotos/P6.1 6.1.1 .._Löten_ innen - weiteres Foto (2).jpg',
    'Dokumente/Plan.txt',
    'Dokumente/plan (2).txt',
  ]);
});
