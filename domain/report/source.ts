import { limits } from '@/config/limits';
import { translator, type Translate } from '@/config/texts';
import type { Answer } from '@/domain/audits/answer';
import { scopeLabel } from '@/domain/audits/labels';
import { slotKey, type Placement, type Slot } from '@/domain/audits/slots';
import { answerOf, hasFinding, type Workbook } from '@/domain/audits/workbook';
import type { AuditDocument, DocumentLink } from '@/domain/documents/document';
import type { Ink } from '@/domain/ink/ink';
import type { Signature } from '@/domain/ink/signature';
import type { Photo } from '@/domain/photos/photo';
import type { ListedPoint } from '@/domain/points/point';
import { isLow, severity } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';

/** All that a report may show beside the workbook. Notes are not among it. */
export interface Attachments {
  points: ListedPoint[];
  /** By position. */
  photos: Photo[];
  inks: Ink[];
  /** The audit's own, and the global ones that it cites. */
  documents: Pick<AuditDocument, 'id' | 'name'>[];
  links: DocumentLink[];
  signatures: Signature[];
}

/** A slot with everything that belongs to it. */
export interface Entry {
  slot: Slot;
  answer: Answer;
  /** The name of its track or step. */
  scope: string;
  points: ListedPoint[];
  photos: Photo[];
  inks: Ink[];
  documentIds: string[];
}

/** A photo that may leave the device. */
export interface ReleasedPhoto {
  photo: Photo;
  /** Null for a photo of the audit as a whole. */
  slot: Slot | null;
  /** As printed in the report; null for one past its slot's first four. */
  number: number | null;
}

/** What every part of a report is built from. */
export interface Source extends Attachments {
  workbook: Workbook;
  language: Language;
  t: Translate;
  today: Day;
  /** In the order of the slots. */
  entries: Entry[];
  /** The entries with a low score or something to show, worst first. */
  findings: Entry[];
  /** By photo id, in the order of the report. */
  released: Map<string, ReleasedPhoto>;
}

const weight = ({ answer: { rating }, slot }: Entry): number =>
  rating === null ? -1 : severity(rating) * 2 + Number(slot.question.isStar && isLow(rating));

function releasePhotos(findings: Entry[], photos: Photo[]): Map<string, ReleasedPhoto> {
  let printed = 0;
  const ofSlots = findings.flatMap(({ slot, photos: own }) =>
    own.map((photo, index) => ({ photo, slot, number: index < limits.reportPhotosPerSlot ? (printed += 1) : null })),
  );
  const ticked = photos
    .filter(({ questionId, inReport }) => questionId === null && inReport)
    .map((photo) => ({ photo, slot: null, number: (printed += 1) }));
  return new Map([...ofSlots, ...ticked].map((released) => [released.photo.id, released]));
}

export function gatherSource(workbook: Workbook, attachments: Attachments, language: Language, today: Day): Source {
  const t = translator(language);
  const bySlot = <Item extends Placement>(items: Item[]): Map<string, Item[]> => groupBy(items, slotKey);
  const points = bySlot(attachments.points);
  const photos = bySlot(attachments.photos);
  const inks = bySlot(attachments.inks);
  const links = bySlot(attachments.links);
  const scopes = new Map([...workbook.result.scopes.keys()].map((id) => [id, scopeLabel(workbook.audit, id, t)]));
  const entries = workbook.slots.map((slot): Entry => ({
    slot,
    answer: answerOf(workbook, slot.key),
    scope: scopes.get(slot.scope) ?? '',
    points: points.get(slot.key) ?? [],
    photos: photos.get(slot.key) ?? [],
    inks: inks.get(slot.key) ?? [],
    documentIds: (links.get(slot.key) ?? []).map(({ documentId }) => documentId),
  }));
  const findings = entries
    .filter((entry) => isLow(entry.answer.rating) || hasFinding(workbook, entry.slot.key) || entry.photos.length > 0)
    .sort((a, b) => weight(b) - weight(a));
  const released = releasePhotos(findings, attachments.photos);
  return { ...attachments, workbook, language, t, today, entries, findings, released };
}
