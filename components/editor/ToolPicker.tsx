import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/config/tokens';
import { chooseTool, rotate, type Tool } from '@/domain/editor/session';
import { useIsCramped } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import type { IconName } from '@/types/icons';

import { Pad } from './Pad';
import { useAct, useSession } from './useEditor';

const KEYS: [Tool | 'rotate', IconName][] = [
  ['arrow', 'arrow-up-right'],
  ['rectangle', 'square'],
  ['ellipse', 'circle'],
  ['freehand', 'edit-2'],
  ['label', 'type'],
  ['marker', 'hash'],
  ['blackout', 'eye-off'],
  ['select', 'mouse-pointer'],
  ['crop', 'crop'],
  ['rotate', 'rotate-cw'],
];

const WIDTHS = { 3: 'basis-[30%]', 5: 'basis-[18%]', 10: 'basis-[9%]' };
/** In three columns the last four stand in pairs, so that none is alone in its row. */
const FIRST_PAIRED = KEYS.length - 4;

export function ToolPicker({ columns }: { columns: keyof typeof WIDTHS }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const tool = useSession((session) => session.tool);
  // Names at that size would leave the photo no room.
  const named = !useIsCramped();
  return (
    <View role="toolbar" aria-label={t('editor.tools')} className="flex-row flex-wrap">
      {KEYS.map(([key, icon], at) => {
        const width = columns === 3 && at >= FIRST_PAIRED ? 'basis-[45%]' : WIDTHS[columns];
        const color = key === tool ? colors.brand : colors.label;
        return (
          <Pad
            key={key}
            label={t(`editor.tool.${key}`)}
            checked={key === 'rotate' ? undefined : key === tool}
            onPress={() => (key === 'rotate' ? act(rotate) : act(chooseTool, key))}
            className={`gap-0.5 ${columns === 5 ? 'py-1' : 'py-2.5'} ${width}`}
          >
            <Icon name={icon} size={22} color={color} />
            {named && (
              <Text numberOfLines={1} adjustsFontSizeToFit className="text-xs font-semibold" style={{ color }}>
                {t(`editor.tool.${key}`)}
              </Text>
            )}
          </Pad>
        );
      })}
    </View>
  );
}
