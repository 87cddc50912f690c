import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { documentsIn } from '@/services/documents/documentRows';
import { importFiles } from '@/services/documents/importFiles';

import { incomingFile } from '../standIns/picker';

/** Imports `{ name: content }` into an audit or, with null, the general documents. `slot` links them too. */
export async function addDocuments(place, contents, { slot = undefined, clash = 'keepBoth', ...job } = {}) {
  const files = await Promise.all(Object.entries(contents).map(([name, content]) => incomingFile(name, content)));
  return importFiles(files, { place, slot }, { onClash: async () => clash, ...job });
}

export const documentNamed = async (place, name) =>
  (await read((sql) => documentsIn(sql, place))).find((document) => document.name === name);

/** A place's documents as `{ name: text }`. */
export async function textsIn(place) {
  const textOf = async ({ name, file }) => [
    name,
    `${Buffer.from(await fileStore.readBytes(await fileStore.uri(file)))}`,
  ];
  return Object.fromEntries(await Promise.all((await read((sql) => documentsIn(sql, place))).map(textOf)));
}
