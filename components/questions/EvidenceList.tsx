import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Option } from '@/components/ui/Option';
import { Body } from '@/components/ui/Type';
import { evidenceTicked, type EvidenceTick } from '@/domain/audits/answer';
import type { SlotFinder } from '@/domain/audits/run';
import { guidanceOf, isTrack } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { appendLine } from '@/utils/text';

import { useAnswerChange, useAnswerField } from './useAnswer';

const TICKS: EvidenceTick[] = ['seen', 'missing'];

function AddMissingButton({ find }: { find: SlotFinder }): ReactNode {
  const { t, language } = useTexts();
  const slot = useWorkbook(find);
  const answer = useWorkbook((workbook) => answerOf(workbook, slot.key));
  const change = useAnswerChange(find);
  const lines = evidenceTicked('missing', slot, answer, language)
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

function EvidenceTicks({ find }: { find: SlotFinder }): ReactNode {
  const { t, language } = useTexts();
  const slot = useWorkbook(find);
  const { info, evidence: items } = guidanceOf(slot, language);
  const completed = useIsCompleted();
  const ticks = useAnswerField(find, 'evidence');
  const change = useAnswerChange(find);

  function toggle(position: number, tick: EvidenceTick): void {
    const evidence = { ...ticks, [position]: tick };
    if (ticks[position] === tick) delete evidence[position];
    change({ evidence });
  }

  return (
    <>
      {isTrack(slot.scope) && <Body>{info}</Body>}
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
      {!completed && <AddMissingButton find={find} />}
    </>
  );
}

interface EvidenceListProps {
  find: SlotFinder;
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** The expected evidence to tick off, under a track's own guidance. */
export function EvidenceList({ find, open, onToggle }: EvidenceListProps): ReactNode {
  const { t, language } = useTexts();
  const total = useWorkbook((workbook) => guidanceOf(find(workbook), language).evidence.length);
  const inTrack = useWorkbook((workbook) => isTrack(find(workbook).scope));
  const seen = Object.values(useAnswerField(find, 'evidence')).filter((tick) => tick === 'seen').length;
  return (
    <Disclosure
      icon="list"
      label={t(inTrack ? 'question.trackGuidance' : 'question.evidence')}
      note={t('question.seenCount', { seen, total })}
      open={open}
      onToggle={onToggle}
    >
      <EvidenceTicks find={find} />
    </Disclosure>
  );
}
