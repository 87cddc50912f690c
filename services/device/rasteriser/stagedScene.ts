import type { View } from 'react-native';

import type { Scene } from '@/domain/drawing/scene';
import { observable } from '@/utils/observable';

export interface StagedScene {
  id: string;
  scene: Scene;
  onDrawn: (view: View) => void;
  onFailed: (cause: unknown) => void;
}

/** What the phone's rasteriser wants `RasterStage` to lay out. */
export const stagedScene = observable<StagedScene | null>(null);
