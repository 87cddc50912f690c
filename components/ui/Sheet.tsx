import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLow, useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { ButtonRow, ButtonsStretch } from './ButtonRow';
import { ModalLayer } from './ModalLayer';
import { ReadingScroll } from './ReadingScroll';
import { secondTap } from './secondTap';
import { endConfirmations } from './toasts';
import { Subtitle } from './Type';

const PANELS = {
  narrow: 'max-h-full w-full max-w-lg rounded-card',
  wide: 'max-h-full w-full max-w-form rounded-card',
  tall: 'w-full max-w-form flex-1 rounded-card',
  drawer: 'w-80 max-w-[90%] flex-1 self-start rounded-card',
};

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** `tall` and `drawer` fill the height and do not scroll, for content that brings its own list. */
  size?: keyof typeof PANELS;
  /** Buttons, pinned below the content. One of them closes the dialog, which then has no cross. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every dialog. Use `Dialog`, which also shows toasts and questions above itself. */
export function Sheet({
  title,
  onClose,
  size = 'narrow',
  footer,
  children,
  above,
}: SheetProps & { above: ReactNode }): ReactNode {
  const { t } = useTexts();
  const insets = useSafeAreaInsets();
  const isPhone = useLayout() === 'phone';
  const isLow = useIsLow();
  // Content that fills the height needs all that a low screen has.
  const buttonsOnTop = isLow && size === 'tall';
  useEffect(endConfirmations, []);
  const content = <ButtonsStretch value={false}>{children}</ButtonsStretch>;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'rgba(15, 23, 42, 0.5)' }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className={`flex-1 items-center ${isPhone || buttonsOnTop ? 'm-2 justify-end' : 'm-6 justify-center'}`}
            style={{
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
          >
            <View className={`z-10 shrink overflow-hidden bg-card ${PANELS[size]}`}>
              <View className="min-h-14 flex-row items-center gap-2 py-1 pl-4 pr-1">
                <Subtitle className="flex-1 py-2" numberOfLines={buttonsOnTop ? 2 : 3}>
                  {title}
                </Subtitle>
                {footer && buttonsOnTop && <ButtonRow className="max-w-[80%] justify-end pr-2">{footer}</ButtonRow>}
                {!footer && <Button iconOnly variant="quiet" icon="x" label={t('common.close')} onPress={onClose} />}
              </View>
              {size === 'tall' || size === 'drawer' ? (
                <View className="flex-1 gap-3 px-3 pb-3">{content}</View>
              ) : (
                <ReadingScroll contentContainerClassName="gap-3 px-4 pb-4 pt-1">{content}</ReadingScroll>
              )}
              {footer && !buttonsOnTop && (
                <ButtonRow className="justify-end border-t border-line p-3">{footer}</ButtonRow>
              )}
            </View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={(event) => secondTap('backdrop', event) || onClose()}
              className="absolute -inset-6"
            />
          </View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </ModalLayer>
  );
}
