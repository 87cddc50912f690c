import { isLow, slotsOf } from '../oracle';
import { BLANK, isOpen } from '../world';

/** Weighted, so that results fall on both sides of every threshold. */
const RATINGS = {
  score0to10: [...Array(14).fill(10), ...Array(7).fill(8), 6, 6, 4, 0],
  traffic: [...Array(30).fill('green'), ...Array(8).fill('yellow'), 'red'],
};

function judgement(dice, { catalogue }) {
  if (dice.oneIn(10)) return { rating: null, notEvaluated: true };
  return { rating: dice.pick(RATINGS[catalogue.scheme]), notEvaluated: false };
}

const asTapped = (change) => ('rating' in change ? { notYetDue: false, ...change } : change);

function enter(own, changes) {
  if (own.state === 'Draft') own.state = 'InProgress';
  for (const [key, change] of changes) own.answers[key] = { ...BLANK, ...own.answers[key], ...asTapped(change) };
}

/** One tap or keystroke after the other, none of which waits for the one before. */
function typeAnswer({ audit, slot, dice }) {
  if (!isOpen(audit)) return null;
  const finding = dice.text();
  const score = dice.oneIn(10) ? { rating: null, notEvaluated: false } : judgement(dice, audit);
  const changes = [score, { finding: finding.slice(-2) }, { finding }];
  return {
    run: (app) => changes.forEach((change) => app.changeAnswer(audit.id, slot, asTapped(change))),
    effect: (_world, own) => enter(own, [[slot, { ...score, finding }]]),
  };
}

function answerAll({ audit, dice }) {
  if (!isOpen(audit)) return null;
  const changes = slotsOf(audit).map(({ key }) => {
    const given = judgement(dice, audit);
    return [key, isLow(given.rating) ? { ...given, finding: dice.text() } : given];
  });
  return {
    run: (app) => app.changeAnswers(audit.id, new Map(changes.map(([key, change]) => [key, asTapped(change)]))),
    effect: (_world, own) => enter(own, changes),
  };
}

function typeSummary({ audit, dice }) {
  if (audit?.signatures.length !== 0) return null;
  const strengths = dice.text();
  return {
    run: (app) =>
      app.autosave(`summary:${audit.id}`, strengths, () => app.saveSummary(audit.id, 'strengths', strengths)),
    effect: (_world, own) => Object.assign(own, { strengths }),
  };
}

function typeNote({ audit, dice }) {
  if (!audit) return null;
  const id = dice.pick([...audit.notes, null])?.id ?? dice.word();
  const [note, text] = [{ id, auditId: audit.id, createdAt: '2027-01-06T09:00:00.000Z' }, dice.text()];
  return {
    run: (app) => app.autosave(app.noteDraftKey(note), text, () => app.saveNoteText(note, text)),
    effect(_world, { notes }) {
      if (!notes.some((other) => other.id === id)) notes.push({ id, slot: '@', inks: [] });
      notes.find((other) => other.id === id).text = text;
    },
  };
}

function typeCaption({ audit, dice }) {
  const [photo, caption] = [dice.pick(audit?.photos ?? []), dice.text()];
  if (!photo || !isOpen(audit)) return null;
  return {
    run: (app) =>
      app.autosave(app.captionDraftKey(photo.id), caption, () => app.setCaption(audit.id, photo.id, caption)),
    effect: (_world, own) =>
      Object.assign(
        own.photos.find(({ id }) => id === photo.id),
        { caption },
      ),
  };
}

/** What is stored while it is typed. The next action starts before that has happened. */
export const typing = { typeAnswer, answerAll, typeSummary, typeNote, typeCaption };

function markNotYetDue({ audit, dice }) {
  const open =
    audit?.kind === 'development' ? slotsOf(audit).filter((one) => one.rating === null && !one.notEvaluated) : [];
  if (open.length === 0 || !isOpen(audit)) return null;
  const keys = dice.some(open).map(({ key }) => key);
  const changes = keys.map((key) => [key, { rating: null, notEvaluated: true, notYetDue: true }]);
  return {
    async run(app) {
      await app.flushDrafts();
      return app.changeAnswersUndoably(await app.read((sql) => app.requireWorkbook(sql, audit.id)), new Map(changes));
    },
    effect: (_world, own) => enter(own, changes),
    undone(_world, own) {
      const marked = isOpen(own) ? keys.map((key) => own.answers[key]).filter((answer) => answer?.notYetDue) : [];
      for (const answer of marked) Object.assign(answer, { notEvaluated: false, notYetDue: false });
    },
  };
}

export const answerActions = { markNotYetDue };
