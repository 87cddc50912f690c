import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useIsCramped } from '@/hooks/useLayout';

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

export const Subtitle = styled('text-lg font-semibold leading-6 text-title', { role: 'heading', 'aria-level': 2 });
export const Strong = styled('text-base font-semibold text-title');
export const Body = styled('text-base text-body');
export const Label = styled('text-sm font-semibold text-label');
export const Caption = styled('text-sm text-body');

const Bold = styled('font-bold text-title');

/** The largest line of a page. It grows less than other text, so that its words stay whole. */
export function Headline({ className = '', ...rest }: TypeProps): ReactNode {
  return <Bold className={`${useIsCramped() ? 'text-base' : 'text-2xl'} ${className}`} {...rest} />;
}

export function PageTitle(props: TypeProps): ReactNode {
  return <Headline role="heading" aria-level={1} {...props} />;
}
