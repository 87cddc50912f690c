import type { Translate } from '@/config/texts';
import { milestoneLabel } from '@/domain/audits/labels';
import type { Language } from '@/types/language';
import { formatDay } from '@/utils/dates';

import type { ListedPoint, MilestoneRef, OpenPoint, PointStatus } from './point';

export const statusLabel = (status: PointStatus, t: Translate): string => t(`points.status.${status}`);

function auditLabel({ title, milestone, date }: MilestoneRef, t: Translate, language: Language): string {
  return `${milestoneLabel(milestone, t) || title} (${formatDay(date, language)})`;
}

/** "From Concept (6 Jan 2027), no. 3"; empty for a point that was raised in its own audit. */
export function originLabel({ origin }: Pick<OpenPoint, 'origin'>, t: Translate, language: Language): string {
  return origin ? t('points.origin', { audit: auditLabel(origin, t, language), seq: origin.seq }) : '';
}

/** "Carried to Prototype (4 May 2027)"; empty for a point that no later audit has taken over. */
export function carriedLabel({ carriedTo }: Pick<ListedPoint, 'carriedTo'>, t: Translate, language: Language): string {
  return carriedTo ? t('points.carriedTo', { audit: auditLabel(carriedTo, t, language) }) : '';
}

/** Where a point stands: its status, or where it was carried. */
export const standingLabel = (point: ListedPoint, t: Translate, language: Language): string =>
  carriedLabel(point, t, language) || statusLabel(point.status, t);
