import type { Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { reducedSize, stepsDown } from '@/domain/photos/sizes';
import { jobQueue } from '@/utils/jobQueue';

import { serveJobs } from '../../worker/web/serveJobs';

type Encoded = Size & { blob: Blob };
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

function draw(source: Picture, size: Size, onWhite = false): OffscreenCanvas {
  const [first, ...rest] = stepsDown(source, size);
  return rest.reduce<OffscreenCanvas>((larger, step) => paint(larger, step, false), paint(source, first!, onWhite));
}

const decode = (blob: Blob): Promise<ImageBitmap> =>
  createImageBitmap(blob).catch((error: Error) => {
    throw error.name === 'InvalidStateError' ? new AppError('photos.errors.unreadable', {}, error) : error;
  });

async function open(blob: Blob, longSide: number): Promise<OffscreenCanvas> {
  const [start, bitmap] = await Promise.all([blob.slice(0, 1).arrayBuffer(), decode(blob)]);
  try {
    // Only a JPEG starts like this, and it has nothing transparent.
    return draw(bitmap, reducedSize(bitmap, longSide), new Uint8Array(start)[0] !== 0xff);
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
  open: ({ picture, blob, longSide }: { picture: number; blob: Blob; longSide: number }): Promise<void> =>
    tasks.run(async () => void pictures.set(picture, [await open(blob, longSide)])),
  jpeg: ({ picture, longSide, quality }: { picture: number; longSide: number; quality: number }): Promise<Encoded> =>
    tasks.run(() => encode(pictures.get(picture)!, longSide, quality)),
  close: (picture: number): Promise<void> => tasks.run(async () => void pictures.delete(picture)),
};

export type ImagingJobs = typeof imagingJobs;

serveJobs(imagingJobs);
