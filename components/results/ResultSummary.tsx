import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { gradeTones, toneColors } from '@/config/tokens';
import {
  coverageLabel,
  describeIncomplete,
  gradeLabel,
  gradeMeaning,
  percentLabel,
  ratingLabel,
} from '@/domain/scoring/describe';
import { LIGHTS } from '@/domain/scoring/ratings';
import { useTextScale } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

import { VerdictNote } from './VerdictNote';

/** The audit's grade and percentage, what they rest on, and why the grade was lowered. */
export function ResultSummary(): ReactNode {
  const { t, language } = useTexts();
  const overall = useWorkbook(({ result }) => result.overall);
  const completed = useIsCompleted();
  const { grade, percent, lights, ruleSet } = overall;
  const { fill, border, text } = toneColors[grade ? gradeTones[grade] : 'neutral'];
  const isLight = grade !== null && percent === null;
  const audit = useWorkbook((workbook) => workbook.audit);
  const incomplete = describeIncomplete(overall, audit, t);
  const basis = joinFilled([!completed && t('scoring.provisional'), coverageLabel(overall, t)], ', ');
  return (
    <>
      <View role="group" aria-label={t('audits.result')} className="flex-row flex-wrap items-center gap-4">
        <View
          className="min-h-[88px] min-w-[88px] items-center justify-center rounded-card border px-3"
          style={{ backgroundColor: fill, borderColor: border }}
        >
          <Text className={`font-bold ${isLight ? 'text-2xl' : 'text-grade'}`} style={{ color: text }}>
            {grade ? gradeLabel(grade, t) : '–'}
          </Text>
        </View>
        <View className="max-w-full grow" style={{ flexBasis: 160 * useTextScale() }}>
          {percent !== null && (
            <Text className="text-3xl font-bold text-title">{percentLabel(percent, ruleSet, language)}</Text>
          )}
          <Strong>{grade ? gradeMeaning(grade, audit, t) : gradeLabel(null, t)}</Strong>
          {isLight && <Body>{LIGHTS.map((light) => `${lights[light]}\u00a0${ratingLabel(light, t)}`).join(', ')}</Body>}
          {grade !== null && basis !== '' && <Caption>{basis}</Caption>}
          {grade === null && !completed && <Caption>{t('audits.nothingRated')}</Caption>}
        </View>
      </View>
      <Caption>{t(`scoring.ruleSet.${ruleSet}`)}</Caption>
      <VerdictNote audit={audit} verdict={overall} />
      {incomplete !== '' && <Notice tone={completed ? 'warning' : 'neutral'} icon="pie-chart" message={incomplete} />}
    </>
  );
}
