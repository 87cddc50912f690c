import { memo, useContext, type ReactNode } from 'react';
import { ActivityIndicator, Text } from 'react-native';

import { colors, toneColors } from '@/config/tokens';
import { useCommand } from '@/hooks/useCommand';
import { useObservable } from '@/hooks/useObservable';
import { useStableHandler } from '@/hooks/useStableHandler';
import type { IconName } from '@/types/icons';

import { ButtonsStretch } from './ButtonRow';
import { Icon } from './Icon';
import { openEnquiry } from './questions';
import { Touch, type TouchProps } from './Touch';

const VARIANTS = {
  primary: { box: 'border-brand bg-brand', ink: colors.card },
  secondary: { box: 'border-edge bg-card', ink: colors.brand },
  selected: { box: 'border-brand bg-page', ink: colors.brand },
  quiet: { box: 'border-transparent', ink: colors.brand },
  warning: { box: 'border-warning-border bg-warning-fill', ink: toneColors.warning.text },
  danger: { box: 'border-bad-border bg-bad-fill', ink: toneColors.bad.text },
  /** On the blue top bar and other dark grounds. */
  onBrand: { box: 'border-transparent', ink: colors.card },
};

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<TouchProps, 'onPress' | 'children'> {
  label: string;
  /** May be async: the button is busy until it ends, and a failure is shown. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows the icon alone; the label stays the accessible name. */
  iconOnly?: boolean;
}

/** Shows a spinner, except while the action waits for the user to answer a dialog. */
function BusyIcon({ name, color }: { name: IconName; color: string }): ReactNode {
  if (useObservable(openEnquiry)) return <Icon name={name} color={color} />;
  return <ActivityIndicator aria-hidden size="small" color={color} />;
}

const ButtonFace = memo(function ButtonFace(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'secondary', icon, trailingIcon, iconOnly, className = '', ...rest } = props;
  const [run, busy] = useCommand(onPress);
  const { box, ink } = VARIANTS[variant];
  const padding = useContext(ButtonsStretch) ? 'grow px-3 py-2' : 'px-4 py-2';
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      onPress={run}
      className={`min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-control border ${box} ${iconOnly ? '' : padding} ${rest.disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {icon && (busy ? <BusyIcon name={icon} color={ink} /> : <Icon name={icon} color={ink} />)}
      {!iconOnly && (
        <Text className="shrink text-center text-control font-semibold" style={{ color: ink }}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
    </Touch>
  );
});

/** A new handler alone does not redraw it, which keeps the step from one question to the next quick. */
export function Button({ onPress, ...face }: ButtonProps): ReactNode {
  return <ButtonFace {...face} onPress={useStableHandler(onPress)} />;
}
