import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { disk } from './disk';

const inData = (name) => path.join(disk.folder('data'), name);

export const claimDataFolder = async () => disk.folder('data');

export async function moveDatabase(name, newName) {
  disk.beforeStep(`move ${name}`);
  renameSync(inData(name), inData(newName));
}

/** An empty file, since a test's disk is full only when it says so. */
export async function reserveSpace(name) {
  disk.beforeStep(`reserve ${name}`);
  if (disk.full) throw new Error('ENOSPC: no space left on device');
  writeFileSync(inData(name), '');
}

export const listDataFolder = async () => readdirSync(inData(''));

export const dataFileUri = async (name) => pathToFileURL(inData(name)).href;

export async function deleteDataFile(name) {
  disk.beforeStep(`delete ${name}`);
  rmSync(inData(name));
}

export const mayBeEvicted = async () => false;
