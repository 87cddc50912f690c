import { limits } from '@/config/limits';
import { rounded, wholeOf, type Point, type Rect, type Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import {
  keptRect,
  NO_EDITS,
  pictureRect,
  type Mark,
  type MarkColor,
  type MarkKind,
  type PhotoEdits,
} from '@/domain/photos/edits';
import { isSameData } from '@/utils/sameData';

import { cropToRatio, turnRatio, type CropRatio } from './crop';
import { tidyLabel } from './label';
import { fitLens, reframeLens, zoomLens, type Lens } from './lens';
import { markSize, type Weight } from './style';
import { turnEdits } from './turning';

export type Tool = MarkKind | 'select' | 'crop';

/** What a finger has hold of. Without a handle, it moves the whole. */
export type Grip =
  | { on: 'blank'; draws: Exclude<MarkKind, 'label' | 'marker'> | null }
  | { on: 'mark'; index: number; mark: Mark; handle: number | null }
  | { on: 'crop'; handle: number | null };

/** A finger that is down. The edits change only when it lifts. */
export interface Drag {
  grip: Grip;
  /** On the picture. */
  start: Point;
  moved: boolean;
  mark?: Mark;
  crop?: Rect;
}

/** One sitting at the editor. Every function here returns a new one. */
export interface Session {
  base: Size;
  edits: PhotoEdits;
  past: readonly PhotoEdits[];
  future: readonly PhotoEdits[];
  tool: Tool;
  color: MarkColor;
  weight: Weight;
  ratio: CropRatio;
  /** The index of a mark. */
  selected: number | null;
  /** The label whose text is being asked for; without an index it is a new one. */
  typing: { mark: Mark; index: number | null } | null;
  drag: Drag | null;
  lens: Lens;
}

export function openSession(base: Size, edits: PhotoEdits): Session {
  return {
    base,
    edits,
    past: [],
    future: [],
    tool: 'arrow',
    color: 'red',
    weight: 'medium',
    ratio: 'free',
    selected: null,
    typing: null,
    drag: null,
    lens: fitLens({ width: 0, height: 0 }, keptRect(edits, base)),
  };
}

export const hasChanges = ({ edits, past }: Pick<Session, 'edits' | 'past'>): boolean => {
  const opened = past[0] ?? edits;
  return opened.marks.length !== edits.marks.length || !isSameData(opened, edits);
};

export const selectedMark = ({ edits, selected }: Session): Mark | undefined => edits.marks[selected ?? -1];

/** Ends any drag, and zooms out if the area on show has changed. The crop tool shows the uncropped picture. */
function settled(session: Session): Session {
  const { tool, edits, base, lens } = session;
  const subject = (tool === 'crop' ? pictureRect : keptRect)(edits, base);
  return { ...session, drag: null, lens: isSameData(subject, lens.subject) ? lens : fitLens(lens.frame, subject) };
}

/** One step that can be undone. */
function commit(session: Session, change: Partial<PhotoEdits>): Session {
  const edits = { ...session.edits, ...change };
  return settled({ ...session, edits, past: [...session.past, session.edits], future: [] });
}

/** What a sitting that was cut short leaves. */
export type Unsaved = Pick<Session, 'edits' | 'typing'>;

/** Takes it up as one step, which Undo takes back. */
export const resume = (session: Session, { edits, typing }: Unsaved): Session => ({
  ...commit(session, edits),
  typing,
});

const unaimed = { selected: null, ratio: 'free' } as const;

export function undo(session: Session): Session {
  const { past, edits, future } = session;
  const earlier = past.at(-1);
  if (!earlier) return session;
  return settled({ ...session, ...unaimed, edits: earlier, past: past.slice(0, -1), future: [edits, ...future] });
}

export function redo(session: Session): Session {
  const [later, ...future] = session.future;
  return later ? { ...commit({ ...session, ...unaimed }, later), future } : session;
}

export const revert = (session: Session): Session => commit({ ...session, ...unaimed }, NO_EDITS);

export const chooseTool = (session: Session, tool: Tool): Session => settled({ ...session, tool, selected: null });

export function rotate(session: Session): Session {
  const turned = commit({ ...session, ratio: turnRatio(session.ratio) }, turnEdits(session.edits, session.base));
  return { ...turned, lens: fitLens(turned.lens.frame, turned.lens.subject) };
}

export function setCrop(session: Session, crop: Rect): Session {
  const { edits, base } = session;
  if (isSameData(crop, keptRect(edits, base))) return settled(session);
  return commit(session, { crop: isSameData(wholeOf(crop), pictureRect(edits, base)) ? null : crop });
}

export function chooseRatio(session: Session, ratio: CropRatio): Session {
  const { edits, base } = session;
  return setCrop({ ...session, ratio }, cropToRatio(keptRect(edits, base), ratio, pictureRect(edits, base)));
}

export const resetCrop = (session: Session): Session =>
  setCrop({ ...session, ratio: 'free' }, pictureRect(session.edits, session.base));

/** A mark in the chosen style, not yet added. */
export function newMark({ color, weight, edits, base }: Session, kind: MarkKind, points: Point[]): Mark {
  return { kind, points: points.map(rounded), color, size: markSize(kind, weight, keptRect(edits, base)) };
}

export function requireRoomForMark({ edits }: Session): void {
  if (edits.marks.length < limits.marksPerPhoto) return;
  throw new AppError('editor.errors.tooManyMarks', { limit: limits.marksPerPhoto });
}

export const addMark = (session: Session, mark: Mark): Session =>
  commit(session, { marks: [...session.edits.marks, mark] });

/** It takes the lowest free number. The others keep theirs, since a finding may name them. */
export function addMarker(session: Session, marker: Mark): Session {
  const taken = new Set(session.edits.marks.map(({ kind, text }) => kind === 'marker' && text));
  let number = 1;
  while (taken.has(String(number))) number += 1;
  return addMark(session, { ...marker, text: String(number) });
}

export function replaceMark(session: Session, index: number, mark: Mark): Session {
  const { marks } = session.edits;
  if (isSameData(marks[index]!, mark)) return settled(session);
  return commit(session, { marks: marks.map((other, place) => (place === index ? mark : other)) });
}

export function deleteSelected(session: Session): Session {
  const { selected, edits } = session;
  if (selected === null) return session;
  return commit({ ...session, selected: null }, { marks: edits.marks.filter((_, index) => index !== selected) });
}

function restyleSelected(session: Session, change: (mark: Mark) => Partial<Mark>): Session {
  const mark = selectedMark(session);
  return mark ? replaceMark(session, session.selected!, { ...mark, ...change(mark) }) : session;
}

/** For the selected mark and those to come. */
export const chooseColor = (session: Session, color: MarkColor): Session =>
  restyleSelected({ ...session, color }, () => ({ color }));

export function chooseWeight(session: Session, weight: Weight): Session {
  const kept = keptRect(session.edits, session.base);
  return restyleSelected({ ...session, weight }, ({ kind }) => ({ size: markSize(kind, weight, kept) }));
}

export function retypeSelected(session: Session): Session {
  const mark = selectedMark(session);
  return mark?.kind === 'label' ? { ...session, typing: { mark, index: session.selected } } : session;
}

export const stopTyping = (session: Session): Session => ({ ...session, typing: null });

/** The label stays selected, ready to be moved. Without text it is removed. */
export function finishTyping(session: Session, typed: string): Session {
  if (!session.typing) return session;
  const { mark, index } = session.typing;
  const text = tidyLabel(typed);
  const done = { ...stopTyping(session), selected: index };
  if (text.length > limits.labelLength) throw new AppError('editor.errors.labelTooLong', { limit: limits.labelLength });
  if (text === '') return deleteSelected(done);
  if (index !== null) return replaceMark(done, index, { ...mark, text });
  return addMark({ ...done, selected: session.edits.marks.length }, { ...mark, text });
}

export const setFrame = (session: Session, { width, height }: Size): Session => ({
  ...session,
  drag: null,
  // A screen that is covered reports no size.
  lens: width > 0 && height > 0 ? reframeLens(session.lens, { width, height }) : session.lens,
});

/** About the middle of the frame, or so that the spot under `from` goes to `to`. */
export function zoom(session: Session, factor: number, from?: Point, to?: Point): Session {
  return { ...session, lens: zoomLens(session.lens, factor, from, to) };
}
