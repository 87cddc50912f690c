import type { Undoable } from '@/services/media/mediaFiles';
import { latestProblem, reportProblem } from '@/services/problems';
import { observable } from '@/utils/observable';

const SHOWN_MS = { plain: 4000, undo: 10_000, error: 12_000 };
const MOST_SHOWN = 3;

export interface Toast {
  id: number;
  message?: string;
  /** Put into words when it is drawn. */
  error?: unknown;
  undoable?: Undoable;
  retry?: () => void;
}

export const toasts = observable<Toast[]>([]);
/** How much of the screen's bottom they leave free. */
export const toastClearance = observable(0);
let lastId = 0;

/** Takes a toast away, and either undoes or settles what it offered to undo. */
export function endToast(toast: Toast, { undo = false } = {}): void {
  if (!toasts.get().includes(toast)) return;
  toasts.set(toasts.get().filter((other) => other !== toast));
  (undo ? toast.undoable?.undo() : toast.undoable?.settle?.())?.catch(reportProblem);
}

function show(content: Omit<Toast, 'id'>, shownMs: number): void {
  const toast = { ...content, id: (lastId += 1) };
  for (const old of toasts.get().slice(0, 1 - MOST_SHOWN)) endToast(old);
  toasts.set([...toasts.get(), toast]);
  setTimeout(() => endToast(toast), shownMs);
}

/** Takes away those that offer nothing and report no failure. */
export function endConfirmations(): void {
  for (const toast of toasts.get()) if (toast.message && !toast.undoable) endToast(toast);
}

/** For when what was offered can no longer be undone. */
export function withdrawUndo(): void {
  for (const toast of toasts.get()) if (toast.undoable) endToast(toast);
}

/** Confirms something, with Undo where it can be taken back. Only the latest plain one stays. */
export function notify(message: string, undoable?: Undoable): void {
  endConfirmations();
  show({ message, undoable }, undoable ? SHOWN_MS.undo : SHOWN_MS.plain);
}

latestProblem.subscribe(() => show({ ...latestProblem.get() }, SHOWN_MS.error));
