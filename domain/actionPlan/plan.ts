import { translator, type Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { paperName, slotLabel } from '@/domain/audits/labels';
import { slotKey } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import { isCurrent } from '@/domain/points/drafts';
import { auditLabel } from '@/domain/points/labels';
import { isUnfinished } from '@/domain/points/point';
import { ratingLabel } from '@/domain/scoring/describe';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { GuardedColumn } from './columns';
import type { PlanPoint } from './planPoint';

/** A point, with what the auditor's columns say of it. */
export interface PlanLine extends Record<GuardedColumn | 'origin' | 'question' | 'finding', string> {
  point: PlanPoint;
}

/** An audit's open points on one day, in one language: what the workbook and the PDF both show. */
export interface ActionPlan {
  /** For its files, its page footer and a mail's subject. */
  name: string;
  audit: Audit;
  language: Language;
  asOf: Day;
  lines: PlanLine[];
}

function verificationOf(point: PlanPoint, t: Translate, language: Language): string {
  const { claim, effect, verifiedBy, verifiedOn, verifiedHow, events } = point;
  const judged = events.filter(({ changes }) => changes.some(({ field }) => field === 'claim')).at(-1);
  const reason = judged?.changes.find(({ field }) => field === 'claimReason')?.to;
  const check = [effect && t(`points.effect.${effect}`), verifiedOn && formatDay(verifiedOn, language), verifiedBy];
  const stillHolds = claim === 'accepted' || isUnfinished(point);
  const verdict =
    claim && stillHolds && joinFilled([t(`actionPlan.claim.${claim}`), claim === 'rejected' && reason], ': ');
  return joinFilled([verdict, joinFilled(check, ', '), verifiedHow], '\n');
}

function lineOf(point: PlanPoint, workbook: Workbook, language: Language): PlanLine {
  const t = translator(language);
  const key = slotKey(point);
  const slot = workbook.slotByKey.get(key);
  const { rating, finding } = answerOf(workbook, key);
  const isOwn = point.originId === point.auditId;
  const found = finding.trim() || (workbook.inked.has(key) ? t('actionPlan.handwritten') : '');
  return {
    point,
    origin: isOwn ? '' : auditLabel(point.origin, t, language),
    question: slot ? slotLabel(workbook.audit, slot, t, language) : '',
    score: rating === null ? '' : ratingLabel(rating, t),
    finding: isCurrent(point) && found !== point.description ? found : '',
    deviation: point.description,
    verification: verificationOf(point, t, language),
  };
}

export function buildPlan(workbook: Workbook, points: PlanPoint[], language: Language, asOf: Day): ActionPlan {
  const { audit } = workbook;
  const name = paperName(translator(language)('actionPlan.name'), audit, asOf);
  return { name, audit, language, asOf, lines: points.map((point) => lineOf(point, workbook, language)) };
}

/** Empty if the audit sets no deadline. */
export const deadlineLabel = ({ audit: { actionPlanDue }, language }: ActionPlan): string =>
  actionPlanDue ? translator(language)('actionPlan.returnBy', { day: formatDay(actionPlanDue, language) }) : '';

export function planMail(plan: ActionPlan): { subject: string; body: string } {
  const { name, audit, language } = plan;
  const request = translator(language)('actionPlan.mailBody', { ...audit, day: formatDay(audit.date, language) });
  return { subject: name, body: joinFilled([request, deadlineLabel(plan)], '\n\n') };
}
