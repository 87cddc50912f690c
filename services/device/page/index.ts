import type { Language } from '@/types/language';

/** Only a browser has a page, with a language of its own and a way to be closed by accident. */
export function setPageLanguage(_language: Language): void {}

export function warnBeforeClosing(_hasUnsavedWork: () => boolean): () => void {
  return () => {};
}

export async function keepForOffline(): Promise<void> {}

export const hasTouchScreen = (): boolean => true;
