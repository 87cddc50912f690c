import './pdfWorkerSetup';
import { create, type Font } from 'fontkit';

import { AppError } from '@/domain/errors';
import type { Pages } from '@/domain/report/pages/shapes';

import type { JobControls } from '../../worker/web/protocol';
import { serveJobs } from '../../worker/web/serveJobs';
import { writePdf } from './pdfWriter';

async function fetchFont(weight: string, { signal }: JobControls): Promise<Font> {
  const response = await fetch(`${self.location.origin}/vendor/Roboto-${weight}.ttf`, { signal }).catch(() => null);
  if (!response?.ok) throw new AppError('report.errors.engineMissing');
  return create(new Uint8Array(await response.arrayBuffer())) as Font;
}

async function readPictures(names: string[]): Promise<Map<string, ArrayBuffer>> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
  const read = async (name: string): Promise<[string, ArrayBuffer]> => [
    name,
    await (await (await directory.getFileHandle(name)).getFile()).arrayBuffer(),
  ];
  return new Map(await Promise.all(names.map(read)));
}

/** Kept open, since decoding their kerning takes a fifth of a job. */
let fonts: [regular: Font, bold: Font] | undefined;

async function render(pages: Pages, controls: JobControls): Promise<Blob> {
  const [regular, bold] = (fonts ??= await Promise.all([
    fetchFont('Regular', controls),
    fetchFont('Medium', controls),
  ]));
  return writePdf(pages, { regular, bold, pictures: await readPictures(pages.pictures) }, controls);
}

const pdfJobs = { render };

export type PdfJobs = typeof pdfJobs;

serveJobs(pdfJobs);
