import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { AppError } from '@/domain/errors';
import { reducedSize } from '@/domain/photos/sizes';
import { measurePicture } from '@/services/device/imaging/measure';

import { disk } from './disk';
import { fileStore } from './fileStore';

async function decode(bytes, longSide) {
  try {
    return await sharp(bytes)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (cause) {
    throw new AppError('photos.errors.unreadable', {}, cause);
  }
}

export const imaging = {
  async open(uri, longSide) {
    await measurePicture(uri);
    disk.beforeStep('decode');
    const { data, info } = await decode(readFileSync(fileURLToPath(uri)), longSide);
    return {
      async jpeg(side, quality) {
        const size = reducedSize(info, side);
        const bytes = await sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
          .resize({ ...size, fit: 'fill' })
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer();
        return { ...size, bytes: bytes.length, uri: await fileStore.scratch('picture.jpg', bytes) };
      },
      close() {},
    };
  },
};
