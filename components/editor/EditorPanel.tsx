import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { selectedMark, type Session } from '@/domain/editor/session';
import { keptRect } from '@/domain/photos/edits';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

import { HistoryActions, SubjectActions } from './EditorActions';
import { ToolOptions } from './ToolOptions';
import { ToolPicker } from './ToolPicker';
import { useSession } from './useEditor';

function savedSize({ drag, edits, base }: Session): string {
  const { width, height } = drag?.crop ?? keptRect(edits, base);
  return `${width} × ${height}`;
}

/** Under the picture: what a finger does now, and the size that will be saved. */
export function StatusLine(): ReactNode {
  const { t } = useTexts();
  const hint = useSession((session) => (selectedMark(session) ? 'selected' : session.tool));
  const size = useSession(savedSize);
  const showsSize = useLayout() !== 'phone' || hint === 'crop';
  return (
    <View className="flex-row gap-3 px-5 pb-2">
      <Caption numberOfLines={1} color={colors.edge} className="flex-1">
        {t(`editor.hint.${hint}`)}
      </Caption>
      {showsSize && <Caption color={colors.edge}>{size}</Caption>}
    </View>
  );
}

/** Lying, the tools are under the right thumb. */
export function SidePanel({ save }: { save: ReactNode }): ReactNode {
  return (
    <View className="w-64 bg-card">
      <ScrollView contentContainerClassName="gap-2 p-2">
        <ToolPicker columns={3} />
        <View className="h-px bg-line" />
        <ToolOptions />
        <View className="gap-2">
          <SubjectActions iconOnly={false} />
        </View>
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 border-t border-line p-2">
        <HistoryActions />
        <View className="grow">{save}</View>
      </View>
    </View>
  );
}

/** Upright, they are along the bottom edge. */
export function BottomPanel({ save }: { save: ReactNode }): ReactNode {
  const isPhone = useLayout() === 'phone';
  return (
    <View className="bg-card">
      <View className="gap-1 p-1">
        <ToolOptions />
        <View className="h-px bg-line" />
        <ToolPicker columns={isPhone ? 5 : 9} />
      </View>
      <View className={`flex-row flex-wrap border-t border-line p-2 ${isPhone ? 'gap-1' : 'gap-2'}`}>
        <HistoryActions />
        <SubjectActions iconOnly={isPhone} />
        <View className="grow items-end">{save}</View>
      </View>
    </View>
  );
}
