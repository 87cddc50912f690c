import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { ReadingScroll } from '@/components/ui/ReadingScroll';
import { endConfirmations, withdrawUndo } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { agendaOf, type AgendaItem } from '@/domain/meeting/agenda';
import { useIsCramped, useLayout } from '@/hooks/useLayout';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { KeyListener, KEYS_ALWAYS_HEARD } from '@/services/device/keyListener';
import { readExhibits, validVersion } from '@/services/db/reportRows';

import { DeviationSlide } from './DeviationSlide';
import { EndSlide, PointsSlide, ResultSlide, StrengthsSlide } from './Slides';

/** A presenter's remote sends the page keys. */
const STEP_KEYS: Partial<Record<string, number>> = { ArrowRight: 1, PageDown: 1, ArrowLeft: -1, PageUp: -1 };

function Slide({ item }: { item: AgendaItem }): ReactNode {
  switch (item.kind) {
    case 'result':
      return <ResultSlide />;
    case 'strengths':
      return <StrengthsSlide praised={item.praised} />;
    case 'deviation':
      return <DeviationSlide {...item} />;
    case 'points':
      return <PointsSlide points={item.points} />;
    case 'end':
      return <EndSlide {...item} />;
  }
}

/** For the projector, or a tablet passed round. It reads what the report reads, and leads nowhere else. */
export function Meeting(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const workbook = useWorkbook((whole) => whole);
  const exhibits = useLive(readExhibits, workbook.audit.id);
  const inFront = useIsFocused();
  const isPhone = useLayout() === 'phone';
  const isCramped = useIsCramped();
  const [wanted, setWanted] = useState(0);
  const signed = useLive(validVersion, workbook.audit.id);
  // A message from the screen before can name a private document, and its Undo is not for the supplier to press.
  useEffect(() => {
    endConfirmations();
    withdrawUndo();
  }, []);
  if (!exhibits) return <Screen title={t('meeting.name')} />;

  const agenda = agendaOf(workbook, exhibits);
  const last = agenda.length - 1;
  const page = Math.min(wanted, last);
  const item = agenda[page] as AgendaItem;
  const hasPoints = item.kind === 'deviation' || item.kind === 'points';
  const position = t('meeting.position', { page: page + 1, pages: agenda.length });
  const step = (by: number): void => setWanted(Math.max(0, Math.min(page + by, last)));

  function onKey(key: string): boolean {
    const by = STEP_KEYS[key];
    if (by) step(by);
    return by !== undefined;
  }

  const footer = (
    <>
      <Button
        icon="chevron-left"
        iconOnly={isPhone}
        label={t('question.previous')}
        disabled={page === 0}
        onPress={() => step(-1)}
      />
      {!isCramped && (
        <View className="grow basis-16 gap-1">
          <Caption>{position}</Caption>
          <Meter value={page} total={last} label={position} />
        </View>
      )}
      {page < last ? (
        <Button variant="primary" trailingIcon="chevron-right" label={t('question.next')} onPress={() => step(1)} />
      ) : (
        <Button label={t('meeting.leave')} onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <Screen title={t('meeting.name')} body="fill" footer={footer}>
      <ReadingScroll key={page} contentContainerClassName="w-full max-w-content gap-4 self-center p-4">
        {signed && hasPoints && <Notice icon="lock" message={t('meeting.signed')} />}
        <Slide item={item} />
      </ReadingScroll>
      {inFront && KEYS_ALWAYS_HEARD && <KeyListener onKey={onKey} onSubmit={() => step(1)} />}
    </Screen>
  );
}
