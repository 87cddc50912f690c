import { blankHead } from '@/domain/audits/head';

import { typing } from './actions/answers';
import { checkDisk } from './checks';
import { diceOf } from './dice';
import { checkSignedKept } from './mergeChecks';
import { slotsOf } from './oracle';
import { ACTIONS } from './run';
import { Tablet } from './tablet';
import { readDisk, WHOLE_AUDIT } from './world';

const STEPS = ['Bending', 'Flaring', 'Testing'].map((name) => ({ id: name, name }));

/** One field at a time, and never the catalogue. */
function editHead({ audit, dice }) {
  const change = dice.pick([
    { title: dice.text() },
    { ruleSet: dice.pick(['workbook', 'vda']) },
    { steps: dice.some(STEPS) },
    { elements: [...dice.some(['P5', 'P6.2']), 'P6.3'] },
  ]);
  const head = async (app) => (await app.read((sql) => app.requireWorkbook(sql, audit.id))).audit;
  return { run: async (app) => app.updateHead(audit.id, { ...(await head(app)), ...change }) };
}

/** With few names, so that two devices hit on the same. */
const addDocument = ({ audit, dice }) => ({
  run: (app) => app.addDocuments(audit.id, { [`Plan ${dice.below(3)}.txt`]: dice.text() }, { clash: 'replace' }),
});

const WORK = { ...ACTIONS, ...typing, editHead, addDocument };

const NAMES = `typeAnswer typeAnswer typeAnswer typeSummary typeNote typeNote typeCaption editHead editHead timetable
  answerAll reopen reopen reopen sign takePhoto takePhoto editPhoto editPhoto tickPhoto orderPhoto movePhoto deletePhoto
  addPoint addPoint setPointStatus deletePoint addInk deleteInk deleteNote placeNote noteToFinding
  addDocument citeDocument citeDocument unciteDocument renameDocument markDocument deleteDocument
  supplierAnswers addEvidence removeEvidence`.split(/\s+/);

/** Auditors with a device each, who share one audit. */
export class Team {
  readonly dice;
  readonly tablets;
  private readonly diary = [];
  private auditId;
  private stepsOfMerge = 150;
  faults = 0;

  constructor(seed, size) {
    this.dice = diceOf(seed);
    this.tablets = Array.from({ length: size }, () => new Tablet());
  }

  rowsOf = (tablet) => readDisk(tablet.root).rows;
  packageOf = (tablet) => tablet.app.packageBytes(this.auditId);

  private note(tablet, what) {
    this.diary.push(`${this.tablets.indexOf(tablet)}: ${what}`);
  }

  /** The first auditor begins the audit and sends it to the others. Then `day` runs. */
  async run(day) {
    const [lead, ...others] = this.tablets;
    try {
      for (const tablet of this.tablets) await tablet.start();
      const scope = { elements: ['P6.2', 'P6.3'], steps: STEPS.slice(0, 2) };
      const head = { ...blankHead('2027-01-06', 'process-2'), title: 'Brake lines', organisation: 'Example Tubes' };
      this.auditId = await lead.app.createAudit({ ...head, ...scope });
      await this.work(lead, ['takePhoto', 'addPoint', 'typeNote', 'addDocument', 'typeAnswer']);
      for (const { app } of others) await app.importFrom(await this.packageOf(lead));
      await day();
    } catch (error) {
      error.message = `${this.diary.slice(-60).join(', ')}\n\n${error.message}`;
      throw error;
    } finally {
      for (const tablet of this.tablets) await tablet.dispose();
    }
  }

  async work(tablet, names = Array.from({ length: this.dice.below(7) }, () => this.dice.pick(NAMES))) {
    const { dice } = this;
    for (const name of names.flatMap((one) => (one === 'answerAll' ? [one, 'complete', 'sign'] : one))) {
      const { world, rows } = readDisk(tablet.root);
      const [audit] = world.audits;
      const slot = dice.pick(slotsOf(audit).slice(-3)).key;
      const action = WORK[name]({ dice, world, rows, audit, slot, place: dice.oneIn(4) ? WHOLE_AUDIT : slot });
      if (!action) continue;
      const { error, value } = await tablet.attempt(action.run);
      if (error) expect(`${error.code} ${error.cause ?? error}`).toMatch(/^(?!.*unexpected)\w+\.errors\./);
      else this.note(tablet, name);
      await value?.settle?.();
    }
  }

  /** Under a fault a merge happens whole or not at all. */
  private async mergeUnderFault(tablet, merge) {
    const before = this.rowsOf(tablet);
    const fault = { kind: this.dice.pick(['kill', 'full disk']), step: this.dice.below(this.stepsOfMerge) };
    const { struck, error, value } = await tablet.attempt(merge, fault);
    if (!struck && error) throw error;
    if (!struck) return value;
    this.faults += 1;
    this.note(tablet, `${struck} at step ${fault.step}`);
    await tablet.start();
    checkDisk(readDisk(tablet.root), { mayHoldFiles: false });
    if (JSON.stringify(this.rowsOf(tablet)) === JSON.stringify(before)) return undefined;
    expect(error).toBeUndefined();
    return value;
  }

  /** Returns the conflicts. With `careful`, an answer that loses nothing is taken where one is ticked. */
  async merge(tablet, bytes, { careful = false, faulty = false } = {}) {
    const { dice } = this;
    const before = this.rowsOf(tablet);
    const choose = ({ both, preset }) =>
      (careful && preset) || dice.pick(['ours', 'theirs', ...(both ? ['both'] : [])]);
    const merge = (app) => app.mergeFrom(bytes, choose);
    let merged = faulty && (await this.mergeUnderFault(tablet, merge));
    if (!merged) {
      const { steps, error, value } = await tablet.attempt(merge);
      if (error) throw error;
      [this.stepsOfMerge, merged] = [steps, value];
    }
    this.note(tablet, `merge with ${merged.conflicts.length} conflicts`);
    const disk = readDisk(tablet.root);
    checkDisk(disk, { mayHoldFiles: false });
    checkSignedKept(before, disk.rows);
    for (const labels of [disk.rows.openPoints.map(({ seq }) => seq), disk.rows.documents.map(({ name }) => name)]) {
      expect(labels).toEqual([...new Set(labels)]);
    }
    const again = await tablet.app.mergeFrom(bytes, () => 'theirs');
    expect([again.conflicts, this.rowsOf(tablet)]).toEqual([[], disk.rows]);
    return merged.conflicts;
  }

  async undo(tablet) {
    this.note(tablet, 'undo');
    await tablet.app.undoInAudit(this.auditId);
    checkDisk(readDisk(tablet.root), { mayHoldFiles: false });
  }
}
