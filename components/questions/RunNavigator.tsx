import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ask } from '@/components/ui/questions';
import { filtersOf, passes, type RunFilter } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbookSource } from '@/hooks/useWorkbook';

import { QuestionList } from './QuestionList';
import { QuestionSearch } from './QuestionSearch';
import type { RunControls } from './useRun';

interface NavigatorProps {
  filter: RunFilter;
  run: RunControls;
}

function FilterButton({ filter, run }: NavigatorProps): ReactNode {
  const { t } = useTexts();
  const source = useWorkbookSource();

  async function choose(): Promise<void> {
    const workbook = source.get();
    const choices = filtersOf(workbook).map((value) => ({
      value,
      label: `${t(`question.filter.${value}`)} (${workbook.slots.filter((slot) => passes(workbook, value, slot)).length})`,
      checked: value === filter,
    }));
    const chosen = await ask({ title: t('question.filterTitle'), choices, layout: 'list' });
    if (chosen) run.setFilter(chosen);
  }

  const label = t(`question.filter.${filter}`);
  return (
    <Button
      icon="filter"
      label={label}
      aria-label={`${t('question.filterTitle')}: ${label}`}
      variant={filter === 'all' ? 'secondary' : 'selected'}
      className="shrink grow"
      onPress={() => void choose()}
    />
  );
}

/** The filter and the question list, docked on a wide screen. */
export function DockedNavigator({ filter, run }: NavigatorProps): ReactNode {
  const { t } = useTexts();
  const [expanded, setExpanded] = useState(false);
  return (
    <View
      role="navigation"
      aria-label={t('question.list')}
      className="w-[290px] gap-2 border-r border-line bg-card px-2 pt-3"
    >
      <View className="flex-row gap-2">
        <FilterButton filter={filter} run={run} />
        <Button
          iconOnly
          role="checkbox"
          aria-checked={expanded}
          icon={expanded ? 'chevrons-up' : 'chevrons-down'}
          label={t('question.expandAll')}
          onPress={() => setExpanded(!expanded)}
        />
      </View>
      <QuestionSearch onJump={run.jump}>
        <QuestionList filter={filter} expanded={expanded} onJump={run.jump} />
      </QuestionSearch>
    </View>
  );
}

/** The filter, and a button that slides the question list in. */
export function CompactNavigator({ filter, run }: NavigatorProps): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);

  function jump(slot: Slot): boolean {
    setOpen(false);
    return run.jump(slot);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button icon="list" label={t('question.list')} className="grow" onPress={() => setOpen(true)} />
      <FilterButton filter={filter} run={run} />
      {open && (
        <Dialog size="drawer" title={t('question.list')} onClose={() => setOpen(false)}>
          <QuestionSearch onJump={jump}>
            <QuestionList filter={filter} expanded onJump={jump} />
          </QuestionSearch>
        </Dialog>
      )}
    </View>
  );
}
