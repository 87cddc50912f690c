import type { Size } from '@/domain/drawing/geometry';
import { reducedSize, stepsDown } from '@/domain/photos/sizes';
import { jobQueue } from '@/utils/jobQueue';

import { serveJobs } from '../../worker/web/serveJobs';
import type { PictureHeader } from '../measure';
import { decode } from './decode';

type Encoded = Size & { blob: Blob };
type Opening = { picture: number; blob: Blob; header: PictureHeader; longSide: number };
type Picture = ImageBitmap | OffscreenCanvas;

/** By picture, the sizes drawn so far, each smaller than the one before. */
const pictures = new Map<number, OffscreenCanvas[]>();

function paint(source: Picture, { width, height }: Size, onWhite: boolean): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  // Keeps the pixels in memory, where the encoder needs them.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('No canvas');
  if (onWhite) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Gives the pixels back without waiting for the collector. */
function free(canvas: OffscreenCanvas): void {
  canvas.width = 0;
}

function draw(source: Picture, size: Size, onWhite = false): OffscreenCanvas {
  const [first, ...rest] = stepsDown(source, size);
  let canvas = paint(source, first!, onWhite);
  for (const step of rest) {
    const larger = canvas;
    canvas = paint(larger, step, false);
    free(larger);
  }
  return canvas;
}

async function open({ blob, header, longSide }: Opening): Promise<OffscreenCanvas> {
  const bitmap = await decode(blob, header, longSide);
  try {
    return draw(bitmap, reducedSize(bitmap, longSide), header.type !== 'jpeg');
  } finally {
    bitmap.close();
  }
}

async function encode(drawn: OffscreenCanvas[], longSide: number, quality: number): Promise<Encoded> {
  const size = reducedSize(drawn[0]!, longSide);
  const nearest = drawn.filter(({ width, height }) => width >= size.width && height >= size.height).at(-1)!;
  const canvas = nearest.width === size.width && nearest.height === size.height ? nearest : draw(nearest, size);
  if (canvas !== nearest && nearest === drawn.at(-1)) drawn.push(canvas);
  return { ...size, blob: await canvas.convertToBlob({ type: 'image/jpeg', quality }) };
}

// One by one, so that the page can store the first JPEG while the next is made.
const tasks = jobQueue();

const imagingJobs = {
  open: (opening: Opening): Promise<void> =>
    tasks.run(async () => void pictures.set(opening.picture, [await open(opening)])),
  jpeg: ({ picture, longSide, quality }: { picture: number; longSide: number; quality: number }): Promise<Encoded> =>
    tasks.run(() => encode(pictures.get(picture)!, longSide, quality)),
  close: (picture: number): Promise<void> =>
    tasks.run(async () => {
      pictures.get(picture)?.forEach(free);
      pictures.delete(picture);
    }),
};

export type ImagingJobs = typeof imagingJobs;

serveJobs(imagingJobs);
