import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Alternative } from '@/components/ui/RadioGroup';
import { Select } from '@/components/ui/Select';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { chooseTarget, type RowChoice, type Target } from '@/domain/actionPlan/choices';
import { subjectOf } from '@/domain/actionPlan/matchRows';
import type { Review } from '@/domain/actionPlan/review';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled, shorten } from '@/utils/text';

import { OfferChoice } from './OfferChoice';

const EXCERPT_LENGTH = 200;

interface RowCardProps {
  choice: RowChoice;
  review: Review;
  onChange: (choice: RowChoice) => void;
}

function TargetChoice({ choice: { source, target }, review, onChange }: RowCardProps): ReactNode {
  const { t } = useTexts();
  const choose = (chosen: Target): void => onChange(chooseTarget(source, chosen, review));
  const options: Alternative<Target>[] = [
    { value: null, label: t('actionPlan.review.leaveOut') },
    ...(subjectOf(source.row) ? [{ value: 'new' as const, label: t('actionPlan.review.newPoint') }] : []),
    ...review.points.map((point) => ({
      value: point,
      label: t('points.number', { seq: point.seq }),
      caption: shorten(point.description, EXCERPT_LENGTH),
    })),
  ];
  const point = target === 'new' ? null : (target ?? source.point);
  const number = point && t('points.number', { seq: point.seq });
  return (
    <>
      {point && point.description !== source.row.deviation && (
        <Caption>{`${number}: ${shorten(point.description, EXCERPT_LENGTH)}`}</Caption>
      )}
      <ButtonRow>
        {point && !target && <Button label={t('actionPlan.review.assign', { number })} onPress={() => choose(point)} />}
        <Select label={t('actionPlan.review.belongsTo')} options={options} value={target} onChange={choose} />
      </ButtonRow>
    </>
  );
}

/** What one row of the returned plan would change. */
export function RowCard(props: RowCardProps): ReactNode {
  const { t } = useTexts();
  const { choice, onChange } = props;
  const { row, doubt } = choice.source;
  const point = doubt ? null : choice.source.point;
  const place = t(row.sheet ? 'actionPlan.review.rowOfSheet' : 'actionPlan.review.row', { ...row });
  const title = point
    ? t('points.numbered', { seq: point.seq })
    : joinFilled([place, row.number !== null && t('points.number', { seq: row.number })], ' · ');
  const subject = point?.description ?? row.deviation;

  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Strong>{title}</Strong>
        {point && <Caption>{place}</Caption>}
      </View>
      {subject !== '' && <Body>{shorten(subject, EXCERPT_LENGTH)}</Body>}
      {doubt && <Notice tone="warning" icon="help-circle" message={t(`actionPlan.review.doubt.${doubt}`)} />}
      {doubt && <TargetChoice {...props} />}
      {choice.refusals.map(({ column, text }) => (
        <Notice
          key={column}
          icon="lock"
          message={
            column === 'status'
              ? t('actionPlan.review.verified', { text })
              : t('actionPlan.review.refused', { column: t(`actionPlan.column.${column}`), text })
          }
        />
      ))}
      {choice.offers.map((offer) => (
        <OfferChoice key={choice.source.id + offer.field} offer={offer} choice={choice} onChange={onChange} />
      ))}
    </Card>
  );
}
