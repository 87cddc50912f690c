import { photoName, zipNameOf } from '@/domain/transfer/names';

import type { Picture } from './blocks';
import { reportCsv } from './csv';
import type { Printable } from './paper/paper';
import { reportMail, type Report } from './report';

/** A photo as a file of the hand-over. */
export interface HandedPhoto {
  name: string;
  file: string;
  largeFile: string;
}

/** All that is exported of a report in one language, as plain data. A signed report is stored in this form. */
export interface Edition extends Printable {
  csv: string;
  mail: { subject: string; body: string };
  handOver: { name: string; photos: HandedPhoto[] };
}

export function editionOf(report: Report): Edition {
  const { source, ...printable } = report;
  const { t, workbook, released } = source;
  const photos = [...released.values()].map((one) => ({
    name: photoName(workbook.audit, one, t),
    file: one.photo.reportFile,
    largeFile: one.photo.file,
  }));
  const handOver = { name: zipNameOf(t('transfer.names.handOver'), workbook.audit), photos };
  return { ...printable, csv: reportCsv(report), mail: reportMail(report), handOver };
}

/** Whatever names a file of the media folder. */
export type Pictured = Pick<Picture, 'file'> & Partial<Picture>;

/** A copy of an edition, or of any part of one, with each picture changed. */
export function mapPictures<Part>(part: Part, change: (picture: Pictured) => Partial<Picture>): Part {
  if (typeof part !== 'object' || part === null) return part;
  if (Array.isArray(part)) return part.map((item: unknown) => mapPictures(item, change)) as Part;
  if ('file' in part) return { ...part, ...change(part as Pictured) };
  return Object.fromEntries(Object.entries(part).map(([key, value]) => [key, mapPictures(value, change)])) as Part;
}

/** Each picture of an edition, or of any part of one, once. */
export function picturesIn(part: unknown): Pictured[] {
  const found = new Map<string, Pictured>();
  mapPictures(part, (picture) => {
    found.set(picture.file, picture);
    return picture;
  });
  return [...found.values()];
}
