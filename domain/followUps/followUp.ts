import type { Translate } from '@/config/texts';
import type { Audit, AuditHead, EarlierMilestone } from '@/domain/audits/audit';
import { NO_VISIT, tidyHead } from '@/domain/audits/head';
import { milestoneLabel } from '@/domain/audits/labels';
import { listSlots, type Slot } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { isDeviation } from '@/domain/scoring/ratings';
import type { Day } from '@/types/time';
import { joinFilled } from '@/utils/text';

export const FOLLOW_UP_SCOPES = ['whole', 'deviations'] as const;
export type FollowUpScope = (typeof FOLLOW_UP_SCOPES)[number];

/** Which follow-up in a row the audit with this history is; 0 if it is none. */
function followUpNumber(history: EarlierMilestone[]): number {
  let count = 0;
  while (history.at(-1 - count)?.followedUp) count += 1;
  return count;
}

export const isFollowUp = ({ history }: Pick<Audit, 'history'>): boolean => followUpNumber(history) > 0;

/** The title of the audit that the follow-ups go back to; its own where it is no follow-up. */
export const originalTitle = ({ title, history }: Audit): string =>
  history[history.length - followUpNumber(history)]?.title ?? title;

/** Tells an audit from the others of its series: "Concept", "Concept, Follow-up audit 2", or else its title. */
export function nameInSeries(audit: Pick<Audit, 'title' | 'milestone' | 'history'>, t: Translate): string {
  const count = followUpNumber(audit.history);
  return (
    joinFilled([milestoneLabel(audit.milestone, t), count > 0 && t('followUps.name', { count })], ', ') || audit.title
  );
}

/** What a follow-up of this audit would ask. A deviation that the audit did not evaluate again still stands. */
export function slotsToFollow(workbook: Workbook, scope: FollowUpScope): Slot[] {
  const { audit, catalogue, slots, earlier } = workbook;
  if (scope === 'whole') return listSlots({ ...audit, onlySlots: null }, catalogue);
  return slots.filter(({ key }) => isDeviation(answerOf(workbook, key).rating ?? earlier.get(key)?.rating ?? null));
}

export function followUpHead(workbook: Workbook, scope: FollowUpScope, date: Day, t: Translate): AuditHead {
  const { audit } = workbook;
  const title = `${t('followUps.name', { count: followUpNumber(audit.history) + 1 })}: ${originalTitle(audit)}`;
  const whole = slotsToFollow(workbook, 'whole');
  const asked = slotsToFollow(workbook, scope);
  const onlySlots = asked.length < whole.length ? asked.map(({ key }) => key) : null;
  return tidyHead({ ...audit, ...NO_VISIT, title, date, onlySlots });
}
