import type { Translate } from '@/config/texts';
import { shortTitle } from '@/domain/catalogues/catalogue';
import type { Language } from '@/types/language';
import { joinFilled } from '@/utils/text';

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
