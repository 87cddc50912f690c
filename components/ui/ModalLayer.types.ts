import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}
