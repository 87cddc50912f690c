import type { Translate } from '@/config/texts';
import { isMilestone, MILESTONES, type Audit, type AuditHead, type EarlierMilestone } from '@/domain/audits/audit';
import { comparisonKey } from '@/domain/audits/comparison';
import { NO_VISIT, tidyHead } from '@/domain/audits/head';
import { milestoneLabel } from '@/domain/audits/labels';
import { storedResult, type Workbook } from '@/domain/audits/workbook';
import { originalTitle } from '@/domain/followUps/followUp';
import type { Day } from '@/types/time';

/** "Door module, design freeze" becomes "Door module, Prototype". */
function retitle(title: string, from: string, to: string): string {
  const at = title.toLowerCase().lastIndexOf(from.toLowerCase());
  const endsWithMilestone = at >= 0 && at + from.length === title.length && !/\w/.test(title.charAt(at - 1));
  return endsWithMilestone ? title.slice(0, at) + to : `${title}, ${to}`;
}

/** After a milestone in the auditor's own words, or after the launch, the next one is theirs to name. */
export function nextHead(earlier: Audit, date: Day, t: Translate): AuditHead {
  const milestone = (isMilestone(earlier.milestone) && MILESTONES[MILESTONES.indexOf(earlier.milestone) + 1]) || '';
  const title = milestone
    ? retitle(originalTitle(earlier), milestoneLabel(earlier.milestone, t), milestoneLabel(milestone, t))
    : originalTitle(earlier);
  return tidyHead({ ...earlier, ...NO_VISIT, title, date, milestone, onlySlots: null });
}

export function asEarlierMilestone({ audit, catalogue, result }: Workbook): EarlierMilestone {
  const { id, title, date, milestone, ruleSet, steps, onlySlots } = audit;
  const { answered: _, ...stored } = storedResult(result);
  return {
    ...{ id, title, date, milestone, ruleSet, steps, onlySlots },
    ...stored,
    reasons: result.overall.reasons,
    comparisonKey: comparisonKey(audit, catalogue),
  };
}
