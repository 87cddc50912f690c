import { countChosen, firstChoices } from '@/domain/actionPlan/choices';
import { buildPlan } from '@/domain/actionPlan/plan';
import { writePlan } from '@/domain/actionPlan/planSheet';
import { readPlan } from '@/domain/actionPlan/readPlan';
import { reviewPlan } from '@/domain/actionPlan/review';

const TODAY = '2027-01-06';

/** Writes the plan or, given a reply, reads and reviews that. */
export default async function actionPlanJob({ workbook, points, reply = undefined }) {
  if (!reply) return writePlan(buildPlan(workbook, points, 'en', TODAY));
  const review = reviewPlan(await readPlan(reply, TODAY), points, true);
  return { chosen: countChosen(firstChoices(review)), offers: review.rows.map(({ offers }) => offers) };
}
