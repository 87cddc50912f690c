import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { MENU } from '@/config/menu';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

export function MenuList({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const here = useRoute().name;

  function go(route: (typeof MENU)[number]['route']): void {
    onLeave?.();
    if (route === here) return;
    if (route === 'Home') navigation.popTo('Home');
    else if (here === 'Home') navigation.navigate(route);
    else navigation.replace(route);
  }

  return (
    <ScrollView role="navigation" aria-label={t('common.menu')} contentContainerClassName="gap-0.5">
      {MENU.map(({ route, label, icon }) => (
        <ListRow
          key={route}
          title={t(label)}
          icon={icon}
          active={route === here}
          aria-current={route === here && 'page'}
          onPress={() => go(route)}
        />
      ))}
    </ScrollView>
  );
}
