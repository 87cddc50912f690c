import './pdfWorkerSetup';
// Loads now, while the preview is read, and not with the first job.
import 'pdfkit';
import { create, type Font } from 'fontkit';

import { AppError } from '@/domain/errors';

import { serveJobs } from '../../worker/web/serveJobs';
import { writePdf, type PdfContent, type PdfFiles } from './pdfWriter';

export interface PdfJob extends PdfContent {
  /** The folder in the browser's storage that holds the pictures. */
  folder: string;
  pictures: string[];
}

async function fetchFont(weight: string): Promise<Font> {
  const response = await fetch(`${self.location.origin}/vendor/Roboto-${weight}.ttf`).catch(() => null);
  if (!response?.ok) throw new AppError('report.errors.engineMissing');
  return create(new Uint8Array(await response.arrayBuffer())) as Font;
}

async function readPictures({ folder, pictures }: PdfJob): Promise<PdfFiles['pictures']> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
  const read = async (name: string): Promise<[string, ArrayBuffer]> => [
    name,
    await (await (await directory.getFileHandle(name)).getFile()).arrayBuffer(),
  ];
  return new Map(await Promise.all(pictures.map(read)));
}

/** Kept open, since decoding their kerning takes a fifth of a job. */
let fonts: [regular: Font, bold: Font] | undefined;

async function render(job: PdfJob): Promise<Blob> {
  const [regular, bold] = (fonts ??= await Promise.all([fetchFont('Regular'), fetchFont('Medium')]));
  return writePdf(job, { regular, bold, pictures: await readPictures(job) });
}

const pdfJobs = { render: (job: string): Promise<Blob> => render(JSON.parse(job) as PdfJob) };

export type PdfJobs = typeof pdfJobs;

serveJobs(pdfJobs);
