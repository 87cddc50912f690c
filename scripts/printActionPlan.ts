import { readFileSync, statSync } from 'node:fs';

import { translator } from '../config/texts';
import { readPlan, refuseLargePlan, type ReturnedRow, type Said } from '../domain/actionPlan/readPlan';
import { describeError } from '../domain/errors';
import { SUPPLIER_FIELDS } from '../domain/points/revise';
import { today } from '../utils/dates';

function cellOf(said: Said | undefined): unknown {
  if (!said) return null;
  return said.readings.length === 1 ? said.readings[0] : { unclear: said.text, readings: said.readings };
}

function printed({ mark, number, origin, deviation, said }: ReturnedRow): object {
  const cells = Object.fromEntries(SUPPLIER_FIELDS.map((field) => [field, cellOf(said[field])]));
  return { id: mark?.pointId ?? null, number, origin, deviation, ...cells };
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function print(file: string): Promise<void> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) return fail(`There is no file ${file}`);
  refuseLargePlan(stats.size);
  const { rows } = await readPlan(readFileSync(file), today());
  console.log(JSON.stringify({ rows: rows.map(printed) }, null, 2));
}

print(process.argv[2] as string).catch((error: unknown) => fail(describeError(error, translator('en'))));
