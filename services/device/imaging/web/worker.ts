import type { Size } from '@/domain/drawing/geometry';
import { reducedSize, stepsDown } from '@/domain/photos/sizes';
import { jobQueue } from '@/utils/jobQueue';

export type ImagingTask =
  | { step: 'open'; blob: Blob; longSide: number }
  | { step: 'jpeg'; longSide: number; quality: number }
  | { step: 'close' };

export interface ImagingRequest {
  id: number;
  picture: number;
  task: ImagingTask;
}

export interface ImagingReply {
  id: number;
  encoded?: Size & { blob: Blob };
  failure?: { unreadable: boolean; detail: string };
}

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

async function open(blob: Blob, longSide: number): Promise<OffscreenCanvas> {
  const [start, bitmap] = await Promise.all([blob.slice(0, 1).arrayBuffer(), createImageBitmap(blob)]);
  try {
    // Only a JPEG starts like this, and it has nothing transparent.
    return draw(bitmap, reducedSize(bitmap, longSide), new Uint8Array(start)[0] !== 0xff);
  } finally {
    bitmap.close();
  }
}

async function encode(drawn: OffscreenCanvas[], longSide: number, quality: number): Promise<ImagingReply['encoded']> {
  const size = reducedSize(drawn[0]!, longSide);
  const nearest = drawn.filter(({ width, height }) => width >= size.width && height >= size.height).at(-1)!;
  const canvas = nearest.width === size.width && nearest.height === size.height ? nearest : draw(nearest, size);
  if (canvas !== nearest && nearest === drawn.at(-1)) drawn.push(canvas);
  return { ...size, blob: await canvas.convertToBlob({ type: 'image/jpeg', quality }) };
}

async function perform({ picture, task }: ImagingRequest): Promise<ImagingReply['encoded']> {
  if (task.step === 'jpeg') return encode(pictures.get(picture)!, task.longSide, task.quality);
  if (task.step === 'open') pictures.set(picture, [await open(task.blob, task.longSide)]);
  else pictures.delete(picture);
  return undefined;
}

const reply = (message: ImagingReply): void => self.postMessage(message);

// One by one, so that the page can store the first JPEG while the next is made.
const tasks = jobQueue();

self.onmessage = ({ data }: MessageEvent<ImagingRequest>) =>
  tasks
    .run(() => perform(data))
    .then(
      (encoded) => reply({ id: data.id, encoded }),
      (error: Error) =>
        reply({ id: data.id, failure: { unreadable: error.name === 'InvalidStateError', detail: String(error) } }),
    );
