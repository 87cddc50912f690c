import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { ScopeTab } from '@/components/questions/ScopeTab';
import { currentSlot } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { useWorkbook } from '@/hooks/useWorkbook';

/** How much of the tab before the chosen one stays in view. */
const LEAD = 96;

/** The steps of the current question, each showing its score. */
export function StepTabs({ onSelect }: { onSelect: (slot: Slot) => void }): ReactNode {
  const steps = useWorkbook(({ audit }) => audit.steps);
  const current = useWorkbook((workbook) => currentSlot(workbook).scope);
  const row = useRef<ScrollView>(null);
  const starts = useRef(new Map<string, number>());
  const reveal = (x = 0): void => row.current?.scrollTo({ x: Math.max(0, x - LEAD), animated: false });
  useEffect(() => reveal(starts.current.get(current)), [current]);

  function place(id: string, { x }: LayoutRectangle): void {
    starts.current.set(id, x);
    if (id === current) reveal(x);
  }

  return (
    <ScrollView ref={row} horizontal keyboardShouldPersistTaps="handled" className="grow-0">
      <View role="tablist" className="flex-row gap-2">
        {steps.map(({ id, name }) => (
          <ScopeTab
            key={id}
            scope={id}
            name={name}
            className="max-w-64"
            onSelect={onSelect}
            onLayout={({ nativeEvent }) => place(id, nativeEvent.layout)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
