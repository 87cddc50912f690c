import { translator, type TextKey } from '@/config/texts';
import type { SUPPLIER_FIELDS } from '@/domain/points/revise';
import { LANGUAGES } from '@/types/language';
import { fold } from '@/utils/text';

export const HEADINGS = {
  number: 'actionPlan.column.number',
  origin: 'actionPlan.column.origin',
  question: 'actionPlan.column.question',
  score: 'actionPlan.column.score',
  finding: 'actionPlan.column.finding',
  deviation: 'actionPlan.column.deviation',
  immediateAction: 'points.field.immediateAction',
  rootCause: 'points.field.rootCause',
  correctiveAction: 'points.field.correctiveAction',
  owner: 'points.field.owner',
  dueDate: 'points.field.dueDate',
  status: 'points.field.status',
  verification: 'actionPlan.column.verification',
  mark: 'actionPlan.column.mark',
} as const satisfies Record<string, TextKey>;

export type PlanColumn = keyof typeof HEADINGS;
export const PLAN_COLUMNS = Object.keys(HEADINGS) as PlanColumn[];

export type SupplierField = (typeof SUPPLIER_FIELDS)[number];

/** The auditor's columns in which a change by the supplier is pointed out. */
export const GUARDED_COLUMNS = ['deviation', 'score', 'verification'] as const;
export type GuardedColumn = (typeof GUARDED_COLUMNS)[number];

/** A word without its case, accents, spaces and punctuation. */
export const bareWord = (text: string): string => fold(text).replace(/[\s\u200b\ufeff.:*_()!-]/g, '');

let columnsByHeading: Map<string, PlanColumn> | undefined;

/** In either language. */
export function columnHeaded(heading: string): PlanColumn | undefined {
  columnsByHeading ??= new Map(
    LANGUAGES.flatMap((language) =>
      PLAN_COLUMNS.map((column) => [bareWord(translator(language)(HEADINGS[column])), column] as const),
    ),
  );
  return columnsByHeading.get(bareWord(heading));
}
