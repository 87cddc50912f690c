import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormScroll } from '@/components/ui/FormScroll';
import { Icon } from '@/components/ui/Icon';
import { ToastRoom } from '@/components/ui/ToastStack';
import { colors } from '@/config/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

import { MenuList } from './MenuList';
import { PinnedFooter } from './PinnedFooter';
import { SaveWarning } from './SaveWarning';

const BODIES = {
  content: 'w-full max-w-content gap-4 self-center p-4',
  form: 'w-full max-w-form gap-4 self-center p-4',
};

export interface ScreenFrameProps {
  /** In the top bar. A screen of the menu has none: it shows the app's name, and the menu in place of Back. */
  title?: string;
  /** At the right of the top bar: `onBrand` buttons. */
  actions?: ReactNode;
  /** Docked at the left, in place of the menu. */
  side?: ReactNode;
  /** `content` and `form` scroll within their width; `fill` leaves scrolling to the children. */
  body?: keyof typeof BODIES | 'fill';
  /** Pinned at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

function MenuButton(): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button iconOnly variant="onBrand" icon="menu" label={t('common.menu')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog size="drawer" title={t('common.menu')} onClose={close}>
          <MenuList onLeave={close} />
        </Dialog>
      )}
    </>
  );
}

function WayBack(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const goBack = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
  return <Button iconOnly variant="onBrand" icon="arrow-left" label={t('common.back')} onPress={goBack} />;
}

export function Screen({ title, actions, side, body = 'content', footer, children }: ScreenFrameProps): ReactNode {
  const { t } = useTexts();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasMenu = title === undefined;
  const menuDocked = useLayout() === 'wide' && hasMenu;
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <View role="banner" className="bg-brand" style={{ paddingTop: top, ...sides }}>
        <View className="min-h-[60px] flex-row items-center gap-1 px-2">
          {menuDocked && (
            <View className="w-12 items-center">
              <Icon name="clipboard" size={24} color={colors.card} />
            </View>
          )}
          {!menuDocked && (hasMenu ? <MenuButton /> : <WayBack />)}
          <Text numberOfLines={1} className="flex-1 text-bar font-semibold text-white">
            {title ?? t('common.appName')}
          </Text>
          {actions}
        </View>
      </View>
      <View className="flex-1 flex-row" style={sides}>
        {menuDocked && (
          <View className="w-64 border-r border-line bg-card p-3">
            <MenuList />
          </View>
        )}
        {side}
        <View role="main" className="flex-1" style={{ paddingBottom: footer ? 0 : bottom }}>
          <SaveWarning />
          {body === 'fill' ? (
            <View className="flex-1">{children}</View>
          ) : (
            <FormScroll contentContainerClassName={BODIES[body]}>{children}</FormScroll>
          )}
          <ToastRoom />
          {footer && <PinnedFooter className={body === 'form' ? 'max-w-form' : ''}>{footer}</PinnedFooter>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
