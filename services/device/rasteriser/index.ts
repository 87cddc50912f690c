import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Size } from '@/domain/drawing/geometry';
import { pixelSize, type Scene } from '@/domain/drawing/scene';
import { AppError } from '@/domain/errors';
import { jobQueue } from '@/utils/jobQueue';

import { scratchFile } from '../fileStore';
import { newId } from '../ids';
import type { Encoding, Rasteriser } from './types';
import { stagedScene } from './stagedScene';
import { requireWholePicture } from '../imaging/wholePicture';

const STAGING_LIMIT_MS = 20_000;
/** iOS rounds a size in fractional points up to whole pixels. */
const MOST_SPARE_PIXELS = 2;

const notDrawn = (cause: unknown): AppError => new AppError('editor.errors.notDrawn', {}, cause);
const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

async function stage(scene: Scene): Promise<View> {
  let timer: ReturnType<typeof setTimeout>;
  const view = await new Promise<View>((resolve, reject) => {
    const onFailed = (cause: unknown): void => reject(notDrawn(cause));
    timer = setTimeout(() => onFailed('The stage did not answer'), STAGING_LIMIT_MS);
    stagedScene.set({ id: newId(), scene, onDrawn: resolve, onFailed });
  }).finally(() => clearTimeout(timer));
  // Layout and loading are reported before the native views have painted.
  await nextFrame();
  await nextFrame();
  return view;
}

/** A file of our own with the captured picture at exactly the wanted size. */
async function takeOver(capturedUri: string, wanted: Size, encoding: Encoding): Promise<string> {
  const context = ImageManipulator.manipulate(capturedUri);
  const held: { release(): void }[] = [context];
  try {
    const captured = await context.renderAsync();
    held.push(captured);
    const spare = [captured.width - wanted.width, captured.height - wanted.height];
    if (spare.some((pixels) => pixels < 0 || pixels > MOST_SPARE_PIXELS)) {
      throw notDrawn(`Captured ${captured.width} × ${captured.height}`);
    }
    if (spare.every((pixels) => pixels === 0)) {
      const copy = scratchFile(`scene.${encoding.format}`);
      await new File(capturedUri).copy(copy);
      return copy.uri;
    }
    const trimmed = await context.crop({ originX: 0, originY: 0, ...wanted }).renderAsync();
    held.push(trimmed);
    const { uri } = await trimmed.saveAsync(
      encoding.format === 'png' ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: encoding.quality },
    );
    requireWholePicture(uri);
    return uri;
  } finally {
    for (const native of held) native.release();
  }
}

async function capture(scene: Scene, encoding: Encoding): Promise<string> {
  let path: string | undefined;
  try {
    // No width or height: iOS reads them as points, and Android only stretches the finished capture.
    path = await captureRef(await stage(scene), { ...encoding, result: 'tmpfile', useRenderInContext: true });
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    requireWholePicture(uri);
    return await takeOver(uri, pixelSize(scene), encoding);
  } finally {
    stagedScene.set(null);
    if (path) releaseCapture(path);
  }
}

/** There is one stage, so scenes take turns. */
const captures = jobQueue();

export const rasteriser: Rasteriser = {
  render: (scene, encoding) => captures.run(() => capture(scene, encoding)),
};
