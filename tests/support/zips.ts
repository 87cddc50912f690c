import { createHash } from 'node:crypto';

import Database from 'better-sqlite3';
import JSZip from 'jszip';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

const RECORD_OF_CHANGES = ['changes', 'device'];

/** Every row of an SQLite file, read without the app's code. The record of changes, which never goes back, is left out. */
export function rowsOf(databaseBytes) {
  const database = new Database(Buffer.from(databaseBytes));
  const tables = database.prepare(`SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`).pluck().all();
  const rows = tables
    .filter((table) => !RECORD_OF_CHANGES.includes(table))
    .map((table) => [table, JSON.stringify(database.prepare(`SELECT * FROM ${table}`).all())]);
  database.close();
  return Object.fromEntries(rows.map(([table, json]) => [table, JSON.parse(json)]));
}

/** A device's rows and file hashes, without what only records its backups or serves an undo. */
export function workOf({ rows: { keptFiles, auditUndos, auditUndoFiles, settings, ...rows }, files }) {
  const named = JSON.stringify(rows);
  const isKeptOnly = (name) =>
    [...keptFiles, ...auditUndoFiles].some(({ file }) => file === name) && !named.includes(name);
  return {
    rows: { ...rows, settings: settings.filter(({ id }) => !['lastBackupAt', 'restoreUndo'].includes(id)) },
    files: Object.fromEntries(Object.entries(files).filter(([name]) => !isKeptOnly(name))),
  };
}

/** A zip's files by path, read by another library than ours. */
export async function unzipped(bytes): Promise<Record<string, Buffer>> {
  const files = Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files).filter(({ dir }) => !dir);
  return Object.fromEntries(await Promise.all(files.map(async (file) => [file.name, await file.async('nodebuffer')])));
}

/** The same for a backup: its rows, and the hashes of the files that they name. */
export async function workIn(bytes) {
  const { 'audits.db': database, ...entries } = await unzipped(bytes);
  const rows = rowsOf(database);
  const hashes = Object.entries(entries).map(([path, content]) => [path.replace('media/', ''), sha256(content)]);
  return workOf({ rows, files: Object.fromEntries(hashes.filter(([name]) => JSON.stringify(rows).includes(name))) });
}

/** A valid zip of the same files after `change` has had its way with them. */
export async function rezipped(bytes, change, compression = 'STORE') {
  const files = await unzipped(bytes);
  change(files);
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export const withManifest = (bytes, change) =>
  rezipped(bytes, (files) => {
    files['manifest.json'] = JSON.stringify({ ...JSON.parse(files['manifest.json']), ...change });
  });

/** The same with a manifest that vouches for the changed files, as if the app had written them. */
export const resealed = (bytes, change) =>
  rezipped(bytes, (files) => {
    change(files);
    const { 'manifest.json': text, ...others } = files;
    const manifest = JSON.parse(text);
    const sealed = Object.entries(others).map(([path, content]) => [
      path,
      { size: content.length, sha256: sha256(content) },
    ]);
    if (manifest.entries) files['manifest.json'] = JSON.stringify({ ...manifest, entries: Object.fromEntries(sealed) });
  });

/** `zip` is `rezipped` for a change that the manifest does not know of. */
export const withSql = (bytes, statements, zip = resealed) =>
  zip(bytes, (files) => {
    const database = new Database(files['audits.db']);
    database.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${statements}`);
    files['audits.db'] = database.serialize();
    database.close();
  });

export function withByteChanged(bytes, position) {
  const changed = Buffer.from(bytes);
  changed[position] ^= 0x10;
  return changed;
}

/** A position inside the first JPEG of a zip whose entries are stored. */
export const insidePhoto = (bytes) => bytes.indexOf(Buffer.from([0xff, 0xd8, 0xff])) + 100;

/** The package as from another device, whose auditor wrote other findings and captions. */
export const withOthersWork = (bytes) =>
  withSql(
    bytes,
    `UPDATE answers SET finding = 'Seen otherwise' WHERE finding <> '';
     UPDATE photos SET caption = 'Press 4' WHERE questionId IS NOT NULL;
     UPDATE changes SET device = 'other', counter = 0, author = 'Co-auditor', seen = '{"other":0}'
     WHERE tableName IN ('answers', 'photos') AND field IN ('', 'finding', 'caption')`,
  );
