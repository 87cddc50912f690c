import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Size } from '@/domain/drawing/geometry';
import { AppError } from '@/domain/errors';
import { isHuge, reducedSize, stepsDown } from '@/domain/photos/sizes';
import { ignoreFailure } from '@/utils/promises';

import { fileStore } from '../fileStore';
import type { Imaging, Jpeg } from './types';
import { rasteriser } from '../rasteriser';
import { measurePicture } from './measure';
import { requireWholePicture } from './wholePicture';

/** How a JPEG and a camera's HEIC begin. */
const OPAQUE_FORMATS = /^(\xff\xd8|[^]{4}ftypheic)/;

/** The manipulator turns a picture upright as it loads it. */
async function render(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  sizes: Size[] = [],
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator decodes every pixel. expo-image has the system's decoder leave out those that are not needed. */
async function renderReduced(uri: string, longSide: number): Promise<ImageRef> {
  const loaded = await Image.loadAsync({ uri }, { maxWidth: longSide, maxHeight: longSide });
  try {
    return await render(loaded);
  } finally {
    loaded.release();
  }
}

/** The picture itself if it is small enough, else a reduced copy. */
async function within(image: ImageRef, longSide: number): Promise<ImageRef> {
  const size = reducedSize(image, longSide);
  return size.width === image.width && size.height === image.height ? image : render(image, stepsDown(image, size));
}

async function encode(master: ImageRef, longSide: number, compress: number): Promise<Jpeg> {
  const image = await within(master, longSide);
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    requireWholePicture(uri);
    return { uri, width, height, bytes: new File(uri).size };
  } finally {
    if (image !== master) image.release();
  }
}

/** Swaps a picture for what `change` makes of it, and frees the one that is left over. */
async function replace(image: ImageRef, change: (image: ImageRef) => Promise<ImageRef>): Promise<ImageRef> {
  let changed: ImageRef | undefined;
  try {
    return (changed = await change(image));
  } finally {
    if (changed !== image) image.release();
  }
}

/** Android writes transparent areas to a JPEG as black, and its manipulator cannot fill them. iOS makes them white. */
async function needsWhiteGround(uri: string): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const start = String.fromCharCode(...(await fileStore.readBytes(uri, 12)));
  return !OPAQUE_FORMATS.test(start);
}

async function onWhite(image: ImageRef): Promise<ImageRef> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
  requireWholePicture(uri);
  const temporary = [uri];
  try {
    const picture = { uri, width, height, quarterTurns: 0 };
    const scene = { area: { x: 0, y: 0, width, height }, scale: 1, picture, figures: [] };
    const painted = await rasteriser.render(scene, { format: 'png' });
    temporary.push(painted);
    return await render(painted);
  } finally {
    await Promise.all(temporary.map(fileStore.release));
  }
}

export const imaging: Imaging = {
  async open(uri, longSide) {
    const paintWhite = await needsWhiteGround(uri);
    const header = await measurePicture(uri);
    const isWhole = header !== null && !isHuge(header);
    const decoded = await (isWhole ? render(uri) : renderReduced(uri, longSide)).catch((cause: unknown) => {
      throw new AppError('photos.errors.unreadable', {}, cause);
    });
    const reduced = await replace(decoded, (image) => within(image, longSide));
    const master = paintWhite ? await replace(reduced, onWhite) : reduced;
    function close(): void {
      master.release();
      // `loadAsync` always caches on disk, where a copy would outlive a deletion or a black-out.
      if (!isWhole) void ignoreFailure(Image.clearDiskCache());
    }
    return { jpeg: (side, quality) => encode(master, side, quality), close };
  },
};
