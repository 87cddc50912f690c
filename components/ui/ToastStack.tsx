import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/config/tokens';
import { describeError } from '@/domain/errors';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { endToast, toastClearance, toasts, type Toast } from './toasts';
import { Body } from './Type';

const MARGIN = 12;

const announced = new WeakSet<Toast>();

function retry(toast: Toast): void {
  endToast(toast);
  toast.retry?.();
}

/** Over a dialog they show at the top, since its fields and buttons are at the bottom. */
export function ToastStack({ overDialog }: { overDialog: boolean }): ReactNode {
  const { t } = useTexts();
  const { top, bottom, right } = useSafeAreaInsets();
  const clearance = useObservable(toastClearance);
  const shown = useObservable(toasts);
  const latest = shown.at(-1);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS !== 'ios' || !latest || announced.has(latest)) return;
    announced.add(latest);
    AccessibilityInfo.announceForAccessibility(latest.message ?? describeError(latest.error, t));
  }, [latest, t]);
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute w-full max-w-md gap-2 px-3"
      style={overDialog ? { top: top + MARGIN, right } : { bottom: bottom + clearance + MARGIN, right }}
    >
      {shown.map((toast) => (
        <View
          key={toast.id}
          role={toast.message ? 'status' : 'alert'}
          className={`flex-row items-center rounded-control pl-4 ${toast.message ? 'bg-title' : 'bg-bad-text'}`}
        >
          <Body color={colors.card} className="flex-1 py-2">
            {toast.message ?? describeError(toast.error, t)}
          </Body>
          {toast.undoable && (
            <Button variant="onBrand" label={t('common.undo')} onPress={() => endToast(toast, { undo: true })} />
          )}
          {toast.retry && <Button variant="onBrand" label={t('common.retry')} onPress={() => retry(toast)} />}
          <Button iconOnly variant="onBrand" icon="x" label={t('common.dismiss')} onPress={() => endToast(toast)} />
        </View>
      ))}
    </View>
  );
}
