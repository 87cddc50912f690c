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
import { readSignedEdition } from '@/services/db/reportRows';
import { readAttachments } from '@/services/report/attachments';
import { afterPaint } from '@/utils/afterPaint';

import { PreviewRow } from './PreviewRow';
import type { ReportChoice } from './ReportActions';
import { SummaryFields } from './SummaryFields';
import { useSettled } from './useSettled';

const COLUMN = 'w-full max-w-[1000px] self-center px-4';

/** The cover stays mounted above the summary's fields; the signature lines are a panel of their own. */
const FIXED_SECTIONS = ['cover', 'summary', 'signatures'];

export function ReportPreview({ language, versionId, head }: ReportChoice & { head: ReactNode }): ReactNode {
  const today = useToday();
  const list = useRef<VirtualListRef<PreviewItem>>(null);
  const [reveal] = useFieldReveal(() => list.current?.getNativeScrollRef());
  // Every keystroke in the summary changes both, and the next must not wait for the report to be built again.
  const workbook = useSettled(useWorkbook((whole) => whole));
  const auditId = useAuditId();
  const signed = useLive(readSignedEdition, auditId, language, versionId);
  const attachments = useSettled(useLive(readAttachments, auditId));
  // The compiler does not remember this by itself.
  const report = useMemo(
    () => (signed === null ? attachments && buildReport(workbook, attachments, language, today) : signed),
    [signed, workbook, attachments, language, today],
  );
  const isCurrent = versionId === undefined;
  const elsewhere = isCurrent ? FIXED_SECTIONS : ['cover'];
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
      data={previewItems(below?.sections.filter(({ id }) => !elsewhere.includes(id)) ?? [])}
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
          {attachments && isCurrent && <SummaryFields signed={Boolean(signed)} />}
          {attachments && isCurrent && completed && (
            <View className="pt-4">
              <SignaturePanel />
            </View>
          )}
        </View>
      }
      ListFooterComponent={
        <View className={`${COLUMN} pb-4`}>{below && isCurrent && !completed && <SignaturePanel />}</View>
      }
    />
  );
}
