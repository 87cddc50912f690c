import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { colors } from '@/config/tokens';
import type { IconName } from '@/types/icons';

interface GlyphProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: its control carries the name. */
export function Icon({ name, size = 20, color = colors.brand }: GlyphProps): ReactNode {
  return (
    <Feather name={name} size={size} color={color} aria-hidden style={{ width: size, height: size, flexShrink: 0 }} />
  );
}
