import { checkNothingLost, sharedRows } from './mergeChecks';
import { Team } from './team';
import { readDisk } from './world';

const FAULTS_PER_RUN = 8;
/** A fifth as many as the day on one device gets. */
const faults = Number(process.env.FAULTS ?? 40) / 5;
const firstSeed = Number(process.env.FAULTS_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(faults / FAULTS_PER_RUN) }, (_, index) => firstSeed + index);

jest.setTimeout(300_000);

test.each(seeds)(
  'seed %i: two devices lose nothing and agree after merging both ways, despite kills and full disks',
  async (seed) => {
    const team = new Team(seed, 2);
    await team.run(async () => {
      while (team.faults < FAULTS_PER_RUN) {
        const [first, second] = team.dice.oneIn(2) ? team.tablets : [...team.tablets].reverse();
        const base = team.rowsOf(first);
        for (const tablet of team.tablets) await team.work(tablet);
        const sides = team.tablets.map(team.rowsOf);
        const asked = await team.merge(first, await team.packageOf(second), { careful: true, faulty: true });
        checkNothingLost(base, sides, readDisk(first.root), asked);
        expect(await team.merge(second, await team.packageOf(first), { faulty: true })).toEqual([]);
        expect(sharedRows(team.rowsOf(second))).toEqual(sharedRows(team.rowsOf(first)));
      }
    });
  },
);

test.each(seeds)(
  'seed %i: three devices agree in the end, after packages that cross, come late or are undone',
  async (seed) => {
    const team = new Team(seed, 3);
    const { dice, tablets } = team;
    const [lead, ...others] = tablets;
    await team.run(async () => {
      const sent = [];
      for (let turn = 0; turn < 10; turn += 1) {
        const [sender, receiver] = [dice.pick(tablets), dice.pick(tablets)];
        await team.work(sender);
        sent.push(await team.packageOf(sender));
        await team.merge(receiver, dice.pick(sent.slice(-3)));
        if (team.rowsOf(receiver).auditUndos.length > 0 && dice.oneIn(6)) await team.undo(receiver);
      }
      for (const other of others) await team.merge(lead, await team.packageOf(other));
      for (const other of others) {
        expect(await team.merge(other, await team.packageOf(lead))).toEqual([]);
        expect(sharedRows(team.rowsOf(other))).toEqual(sharedRows(team.rowsOf(lead)));
      }
    });
  },
);
