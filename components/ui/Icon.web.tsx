import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactNode } from 'react';

import { colors } from '@/config/tokens';

import type { GlyphProps } from './Icon';

/** The page loads the font (public/index.html). The library's component would draw every icon again once it has it. */
export function Icon({ name, size = 20, color = colors.brand }: GlyphProps): ReactNode {
  return (
    <span aria-hidden className="icon" style={{ color, fontSize: size }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
