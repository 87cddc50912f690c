import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fileStore } from '../fileStore';

/** Replaces a temporary JPEG by one that is turned clockwise. */
export async function turnedShot(uri: string, degrees: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    context.rotate(degrees);
    const image = await context.renderAsync();
    held.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    for (const native of held) native.release();
    await fileStore.release(uri);
  }
}
