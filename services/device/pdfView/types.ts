import type { Ref } from 'react';

export const PDF_ZOOMS = [0.5, 0.75, 1, 1.5, 2, 3, 4] as const;

export interface PdfViewHandle {
  goTo: (page: number) => void;
}

/** Pages count from 1. For another file or password, mount a new view. */
export interface PdfViewProps {
  uri: string;
  password?: string;
  /** Must stay the same while the view is mounted. */
  startPage: number;
  /** 1 fits the width. */
  zoom: number;
  /** For a screen reader: the name of the whole, and of a page. */
  label: string;
  pageLabel: (page: number) => string;
  damagedPageText: string;
  onOpened: (pageCount: number) => void;
  onPage: (page: number) => void;
  onFailure: (reason: 'password' | 'damaged') => void;
  ref?: Ref<PdfViewHandle>;
}
