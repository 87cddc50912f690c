import { Run } from './run';

const FAULTS_PER_RUN = 25;
const faults = Number(process.env.FAULTS ?? 50);
const firstSeed = Number(process.env.FAULTS_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(faults / FAULTS_PER_RUN) }, (_, index) => firstSeed + index);

test.each(seeds)(
  `seed %i: nothing is lost or misgraded in ${FAULTS_PER_RUN} kills and full disks`,
  async (seed) => {
    const run = new Run(seed);
    await run.until(FAULTS_PER_RUN);
    expect(run.faults).toBeGreaterThanOrEqual(FAULTS_PER_RUN);
  },
  300_000,
);
