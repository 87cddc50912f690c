import type { Ref } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface Lens {
  facing: 'back' | 'front';
  torch: boolean;
  /** From 0, the widest, to 1. */
  zoom: number;
}

export interface Shutter {
  /** Takes a picture into a temporary JPEG file, and returns its URI. */
  release(): Promise<string>;
}

export interface ViewfinderProps extends Lens {
  ref: Ref<Shutter>;
  /** The shutter works only from then on. */
  onReady: (camera: { hasTorch: boolean }) => void;
  onFailed: (access: Exclude<CameraAccess, 'granted'>) => void;
}

export interface CameraPermission {
  /** Asks the user, unless the system has an answer already. */
  request(): Promise<CameraAccess>;
  isGranted(): Promise<boolean>;
  /** Missing in a browser, whose settings no page can open. */
  openSettings?: () => Promise<void>;
}
