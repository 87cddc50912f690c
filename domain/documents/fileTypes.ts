import { limits } from '@/config/limits';
import { XLSX_MIME } from '@/domain/spreadsheets/sheet';
import { splitEnding } from '@/utils/fileNames';

export const DOCUMENT_KINDS = ['pdf', 'image', 'csv', 'spreadsheet', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** How much of a file's start `identify` needs. */
export const SIGNATURE_BYTES = 16;

interface NamedFile {
  name: string;
  mime: string;
}

interface ShownType {
  kind: DocumentKind;
  mime: string;
  /** The first is the one that the stored file gets. */
  endings: [string, ...string[]];
  signature?: RegExp;
}

/** What the app can show or explain. Anything else is kept as it is. */
const SHOWN_TYPES: ShownType[] = [
  { kind: 'pdf', mime: 'application/pdf', endings: ['pdf'], signature: /^%PDF-/ },
  { kind: 'image', mime: 'image/jpeg', endings: ['jpg', 'jpeg'], signature: /^\xff\xd8\xff/ },
  { kind: 'image', mime: 'image/png', endings: ['png'], signature: /^\x89PNG\r\n/ },
  { kind: 'image', mime: 'image/gif', endings: ['gif'], signature: /^GIF8[79]a/ },
  { kind: 'image', mime: 'image/webp', endings: ['webp'], signature: /^RIFF[^]{4}WEBP/ },
  { kind: 'image', mime: 'image/heic', endings: ['heic', 'heif'], signature: /^[^]{4}ftyp(hei[cx]|mif1)/ },
  { kind: 'image', mime: 'image/bmp', endings: ['bmp'] },
  { kind: 'csv', mime: 'text/csv', endings: ['csv'] },
  { kind: 'csv', mime: 'text/tab-separated-values', endings: ['tsv'] },
  { kind: 'spreadsheet', mime: XLSX_MIME, endings: ['xlsx'] },
  { kind: 'spreadsheet', mime: 'application/vnd.ms-excel.sheet.macroenabled.12', endings: ['xlsm'] },
  { kind: 'spreadsheet', mime: 'application/vnd.ms-excel', endings: ['xls'] },
  { kind: 'other', mime: 'image/tiff', endings: ['tif', 'tiff'] },
];

const endingOf = (name: string): string => splitEnding(name)[1].slice(1).toLowerCase();
const endingAs = (name: string): ShownType | undefined =>
  SHOWN_TYPES.find(({ endings }) => endings.includes(endingOf(name)));
const shownAs = (mime: string): ShownType | undefined => SHOWN_TYPES.find((type) => type.mime === mime);

/** A file's MIME type: by its content, else by its ending, else as the sending app declared it. */
export function identify(file: NamedFile, start: Uint8Array): string {
  const head = String.fromCharCode(...start);
  const known = SHOWN_TYPES.find(({ signature }) => signature?.test(head)) ?? endingAs(file.name);
  const declared = file.mime.toLowerCase().replace(/^(text\/comma-separated-values|application\/csv)$/, 'text/csv');
  return known?.mime ?? (/^[\w.+-]+\/[\w.+-]+$/.test(declared) ? declared : 'application/octet-stream');
}

export const kindOf = (mime: string): DocumentKind => shownAs(mime)?.kind ?? 'other';

/** Earlier versions stored a workbook or a TIFF under whatever type the sending app declared. */
export const mimeOf = ({ name, mime }: NamedFile): string => (shownAs(mime) ?? endingAs(name))?.mime ?? mime;

/** In a list, a picture is an image even where the app cannot show it. */
export const listedKindOf = (mime: string): DocumentKind => (mime.startsWith('image/') ? 'image' : kindOf(mime));

/** The viewers go by the stored file's ending, which therefore never comes from the user. */
export const storedEnding = (mime: string): string => shownAs(mime)?.endings[0] ?? 'bin';

/** "PDF" or "XLSX"; empty where neither content nor name tells. */
export const typeLabel = ({ name, mime }: NamedFile): string =>
  (shownAs(mime)?.endings[0] ?? endingOf(name)).toUpperCase();

export const sizeLimitOf = (mime: string): number =>
  mime.startsWith('image/') ? limits.imageBytes : limits.documentBytes;
