import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SlotFinder } from '@/domain/audits/run';
import { guidanceOf } from '@/domain/audits/slots';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

import { EvidenceList } from './EvidenceList';

interface WithEvidenceProps {
  find: SlotFinder;
  /** Whether the panel has the width for two columns. */
  isWide: boolean;
  /** Score, finding and tools. */
  children: ReactNode;
}

/** Puts the evidence list where it cannot push the score off the screen. It stays open from question to question. */
export function WithEvidence({ find, isWide, children }: WithEvidenceProps): ReactNode {
  const { language } = useTexts();
  const [open, setOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const comesFirst = (useLayout() !== 'phone' && height > width) || isWide;
  const hasItems = useWorkbook((workbook) => guidanceOf(find(workbook), language).evidence.length > 0);
  const isBeside = isWide && open && hasItems;
  const column = isBeside ? 'flex-1' : '';
  const list = hasItems && (
    <View className={column}>
      <EvidenceList find={find} open={open} onToggle={setOpen} />
    </View>
  );
  return (
    <View className={`gap-2.5 ${isBeside ? 'flex-row-reverse' : ''}`}>
      {comesFirst && list}
      <View className={`gap-2.5 ${column}`}>{children}</View>
      {!comesFirst && list}
    </View>
  );
}
