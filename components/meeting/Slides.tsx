import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { SignaturePanel } from '@/components/ink/SignaturePanel';
import { RatingMark } from '@/components/results/RatingMark';
import { ResultSummary } from '@/components/results/ResultSummary';
import { ScopeResults } from '@/components/results/ScopeResults';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { withdrawUndo } from '@/components/ui/toasts';
import { Body, Caption, PageTitle, Strong, Subtitle } from '@/components/ui/Type';
import { elementLines } from '@/domain/audits/elementLines';
import { slotLabel } from '@/domain/audits/labels';
import { headingLabel } from '@/domain/catalogues/catalogue';
import type { AgendaItem, Topic } from '@/domain/meeting/agenda';
import type { ListedPoint } from '@/domain/points/point';
import { coverageLabel, percentLabel, ratingLabel } from '@/domain/scoring/describe';
import { LIGHTS } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { completeAudit } from '@/services/audits/lifecycle';
import { isBlank, joinFilled } from '@/utils/text';

import { AgreedPoint } from './AgreedPoint';

/** Large enough to be read from the far end of the table. */
export const Spoken = ({ children }: { children: string }): ReactNode => (
  <Text className="text-xl text-title">{children}</Text>
);

/** Typed and handwritten. */
export function Finding({ topic: { answer, inks } }: { topic: Topic }): ReactNode {
  const { t } = useTexts();
  return (
    <>
      {!isBlank(answer.finding) && <Spoken>{answer.finding.trim()}</Spoken>}
      {inks.map(({ id, file }) => (
        <StoredPicture key={id} file={file} alt={t('question.finding')} contentFit="contain" style={{ height: 120 }} />
      ))}
    </>
  );
}

function ElementBars(): ReactNode {
  const { t, language } = useTexts();
  const workbook = useWorkbook((whole) => whole);
  return elementLines(workbook).map(({ heading, level, figures }) => {
    const { percent, lights } = figures;
    const coverage = coverageLabel(figures, t);
    const label = headingLabel(heading, language);
    const counts = LIGHTS.map((light) => lights[light] > 0 && `${lights[light]}\u00a0${ratingLabel(light, t)}`);
    const figure =
      percent === null ? joinFilled(counts, ', ') : percentLabel(percent, workbook.audit.ruleSet, language);
    return (
      <View key={heading.code} className={`gap-1 ${level === 'part' ? 'pl-4' : ''}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Body className="max-w-full grow basis-44">{label}</Body>
          {coverage !== '' && <Caption>{coverage}</Caption>}
          <Strong>{figure || '–'}</Strong>
        </View>
        {percent !== null && <Meter value={percent} total={100} label={label} />}
      </View>
    );
  });
}

export function ResultSlide(): ReactNode {
  const { t } = useTexts();
  const subject = useWorkbook(({ audit }) => joinFilled([audit.title, audit.organisation, audit.site], ' · '));
  return (
    <>
      <PageTitle>{t('meeting.result')}</PageTitle>
      <Spoken>{subject}</Spoken>
      <View className="flex-row flex-wrap items-start gap-4">
        <Card className="shrink grow basis-80">
          <ResultSummary />
          <ScopeResults />
        </Card>
        <Card className="shrink grow-[2] basis-80">
          <ElementBars />
        </Card>
      </View>
    </>
  );
}

export function StrengthsSlide({ praised }: { praised: Topic[] }): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  return (
    <>
      <PageTitle>{t('report.strengths')}</PageTitle>
      {!isBlank(audit.strengths) && (
        <Card>
          <Spoken>{audit.strengths.trim()}</Spoken>
        </Card>
      )}
      {praised.length > 0 && <Subtitle>{t('report.section.goodPractice')}</Subtitle>}
      {praised.map((topic) => (
        <Card key={topic.slot.key}>
          <View className="flex-row items-center gap-2">
            <RatingMark {...topic.answer} />
            <Caption className="flex-1">{slotLabel(audit, topic.slot, t, language)}</Caption>
          </View>
          <Finding topic={topic} />
        </Card>
      ))}
    </>
  );
}

export function PointsSlide({ points }: { points: ListedPoint[] }): ReactNode {
  const { t } = useTexts();
  return (
    <>
      <PageTitle>{t('meeting.otherPoints')}</PageTitle>
      {points.map((point) => (
        <AgreedPoint key={point.id} point={point} />
      ))}
    </>
  );
}

/** Complete skips the last look here, since bookmarks and unsorted photos are the auditor's own business. */
export function EndSlide({ deviations, withoutPoint, points }: Extract<AgendaItem, { kind: 'end' }>): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const completed = useIsCompleted();
  const [gaps, setGaps] = useState(0);
  const unassigned = points.filter(({ owner, dueDate }) => isBlank(owner) || dueDate === null).length;

  async function complete(): Promise<void> {
    const { length } = await completeAudit(auditId);
    setGaps(length);
    if (length === 0) withdrawUndo();
  }

  return (
    <>
      <PageTitle>{t('meeting.end')}</PageTitle>
      <Card>
        <ResultSummary />
        <Spoken>{t('meeting.tally', { deviations, points: points.length })}</Spoken>
        {withoutPoint > 0 && (
          <Notice tone="warning" icon="flag" message={t('meeting.withoutPoint', { count: withoutPoint })} />
        )}
        {unassigned > 0 && (
          <Notice tone="warning" icon="flag" message={t('meeting.unassigned', { count: unassigned })} />
        )}
        {gaps > 0 && <Notice tone="bad" icon="alert-circle" message={t('meeting.gaps', { count: gaps })} />}
        {!completed && <Button once variant="primary" icon="check" label={t('audits.complete')} onPress={complete} />}
      </Card>
      <SignaturePanel />
    </>
  );
}
