import type { ReactNode } from 'react';

import { Touch } from '@/components/ui/Touch';

interface PadProps {
  label: string;
  /** Left out for an action, which is then a button rather than a radio button. */
  checked?: boolean;
  onPress: () => void;
  className?: string;
  children: ReactNode;
}

/** A compact key of the editor's panel. */
export function Pad({ label, checked, className = '', ...touch }: PadProps): ReactNode {
  return (
    <Touch
      role={checked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={checked}
      className={`min-w-12 grow items-center justify-center rounded-control border-2 ${checked ? 'border-brand bg-page' : 'border-transparent'} ${className}`}
      {...touch}
    />
  );
}
