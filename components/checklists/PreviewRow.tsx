import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { choose } from '@/components/ui/questions';
import { Touch } from '@/components/ui/Touch';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import { elementLabel } from '@/domain/catalogues/draft';
import { rowName, type FileProblem } from '@/domain/catalogues/problems';
import { ROW_KINDS, rowText, type RowKind } from '@/domain/checklists/layout';
import type { ChecklistRow } from '@/domain/checklists/readChecklist';
import { describeError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled, shorten } from '@/utils/text';

interface PreviewRowProps {
  entry: ChecklistRow;
  problem: FileProblem | undefined;
  onChange: (kind: RowKind) => void;
}

export function PreviewRow({ entry, problem, onChange }: PreviewRowProps): ReactNode {
  const { t } = useTexts();
  const { row, sheet, kind, element, question, date } = entry;
  const place = rowName(row.line, sheet, t);
  const facts = [place, row.isHidden && t('checklists.hidden'), date && t('checklists.wasDate', { date })];
  const more = question && joinFilled([question.info, question.keywords.join(', ')], ' · ');

  async function open(): Promise<void> {
    const kinds = ROW_KINDS.map((value) => ({ value, label: t(`checklists.kind.${value}`) }));
    const picked = await choose(place, kinds, kind);
    if (picked) onChange(picked.value);
  }

  return (
    <Touch
      onPress={() => void open()}
      className={`gap-1 border-t border-line px-2 py-2 ${kind === 'leftOut' ? 'bg-inset' : 'bg-card'}`}
    >
      {element && <Strong color={colors.brand}>{shorten(elementLabel(element), 200)}</Strong>}
      {question && <Body color={colors.title}>{shorten(`${question.number} ${question.text}`, 400)}</Body>}
      {!element && !question && <Body>{rowText(row, 200)}</Body>}
      {more ? <Caption numberOfLines={2}>{shorten(more, 300)}</Caption> : null}
      <View className="flex-row flex-wrap items-center gap-2">
        <Caption className="shrink">{joinFilled(facts, ' · ')}</Caption>
        {kind !== 'question' && (
          <Badge label={t(`checklists.kind.${kind}`)} tone={kind === 'leftOut' ? 'warning' : 'neutral'} />
        )}
        {question?.isStar && <Badge icon="star" label={t('checklists.role.keyMark')} />}
      </View>
      {problem && <Caption color={toneColors.bad.text}>{describeError(problem.error, t)}</Caption>}
    </Touch>
  );
}
