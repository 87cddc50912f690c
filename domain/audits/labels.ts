import type { Translate } from '@/config/texts';
import { shortTitle } from '@/domain/catalogues/catalogue';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { joinFilled, shorten } from '@/utils/text';

import type { Answer } from './answer';
import { isMilestone, type Audit } from './audit';
import { isTrack, type Slot } from './slots';

/** The track's or step's name; empty for a slot that has neither. */
export function scopeLabel(audit: Pick<Audit, 'steps'>, scope: string, t: Translate): string {
  if (isTrack(scope)) return t(`audits.track.${scope}`);
  return audit.steps.find(({ id }) => id === scope)?.name ?? '';
}

/** "3.2 Feasibility assessed · Process development". */
export function slotLabel(audit: Pick<Audit, 'steps'>, slot: Slot, t: Translate, language: Language): string {
  const question = `${slot.number} ${shortTitle(slot.question, language)}`;
  return joinFilled([question, scopeLabel(audit, slot.scope, t)], ' · ');
}

export const milestoneLabel = (milestone: string, t: Translate): string =>
  isMilestone(milestone) ? t(`audits.milestone.${milestone}`) : milestone;

/** Why a slot was not evaluated; may be empty. */
export const skipReason = ({ notYetDue, reason }: Answer, t: Translate): string =>
  joinFilled([notYetDue && t('scoring.notYetDue'), reason], ': ');

const NAME_PART_LENGTH = 40;

/** "Audit plan - Example Plastics - Door module - 2027-01-06", for a paper's files, footer and mail. */
export const paperName = (
  paper: string,
  { organisation, title }: Pick<Audit, 'organisation' | 'title'>,
  day: Day,
): string => [paper, shorten(organisation, NAME_PART_LENGTH), shorten(title, NAME_PART_LENGTH), day].join(' - ');
