import { array, object, string, type ObjectSchema } from 'yup';

import type { Audit, AuditHead, AuditStep, Outcome } from '@/domain/audits/audit';
import { distinctText } from '@/domain/catalogues/draftRules';
import { identity } from '@/domain/catalogues/draft';
import type { ErrorCode } from '@/domain/errors';
import type { RuleSetId } from '@/domain/scoring/ruleSets';
import { meanPercent, type Tally } from '@/domain/scoring/tally';

export interface ProcessStep extends AuditStep {
  archived: boolean;
}

export interface ProductGroup {
  id: string;
  name: string;
  note: string;
  archived: boolean;
  /** In process order, with the archived ones. */
  steps: ProcessStep[];
}

export interface GroupDraft extends Pick<ProductGroup, 'id' | 'name' | 'note'> {
  steps: AuditStep[];
}

/** A step's result in the latest completed audit that rated it. */
export interface StepResult extends Outcome, Pick<Audit, 'title' | 'date' | 'ruleSet'> {
  auditId: string;
}

/** The mean of steps that may come from different audits. Under mixed rules it has the workbook's decimal. */
export function groupMean(steps: Tally[]): { percent: number; ruleSet: RuleSetId; rated: number } | null {
  const rated = steps.filter(({ percent }) => percent !== null);
  const [first, ...others] = new Set(rated.map((step) => step.ruleSet));
  const ruleSet = first && others.length === 0 ? first : 'workbook';
  const percent = meanPercent(rated, ruleSet);
  return percent === null ? null : { percent, ruleSet, rated: rated.length };
}

export type StepChoice = Pick<AuditHead, 'productGroupId' | 'productGroupName' | 'steps'>;

export const activeSteps = ({ steps }: ProductGroup): AuditStep[] =>
  steps.filter(({ archived }) => !archived).map(({ id, name }) => ({ id, name }));

const stepName = string()
  .trim()
  .required('steps.errors.stepNameRequired' satisfies ErrorCode)
  .test('distinct', 'steps.errors.stepNameTaken' satisfies ErrorCode, (name, { from }) => {
    const { steps } = from?.[1]?.value as GroupDraft;
    return steps.filter((step) => identity(step.name) === identity(name)).length < 2;
  });

/** For the form and the service alike. Messages are error codes. */
export const groupRules = (takenNames: readonly string[]): ObjectSchema<GroupDraft> =>
  object({
    id: string().required(),
    name: distinctText(takenNames, 'catalogues.errors.nameRequired', 'steps.errors.groupNameTaken'),
    note: string().trim().defined(),
    steps: array(object({ id: string().required(), name: stepName })).required(),
  });

/**
 * The groups to choose from, each with all its steps. What the audit has already stays on offer under its stored
 * name, even if it has since been renamed or archived, or never was on this device.
 */
export function offeredChoices(groups: ProductGroup[], stored: StepChoice): StepChoice[] {
  const offers = groups.flatMap((group): StepChoice[] => {
    if (group.id === stored.productGroupId) return [withStoredSteps(group, stored)];
    return group.archived
      ? []
      : [{ productGroupId: group.id, productGroupName: group.name, steps: activeSteps(group) }];
  });
  const isForeign = stored.productGroupId !== null && !groups.some(({ id }) => id === stored.productGroupId);
  return isForeign ? [stored, ...offers] : offers;
}

function withStoredSteps(group: ProductGroup, stored: StepChoice): StepChoice {
  const storedById = new Map(stored.steps.map((step) => [step.id, step]));
  const known = group.steps.flatMap(({ id, name, archived }) => storedById.get(id) ?? (archived ? [] : { id, name }));
  return { ...stored, steps: [...known, ...stored.steps.filter((step) => !known.includes(step))] };
}

/** The offer's steps that `isChosen` accepts, in process order, then the `present` ones that it lacks. These keep their names. */
export function withSteps(offer: StepChoice, present: AuditStep[], isChosen: (stepId: string) => boolean): StepChoice {
  const own = present.filter((step) => !offer.steps.some(({ id }) => id === step.id));
  const chosen = offer.steps.filter(({ id }) => isChosen(id));
  return { ...offer, steps: [...chosen.map((step) => present.find(({ id }) => id === step.id) ?? step), ...own] };
}
