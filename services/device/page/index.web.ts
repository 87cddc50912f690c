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

/** Has the browser keep this build. Only the tab that holds the data calls it, so no running app loses its files. */
export async function keepForOffline(): Promise<void> {
  if (__DEV__) return;
  const registration = await navigator.serviceWorker.register('/serviceWorker.js');
  await registration.update();
  (registration.installing ?? registration.waiting)?.postMessage({ type: 'SKIP_WAITING' });
}

export const hasTouchScreen = (): boolean => navigator.maxTouchPoints > 0;
