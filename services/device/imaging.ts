import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';
import { reducedSize } from '@/domain/photos/sizes';

import type { Imaging, Jpeg } from './imaging.types';

/** The manipulator turns a picture upright as it loads it. */
async function render(source: string | ImageRef, size?: { width: number; height: number }): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The picture itself if it is small enough, else a reduced copy. */
async function within(image: ImageRef, longSide: number): Promise<ImageRef> {
  const size = reducedSize(image, longSide);
  return size.width === image.width && size.height === image.height ? image : render(image, size);
}

async function encode(master: ImageRef, longSide: number, compress: number): Promise<Jpeg> {
  const image = await within(master, longSide);
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const bytes = new File(uri).size;
    // Android reports success even if it could not write.
    if (bytes === 0) throw new AppError('common.errors.storageFull');
    return { uri, width, height, bytes };
  } finally {
    if (image !== master) image.release();
  }
}

export const imaging: Imaging = {
  async open(uri, longSide) {
    const full = await render(uri).catch((cause: unknown) => {
      throw new AppError('photos.errors.unreadable', {}, cause);
    });
    let master: ImageRef | undefined;
    try {
      master = await within(full, longSide);
    } finally {
      if (master !== full) full.release();
    }
    const opened = master;
    return { jpeg: (side, quality) => encode(opened, side, quality), close: () => opened.release() };
  },
};
