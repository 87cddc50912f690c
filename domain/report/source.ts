import { limits } from '@/config/limits';
import { translator, type Translate } from '@/config/texts';
import type { Answer } from '@/domain/audits/answer';
import type { Audit, Outcome } from '@/domain/audits/audit';
import { scopeLabel } from '@/domain/audits/labels';
import { slotKey, type Placement, type Slot } from '@/domain/audits/slots';
import { answerOf, hasFinding, type Workbook } from '@/domain/audits/workbook';
import type { AuditDocument, DocumentLink } from '@/domain/documents/document';
import type { Ink } from '@/domain/ink/ink';
import type { Photo } from '@/domain/photos/photo';
import type { ListedPoint } from '@/domain/points/point';
import { gravity, isDeviation } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import type { StoredImage } from '@/types/storedImage';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';

/** Who audits. */
export interface Letterhead {
  companyName: string;
  companyAddress: string;
  logo: StoredImage | null;
  /** Null for the default text. */
  closingText: string | null;
}

export interface LastAudit extends Outcome, Pick<Audit, 'kind' | 'date' | 'ruleSet'> {
  /** Whether it had the same scope and rules. */
  isAlike: boolean;
}

/** All of an audit that its report may show beside the workbook. Notes are not among it. */
export interface Exhibits {
  points: ListedPoint[];
  /** By position. */
  photos: Photo[];
  /** By photo id, for the photos that are a point's own. */
  pointOfPhoto: ReadonlyMap<string, string>;
  inks: Ink[];
  /** The audit's own, and the global ones that it cites. */
  documents: Pick<AuditDocument, 'id' | 'name'>[];
  links: DocumentLink[];
}

/** What a report says that is not in its audit. */
export interface Circumstances {
  letterhead: Letterhead;
  lastAudit: LastAudit | null;
  /** The number that this report gets when it is signed. */
  version: number;
  /** Only a report that was signed in database 1 could change. */
  changedAfterSigning?: boolean;
}

export type Attachments = Exhibits & Circumstances;

/** A slot with everything that belongs to it. */
export interface Entry {
  slot: Slot;
  number: string;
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
  /** As printed in the report; null for one that its slot has no room for. */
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
  /** The entries with a deviation or something to show, worst first. */
  findings: Entry[];
  /** By photo id, in the order of the report. */
  released: Map<string, ReleasedPhoto>;
}

const weight = ({ answer, slot }: Entry): number => gravity(answer.rating, slot.question.isStar);

/** An entry's photos in the order of print: its own, then each point's. If not all fit, these take turns. */
function printOrder({ photos, points }: Entry, pointOfPhoto: Attachments['pointOfPhoto']): [Photo, printed: boolean][] {
  const byPoint = groupBy(photos, ({ id }) => pointOfPhoto.get(id));
  const turns = [undefined, ...points.map(({ id }) => id)].flatMap((id) =>
    (byPoint.get(id) ?? []).map((photo, turn) => ({ photo, turn })),
  );
  const printed = [...turns].sort((a, b) => a.turn - b.turn).slice(0, limits.reportPhotosPerSlot);
  return turns.map((one) => [one.photo, printed.includes(one)]);
}

function releasePhotos(findings: Entry[], { photos, pointOfPhoto }: Attachments): Map<string, ReleasedPhoto> {
  let count = 0;
  const ofSlots = findings.flatMap((entry) =>
    printOrder(entry, pointOfPhoto).map(([photo, printed]) => ({
      photo,
      slot: entry.slot,
      number: printed ? (count += 1) : null,
    })),
  );
  const ticked = photos
    .filter(({ questionId, inReport }) => questionId === null && inReport)
    .map((photo) => ({ photo, slot: null, number: (count += 1) }));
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
    number: slot.number,
    answer: answerOf(workbook, slot.key),
    scope: scopes.get(slot.scope) ?? '',
    points: points.get(slot.key) ?? [],
    photos: photos.get(slot.key) ?? [],
    inks: inks.get(slot.key) ?? [],
    documentIds: (links.get(slot.key) ?? []).map(({ documentId }) => documentId),
  }));
  const findings = entries
    .filter(
      (entry) => isDeviation(entry.answer.rating) || hasFinding(workbook, entry.slot.key) || entry.photos.length > 0,
    )
    .sort((a, b) => weight(b) - weight(a));
  const released = releasePhotos(findings, attachments);
  return { ...attachments, workbook, language, t, today, entries, findings, released };
}
