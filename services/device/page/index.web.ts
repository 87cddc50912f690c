import type { Language } from '@/types/language';

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}

export function warnBeforeClosing(hasUnsavedWork: () => boolean): () => void {
  const warn = (event: BeforeUnloadEvent): void => {
    if (hasUnsavedWork()) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

export const hasTouchScreen = (): boolean => navigator.maxTouchPoints > 0;
