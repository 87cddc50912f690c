import { AppError } from '@/domain/errors';

import { blobOf, urlFor } from '../files/web/blobUrls';
import type { Imaging } from './types';
import type { ImagingReply, ImagingRequest, ImagingTask } from './web/worker';

// expo-image-manipulator's browser version works on the page's thread, which would hold up the shutter.
let worker: Worker | undefined;
let lastId = 0;
const waiting = new Map<number, (reply: ImagingReply) => void>();

function startWorker(): Worker {
  const started = new Worker(new URL('./web/worker', window.location.href));
  started.onmessage = ({ data }: MessageEvent<ImagingReply>) => waiting.get(data.id)?.(data);
  started.onerror = ({ message = 'The image worker did not start' }) => {
    started.terminate();
    worker = undefined;
    for (const [id, answer] of [...waiting]) answer({ id, failure: { unreadable: false, detail: message } });
  };
  return started;
}

async function send(picture: number, task: ImagingTask): Promise<ImagingReply['encoded']> {
  const id = (lastId += 1);
  const { encoded, failure } = await new Promise<ImagingReply>((resolve) => {
    waiting.set(id, resolve);
    (worker ??= startWorker()).postMessage({ id, picture, task } satisfies ImagingRequest);
  });
  waiting.delete(id);
  if (failure?.unreadable) throw new AppError('photos.errors.unreadable', {}, failure.detail);
  if (failure) throw new Error(failure.detail);
  return encoded;
}

export const imaging: Imaging = {
  async open(uri, longSide) {
    const picture = (lastId += 1);
    await send(picture, { step: 'open', blob: blobOf(uri), longSide });
    return {
      async jpeg(side, quality) {
        const { blob, ...size } = (await send(picture, { step: 'jpeg', longSide: side, quality }))!;
        return { ...size, uri: urlFor(blob), bytes: blob.size };
      },
      close: () => worker?.postMessage({ id: 0, picture, task: { step: 'close' } } satisfies ImagingRequest),
    };
  },
};
