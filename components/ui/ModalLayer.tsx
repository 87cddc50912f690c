import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { tellOfOpenKeyboard } from './keyboard';
import type { ModalLayerProps } from './ModalLayer.types';

/** Covers the window while it is mounted: takes the focus, shuts out what is behind it, and gives the focus back. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={tellOfOpenKeyboard}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
