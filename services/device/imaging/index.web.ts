import { AppError } from '@/domain/errors';
import { ignoreFailure } from '@/utils/promises';

import { blobOf, urlFor } from '../files/web/blobUrls';
import { workerClient } from '../worker/web/workerClient';
import { measurePicture } from './measure';
import type { Imaging } from './types';
import type { ImagingJobs } from './web/imagingWorker';

// expo-image-manipulator's browser version works on the page's thread, which would hold up the shutter.
const worker = workerClient<ImagingJobs>(() => new Worker(new URL('./web/imagingWorker', window.location.href)));
let lastPicture = 0;

export const imaging: Imaging = {
  async open(uri, longSide) {
    const header = await measurePicture(uri);
    if (!header) throw new AppError('photos.errors.unreadable');
    const picture = (lastPicture += 1);
    await worker.run('open', { picture, blob: blobOf(uri), header, longSide });
    return {
      async jpeg(side, quality) {
        const { blob, ...size } = await worker.run('jpeg', { picture, longSide: side, quality });
        return { ...size, uri: urlFor(blob), bytes: blob.size };
      },
      close: () => void ignoreFailure(worker.run('close', picture)),
    };
  },
};
