import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Translate } from '@/config/texts';
import { colors } from '@/config/tokens';
import { describeError } from '@/domain/errors';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { endToast, isConfirmation, renewUndos, toastPlace, toastRoom, toasts, type Toast } from './toasts';
import { Body } from './Type';

const MARGIN = 8;
const TOP_BAR = 60;

const announced = new WeakSet<Toast>();

const wordsOf = ({ message, error }: Toast, t: Translate): string =>
  typeof message === 'function' ? message(t) : (message ?? describeError(error, t));

function ToastRow({ toast, children }: { toast: Toast; children?: ReactNode }): ReactNode {
  const { t } = useTexts();
  return (
    <View
      role={toast.message ? 'status' : 'alert'}
      className={`flex-row items-center rounded-control pl-4 ${toast.message ? 'bg-title' : 'bg-bad-text'}`}
    >
      {/* Beside three buttons a phone has room for one word a line. */}
      <Body color={colors.card} className="my-2 flex-1" numberOfLines={children ? 2 : undefined}>
        {wordsOf(toast, t)}
      </Body>
      {children}
      {toast.undoable && (
        <Button variant="onBrand" label={t('common.undo')} onPress={() => endToast(toast, { undo: true })} />
      )}
      <Button iconOnly variant="onBrand" icon="x" label={t('common.dismiss')} onPress={() => endToast(toast)} />
    </View>
  );
}

/** One row for the latest, with the earlier ones folded behind it. */
function Undos({ latest, earlier }: { latest: Toast; earlier: Toast[] }): ReactNode {
  const { t } = useTexts();
  const [unfoldedAt, setUnfoldedAt] = useState(0);
  const isUnfolded = latest.id <= unfoldedAt;

  function unfold(): void {
    renewUndos();
    setUnfoldedAt(latest.id);
  }

  return (
    <>
      {isUnfolded && earlier.length > 0 && (
        <ScrollView className="max-h-48" contentContainerClassName="gap-2">
          {earlier.map((toast) => (
            <ToastRow key={toast.id} toast={toast} />
          ))}
        </ScrollView>
      )}
      <ToastRow key={latest.id} toast={latest}>
        {!isUnfolded && earlier.length > 0 && (
          <Button
            variant="onBrand"
            label={`+${earlier.length}`}
            aria-label={t('unsaved.earlierUndos', { count: earlier.length })}
            onPress={unfold}
          />
        )}
      </ToastRow>
    </>
  );
}

/** Those that last: failures and Undos. */
function Lasting({ shown, wantsRoom }: { shown: Toast[]; wantsRoom: boolean }): ReactNode {
  const [height, setHeight] = useState(0);
  const undos = shown.filter(({ undoable }) => undoable);
  const latest = undos.at(-1);
  useEffect(() => {
    toastRoom.set(wantsRoom ? height + 2 * MARGIN : 0);
    return () => toastRoom.set(0);
  }, [height, wantsRoom]);
  return (
    <View
      pointerEvents="box-none"
      className="gap-2"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {shown.map((toast) => !toast.undoable && <ToastRow key={toast.id} toast={toast} />)}
      {latest && <Undos latest={latest} earlier={undos.slice(0, -1)} />}
    </View>
  );
}

/** Over a dialog they show at the top, since its fields and buttons are at the bottom. */
export function ToastStack({ overDialog }: { overDialog: boolean }): ReactNode {
  const { t } = useTexts();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { above, floating } = useObservable(toastPlace);
  const shown = useObservable(toasts);
  const latest = shown.at(-1);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS !== 'ios' || !latest || announced.has(latest)) return;
    announced.add(latest);
    AccessibilityInfo.announceForAccessibility(wordsOf(latest, t));
  }, [latest, t]);
  const lasting = shown.filter((toast) => !isConfirmation(toast));
  const onScreen = above === 'top' ? { top: top + TOP_BAR + MARGIN, left } : { bottom: bottom + above + MARGIN, right };
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute w-full max-w-md gap-2 px-3"
      style={overDialog ? { top: top + MARGIN, right } : onScreen}
    >
      {shown.map((toast) => isConfirmation(toast) && <ToastRow key={toast.id} toast={toast} />)}
      {lasting.length > 0 && <Lasting shown={lasting} wantsRoom={!overDialog && !floating} />}
    </View>
  );
}

/** Keeps a screen's content from under the toasts that last, so that all of it can be scrolled into reach. */
export function ToastRoom(): ReactNode {
  return <View style={{ height: useObservable(toastRoom) }} />;
}
