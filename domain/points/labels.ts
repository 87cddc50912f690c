import type { Translate } from '@/config/texts';
import { milestoneLabel } from '@/domain/audits/labels';
import type { Language } from '@/types/language';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { ListedPoint, MilestoneRef, PointStatus } from './point';

export const statusLabel = (status: PointStatus, t: Translate): string => t(`points.status.${status}`);

export function auditLabel({ title, milestone, date }: MilestoneRef, t: Translate, language: Language): string {
  return `${milestoneLabel(milestone, t) || title} (${formatDay(date, language)})`;
}

/** "From Concept (6 Jan 2027), no. 3"; empty for a point that was raised in its own audit. */
export function originLabel({ auditId, originId, origin, seq }: ListedPoint, t: Translate, language: Language): string {
  return originId === auditId ? '' : t('points.origin', { audit: auditLabel(origin, t, language), seq });
}

/** "Carried to Prototype (4 May 2027)"; empty for a point that no later audit has taken over. */
export function carriedLabel({ carriedTo }: Pick<ListedPoint, 'carriedTo'>, t: Translate, language: Language): string {
  return carriedTo ? t('points.carriedTo', { audit: auditLabel(carriedTo, t, language) }) : '';
}

/** "Listed here before as: No. 2 · Order a gauge", a line for each such wording. */
export function formerLabel({ former }: Pick<ListedPoint, 'former'>, t: Translate, language: Language): string {
  const lines = former.map(({ seq, description, owner, dueDate }) => {
    const number = seq ? t('points.number', { seq }) : '';
    const due = dueDate ? t('points.due', { day: formatDay(dueDate, language) }) : '';
    return t('points.former', { wording: joinFilled([number, description ?? '', owner ?? '', due], ' · ') });
  });
  return lines.join('\n');
}
