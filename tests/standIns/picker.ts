import { fileStore } from './fileStore';

/** A file as a picker or another app hands it over. */
export async function incomingFile(name: string, content: Uint8Array | string, mime = '') {
  const uri = await fileStore.scratch('picked', content);
  return { uri, name, mime, size: await fileStore.sizeOf(uri) };
}

/** What the user picks next. Left empty, the user cancels. */
export const nextPick = [];

export const pickFiles = async ({ multiple = false } = {}) => nextPick.splice(0).slice(0, multiple ? undefined : 1);
