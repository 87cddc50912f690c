import type { ReactNode } from 'react';

/** Chooses a custom catalogue for an audit; an empty value is none. */
export function CataloguePicker(_props: {
  value: string;
  error?: string;
  disabled?: boolean;
  onChange: (catalogueId: string) => void;
}): ReactNode {
  return null;
}
