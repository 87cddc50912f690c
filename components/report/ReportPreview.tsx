import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SignaturePanel } from '@/components/ink/SignaturePanel';
import { useFieldReveal } from '@/components/ui/keyboard';
import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import { previewItems, type PreviewItem } from '@/domain/report/previewItems';
import { buildReport } from '@/domain/report/report';
import { useLive } from '@/hooks/useLive';
import { useToday } from '@/hooks/useToday';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { readAttachments } from '@/services/report/attachments';
import type { Language } from '@/types/language';
import { afterPaint } from '@/utils/afterPaint';

import { PreviewRow } from './PreviewRow';
import { SummaryFields } from './SummaryFields';
import { useSettled } from './useSettled';

const COLUMN = 'w-full max-w-[1000px] self-center px-4';

/** The cover stays mounted above the summary's fields; the signature lines are a panel of their own. */
const FIXED_SECTIONS = ['cover', 'summary', 'signatures'];

export function ReportPreview({ language, head }: { language: Language; head: ReactNode }): ReactNode {
  const today = useToday();
  const list = useRef<VirtualListRef<PreviewItem>>(null);
  const [reveal] = useFieldReveal(() => list.current?.getNativeScrollRef());
  // Every keystroke in the summary changes both, and the next must not wait for the report to be built again.
  const workbook = useSettled(useWorkbook((whole) => whole));
  const latest = useLive(readAttachments, useAuditId());
  const attachments = useSettled(latest);
  // The compiler does not remember this by itself.
  const report = useMemo(
    () => attachments && buildReport(workbook, attachments, language, today),
    [workbook, attachments, language, today],
  );
  const sections = report?.sections ?? [];
  const cover = previewItems(sections.filter(({ id }) => id === 'cover'));
  // The cover fills the screen, so it does not wait for what is below it.
  const [coverPainted, setCoverPainted] = useState(false);
  useEffect(() => report && afterPaint(() => setCoverPainted(true)), [report]);
  const below = coverPainted ? report : undefined;
  // Signing is the next step once the audit is completed, so it moves up from the end.
  const completed = useIsCompleted();
  return (
    <VirtualList
      ref={list}
      {...reveal}
      data={previewItems(below?.sections.filter(({ id }) => !FIXED_SECTIONS.includes(id)) ?? [])}
      keyExtractor={({ key }) => key}
      getItemType={({ block }) => block.kind}
      renderItem={({ item }) => (
        <View className={COLUMN}>
          <PreviewRow item={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className={`${COLUMN} py-4`}>
          <View className="pb-4">{head}</View>
          {cover.map((item) => (
            <PreviewRow key={item.key} item={item} />
          ))}
          {latest && <SummaryFields signed={latest.signatures.length > 0} />}
          {latest && completed && (
            <View className="pt-4">
              <SignaturePanel />
            </View>
          )}
        </View>
      }
      ListFooterComponent={<View className={`${COLUMN} pb-4`}>{below && !completed && <SignaturePanel />}</View>}
    />
  );
}
