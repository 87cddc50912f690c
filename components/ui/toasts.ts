import type { Translate } from '@/config/texts';
import type { Undoable } from '@/services/media/mediaFiles';
import { latestProblem, reportProblem } from '@/services/problems';
import { observable } from '@/utils/observable';

const SHOWN_MS = { plain: 4000, undo: 10_000, error: 12_000 };
const MOST_ERRORS = 2;

/** A function is put into words when it is drawn, for an action that can change the language. */
type Message = string | ((t: Translate) => string);

export interface Toast {
  id: number;
  message?: Message;
  /** Put into words when it is drawn. */
  error?: unknown;
  undoable?: Undoable;
  /** It speaks of the question in view, and ends with it. */
  local?: boolean;
}

export interface ToastPlace {
  /** How much of the screen's bottom they leave free, or that they show at its top. */
  above: number | 'top';
  /** Over a picture, which must not change its size. Elsewhere the screen makes room for those that last. */
  floating?: boolean;
}

export const USUAL_PLACE: ToastPlace = { above: 0 };

export const toasts = observable<Toast[]>([]);
export const toastPlace = observable(USUAL_PLACE);
/** The height that the screen leaves free for them. */
export const toastRoom = observable(0);
const timers = new Map<Toast, ReturnType<typeof setTimeout>>();
let lastId = 0;

export const isConfirmation = ({ message, undoable }: Toast): boolean => Boolean(message) && !undoable;

function startTime(toast: Toast): void {
  const shownMs = toast.undoable ? SHOWN_MS.undo : toast.message ? SHOWN_MS.plain : SHOWN_MS.error;
  clearTimeout(timers.get(toast));
  timers.set(
    toast,
    setTimeout(() => endToast(toast), shownMs),
  );
}

/** For when the user turns to the Undos that waited behind the latest. */
export function renewUndos(): void {
  for (const toast of toasts.get()) if (toast.undoable) startTime(toast);
}

/** Takes a toast away, and either undoes or settles what it offered to undo. */
export function endToast(toast: Toast, { undo = false } = {}): void {
  if (!toasts.get().includes(toast)) return;
  clearTimeout(timers.get(toast));
  timers.delete(toast);
  toasts.set(toasts.get().filter((other) => other !== toast));
  if (undo) renewUndos();
  (undo ? toast.undoable?.undo() : toast.undoable?.settle?.())?.catch(reportProblem);
}

function endAll(matches: (toast: Toast) => unknown): void {
  for (const toast of toasts.get().filter(matches)) endToast(toast);
}

function show(content: Omit<Toast, 'id'>): void {
  const toast = { ...content, id: (lastId += 1) };
  toasts.set([...toasts.get(), toast]);
  startTime(toast);
}

/** Takes away those that offer nothing and report no failure. */
export const endConfirmations = (): void => endAll(isConfirmation);

export const endLocalToasts = (): void => endAll(({ local }) => local);

/** For when what was offered can no longer be undone. */
export const withdrawUndo = (): void => endAll(({ undoable }) => undoable);

/** Confirms something, with Undo where it can be taken back. No toast ends another's Undo. */
export function notify(message: Message, undoable?: Undoable, { local = false } = {}): void {
  endConfirmations();
  show({ message, undoable, local });
}

latestProblem.subscribe(() => {
  const errors = toasts.get().filter(({ message }) => !message);
  for (const old of errors.slice(0, 1 - MOST_ERRORS)) endToast(old);
  show({ ...latestProblem.get() });
});
