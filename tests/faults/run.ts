import { actionPlanActions } from './actions/actionPlan';
import { answerActions, typing } from './actions/answers';
import { auditActions } from './actions/audits';
import { catalogueActions } from './actions/catalogues';
import { documentActions } from './actions/documents';
import { followUpActions } from './actions/followUp';
import { photoActions } from './actions/photos';
import { pointActions } from './actions/points';
import { settingActions } from './actions/settings';
import { transferActions } from './actions/transfers';
import { unsavedActions } from './actions/unsaved';
import { checkDisk } from './checks';
import { diceOf } from './dice';
import { slotsOf } from './oracle';
import { Tablet } from './tablet';
import { byId, copyOf, essence, readDisk, WHOLE_AUDIT } from './world';

const MOST_TOASTS = 3;

function undo({ toasts, dice }) {
  const toast = dice.pick(toasts);
  if (!toast) return null;
  toasts.splice(toasts.indexOf(toast), 1);
  return { run: () => toast.undoable.undo(), effect: toast.undone, auditId: toast.auditId };
}

/**
 * An action looks at the scene and returns nothing if it has nothing to work on. Otherwise `run` does it in the app,
 * `effect` does the same to a world, and `undone` is the effect of its Undo.
 */
export const ACTIONS = {
  ...actionPlanActions,
  ...{ ...auditActions, ...answerActions, ...pointActions, ...followUpActions, ...photoActions },
  ...{ ...documentActions, ...catalogueActions, ...settingActions, ...transferActions, ...unsavedActions, undo },
};

/** Drawn more often, since the others need what they make. */
const FAVOURED = [
  'create',
  'reopen',
  'reopen',
  'sign',
  'nextMilestone',
  'followUpAudit',
  'takePhoto',
  'takePhoto',
  'addPoint',
  'addInk',
];

const WHILE_UNDO_IS_OFFERED = ['editHead', 'editHead', 'undo', 'undo', 'undo', 'complete', 'deleteAudit'];

const IDLE = { name: 'nothing', run() {}, effect() {} };

/** One user's day on a fresh install. */
export class Run {
  private readonly dice;
  private readonly tablet = new Tablet();
  private readonly shelf = { beforeRestore: new Map(), beforeReplace: new Map() };
  private readonly stepsOf = { start: 12 };
  private toasts = [];
  private auditId;
  private disk;
  readonly diary = [];
  faults = 0;

  constructor(seed) {
    this.dice = diceOf(seed);
  }

  async until(faults) {
    try {
      await this.restart();
      this.disk = readDisk(this.tablet.root);
      while (this.faults < faults) await this.turn();
    } catch (error) {
      error.message = `${this.diary.slice(-12).join('\n')}\n\n${error.message}`;
      throw error;
    } finally {
      await this.tablet.dispose();
    }
  }

  private faultFor(name, odds) {
    const [kind, step] = [this.dice.pick(['kill', 'full disk']), this.dice.below(this.stepsOf[name] || 20)];
    return this.dice.oneIn(odds) ? { kind, step } : undefined;
  }

  private note(name, { struck, steps, error }, fault) {
    if (struck) this.faults += 1;
    else this.stepsOf[name] = steps;
    const remarks = [struck && `${struck} at step ${fault.step}`, error && (error.code ?? error.message)];
    this.diary.push([name, ...remarks.filter(Boolean)].join(', '));
  }

  private async restart() {
    this.toasts = [];
    for (;;) {
      const fault = this.faultFor('start', 5);
      const outcome = await this.tablet.start(fault);
      this.note('start', outcome, fault);
      if (outcome.struck) continue;
      if (outcome.error) throw outcome.error;
      return expect(this.tablet.scratchFiles()).toEqual([]);
    }
  }

  /** The user tends to stay in one audit, and with the same few questions. */
  private draw(actions, names, world) {
    const { dice, shelf, toasts } = this;
    if (!byId(world.audits, this.auditId) || dice.oneIn(8)) this.auditId = dice.pick(world.audits)?.id;
    const audit = byId(world.audits, this.auditId);
    const slot = audit && dice.pick(slotsOf(audit).slice(dice.oneIn(4) ? 0 : -3)).key;
    const scene = { dice, shelf, toasts, world, rows: this.disk.rows, audit, slot };
    const name = dice.pick(names);
    const action = actions[name]({ ...scene, place: dice.oneIn(4) ? WHOLE_AUDIT : slot });
    return action ? { name, auditId: audit?.id, ...action } : undefined;
  }

  private after({ effect, auditId }, world) {
    const next = copyOf(world);
    effect(next, byId(next.audits, auditId), this.disk.rows);
    return next;
  }

  private async endToasts(keep = 0) {
    while (this.toasts.length > keep) await this.toasts.shift().undoable.settle?.();
  }

  /** Typing, and at once an action, with or without a fault. */
  private async turn() {
    const { dice, tablet } = this;
    const before = this.disk.world;
    const typed = (dice.oneIn(2) && this.draw(typing, Object.keys(typing), before)) || IDLE;
    const withTyping = this.after(typed, before);
    let action = this.toasts.length > 0 && dice.oneIn(2) && this.draw(ACTIONS, WHILE_UNDO_IS_OFFERED, withTyping);
    action ||= typed.name === 'answerAll' && this.draw(ACTIONS, ['complete'], withTyping);
    while (!action) action = this.draw(ACTIONS, [...Object.keys(ACTIONS), ...FAVOURED], withTyping);
    await this.endToasts(action.switchesData ? 0 : MOST_TOASTS);

    const fault = this.faultFor(action.name, 4);
    const outcome = await tablet.attempt(async (app) => {
      typed.run(app);
      return action.run(app);
    }, fault);
    this.diary.push(`type ${typed.name}`);
    this.note(action.name, outcome, fault);
    const { struck, error, value } = outcome;

    const whole = this.after(action, withTyping);
    const allowed = [whole];
    if (struck === 'kill') {
      allowed.push(withTyping, before, ...this.withoutTyping(action, before));
      await this.restart();
    } else {
      if (error && struck) allowed.push(withTyping);
      if (error) expect(`${error.code} ${error.cause ?? error}`).toMatch(/ENOSPC|^(?!.*unexpected)\w+\.errors\./);
      if (action.undone && value) this.toasts.push({ ...action, undoable: value });
      // There is room again, and the user taps "Try again".
      await tablet.app.flushDrafts();
      await tablet.app.finishShots();
    }

    this.disk = readDisk(tablet.root);
    const found = essence(this.disk.world);
    const isFound = (world) => JSON.stringify(essence(world)) === JSON.stringify(found);
    if (!allowed.some(isFound)) expect(found).toEqual(essence(whole));
    checkDisk(this.disk, { mayHoldFiles: this.toasts.length > 0 });
    action.afterwards?.(this.disk, struck);
  }

  /** An action can overtake typing that it does not depend on, which a kill then takes. */
  private withoutTyping(action, before) {
    return /^(complete|editHead|sign)$/.test(action.name) ? [] : [this.after(action, before)];
  }
}
