import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

interface TypeProps extends TextProps {
  /** Layout classes only; the colour has its own property. */
  className?: string;
  color?: string;
}

function styled(base: string, fixed: TextProps & { 'aria-level'?: number } = {}) {
  return function StyledText({ className = '', color, style, ...rest }: TypeProps): ReactNode {
    return <Text {...fixed} className={`${base} ${className}`} style={color ? [{ color }, style] : style} {...rest} />;
  };
}

export const PageTitle = styled('text-2xl font-bold text-title', { role: 'heading', 'aria-level': 1 });
export const Subtitle = styled('text-lg font-semibold leading-6 text-title', { role: 'heading', 'aria-level': 2 });
export const Strong = styled('text-base font-semibold text-title');
export const Body = styled('text-base text-body');
export const Label = styled('text-sm font-semibold text-label');
export const Caption = styled('text-sm text-body');
