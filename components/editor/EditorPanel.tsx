import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Caption } from '@/components/ui/Type';
import { breakpoints, colors } from '@/config/tokens';
import { selectedMark, type Session } from '@/domain/editor/session';
import { keptRect } from '@/domain/photos/edits';
import { useIsCramped, useLayout } from '@/hooks/useLayout';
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
    <View className="flex-row gap-3 px-5 py-1.5">
      <Caption numberOfLines={useIsCramped() ? 2 : 1} color={colors.edge} className="flex-1">
        {t(`editor.hint.${hint}`)}
      </Caption>
      {showsSize && <Caption color={colors.edge}>{size}</Caption>}
    </View>
  );
}

interface PanelProps {
  save: ReactNode;
}

function TallPanel({ save }: PanelProps): ReactNode {
  return (
    <View className="w-64 bg-card">
      <ScrollView contentContainerClassName="gap-2 p-2">
        <ToolPicker columns={3} />
        <View className="h-px bg-line" />
        <ToolOptions stacked />
        <SubjectActions iconOnly={false} />
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 border-t border-line p-2">
        <HistoryActions />
        <View className="grow">{save}</View>
      </View>
    </View>
  );
}

function FlatPanel({
  save,
  isNarrow,
  className = '',
}: PanelProps & { isNarrow: boolean; className?: string }): ReactNode {
  return (
    <View className={`justify-end bg-card ${className}`}>
      <View className="gap-1 p-1">
        <ToolOptions />
        <View className="h-px bg-line" />
        <ToolPicker columns={isNarrow ? 5 : 10} />
      </View>
      <View className={`flex-row flex-wrap border-t border-line p-2 ${isNarrow ? 'gap-1' : 'gap-2'}`}>
        <HistoryActions />
        <SubjectActions iconOnly={isNarrow} />
        <View className="grow items-end">{save}</View>
      </View>
    </View>
  );
}

/** Puts the tools under the thumb: beside the picture when the device lies, and below it when it stands. */
export function WithPanel({ save, children }: PanelProps & { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isPhone = useLayout() === 'phone';
  const isLying = width > height && width >= breakpoints.lying;
  return (
    <View className={`flex-1 ${isLying ? 'flex-row' : ''}`}>
      {children}
      {isLying && height >= breakpoints.low ? (
        <TallPanel save={save} />
      ) : (
        <FlatPanel save={save} isNarrow={isPhone || isLying} className={isLying ? 'w-[352px]' : ''} />
      )}
    </View>
  );
}
