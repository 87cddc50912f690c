import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Type';
import { missingEvidence, type EvidenceTick } from '@/domain/audits/answer';
import { guidanceOf, isTrack, type Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { appendLine } from '@/utils/text';

import { useAnswerChange, useAnswerField } from './useAnswer';

const TICKS: EvidenceTick[] = ['seen', 'missing'];

function AddMissingButton({ slot }: { slot: Slot }): ReactNode {
  const { t, language } = useTexts();
  const answer = useWorkbook((workbook) => answerOf(workbook, slot.key));
  const change = useAnswerChange(slot);
  const lines = missingEvidence(slot, answer, language)
    .map((item) => t('question.missingLine', { item }))
    .filter((line) => !answer.finding.includes(line));
  if (lines.length === 0) return null;
  return (
    <Button
      icon="plus"
      label={t('question.addMissing')}
      onPress={() => change({ finding: appendLine(answer.finding, lines.join('\n')) })}
    />
  );
}

function EvidenceTicks({ slot, items }: { slot: Slot; items: string[] }): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const ticks = useAnswerField(slot, 'evidence');
  const change = useAnswerChange(slot);

  function toggle(position: number, tick: EvidenceTick): void {
    const evidence = { ...ticks, [position]: tick };
    if (ticks[position] === tick) delete evidence[position];
    change({ evidence });
  }

  return (
    <>
      {items.map((item, position) => (
        <View
          key={position}
          role="group"
          aria-label={item}
          className="flex-row flex-wrap items-center justify-end gap-2"
        >
          <Body className="max-w-full grow basis-44">{item}</Body>
          <View className="shrink flex-row flex-wrap gap-2">
            {TICKS.map((tick) => (
              <Option
                key={tick}
                role="checkbox"
                label={t(`question.${tick}`)}
                checked={ticks[position] === tick}
                disabled={completed}
                onPress={() => toggle(position, tick)}
              />
            ))}
          </View>
        </View>
      ))}
      {!completed && <AddMissingButton slot={slot} />}
    </>
  );
}

/** The expected evidence to tick off, under a track's own guidance. It stays open from question to question. */
export function EvidenceList({ slot }: { slot: Slot }): ReactNode {
  const { t, language } = useTexts();
  const [open, setOpen] = useState(false);
  const { info, evidence } = guidanceOf(slot, language);
  const seen = Object.values(useAnswerField(slot, 'evidence')).filter((tick) => tick === 'seen').length;
  if (evidence.length === 0) return null;
  const inTrack = isTrack(slot.scope);
  return (
    <Disclosure
      icon="list"
      label={t(inTrack ? 'question.trackGuidance' : 'question.evidence')}
      note={t('question.seenCount', { seen, total: evidence.length })}
      open={open}
      onToggle={setOpen}
    >
      {inTrack && <Body>{info}</Body>}
      <EvidenceTicks slot={slot} items={evidence} />
    </Disclosure>
  );
}
