import { pixelSize } from '@/domain/drawing/scene';
import type { Stroke } from '@/domain/drawing/stroke';
import { inkScene } from '@/domain/ink/inkScene';
import { fileStore } from '@/services/device/fileStore';
import { rasteriser } from '@/services/device/rasteriser';
import { withNewFiles } from '@/services/media/mediaFiles';
import type { StoredImage } from '@/types/storedImage';

/** Paints the strokes into the media folder, and lets `commit` store the row that names the picture. */
export function withInkImage<Result>(
  strokes: readonly Stroke[],
  commit: (image: StoredImage) => Promise<Result>,
): Promise<Result> {
  return withNewFiles(async (add) => {
    const scene = inkScene(strokes);
    const uri = await rasteriser.render(scene, { format: 'png' });
    const { file } = await add(uri, 'png').finally(() => fileStore.release(uri));
    return commit({ file, ...pixelSize(scene) });
  });
}
