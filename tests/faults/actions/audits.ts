import { translator } from '@/config/texts';
import { blankHead } from '@/domain/audits/head';

import { handwritten } from '../../support/handwriting';
import { hasSlot, mayComplete, slotsOf } from '../oracle';
import { alignSeries, asMilestone, laterThan, slotElsewhere } from '../series';
import { byId, isOpen, takeOut, WHOLE_AUDIT } from '../world';

const MOST_AUDITS = 4;
const KINDS = ['process', 'potential', 'development', 'development', 'processStep', 'generic'];
const STEPS = ['Bending', 'Flaring', 'Testing'].map((name) => ({ id: name, name }));
const BUILT_IN = { process: 'process-2', potential: 'potential-2' };

/** A head as the form hands it over, and the same as the world has it. */
function choose({ dice, world }, kind, own?) {
  const custom = world.catalogues.filter(({ id }) => !Object.values(BUILT_IN).includes(id));
  const offered = kind === 'generic' ? dice.pick(custom) : byId(world.catalogues, BUILT_IN[kind] ?? BUILT_IN.process);
  if (!own && !offered) return {};
  const { archived, ...catalogue } = own ?? offered;
  const isMixed = kind === 'process' && dice.oneIn(2);
  const tracks = kind === 'development' || isMixed ? dice.some(['product', 'process']) : [];
  const steps = kind === 'processStep' || isMixed ? dice.some(STEPS) : [];
  const elements = isMixed ? ['P3', ...dice.some(['P4', 'P5']).sort(), 'P6.2', 'P6.3'] : null;
  const chosen = {
    kind,
    title: dice.text(),
    ruleSet: dice.pick(['workbook', 'vda']),
    elements,
    tracks,
    steps,
    onlySlots: null,
  };
  const head = { ...blankHead('2027-01-06', catalogue.id), organisation: 'Example Tubes', ...chosen };
  return { head, chosen: { ...chosen, catalogue } };
}

const emptyAudit = () => ({
  ...{
    state: 'Draft',
    strengths: '',
    versions: 0,
    timetable: '',
    pointCounter: 0,
    onlySlots: null,
    history: [],
    earlier: {},
    answers: {},
  },
  ...{ inks: [], notes: [], points: [], photos: [], signatures: [], documents: [], links: [] },
});

function create(scene) {
  const { head, chosen } = choose(scene, scene.dice.pick(KINDS));
  if (!head || scene.world.audits.length >= MOST_AUDITS) return null;
  return { run: (app) => app.createAudit(head), effect: (world) => world.audits.push({ ...emptyAudit(), ...chosen }) };
}

function editHead(scene) {
  const { audit, dice } = scene;
  if (!audit) return null;
  const kind =
    audit.history.length === 0 && laterThan(audit, scene.world).length === 0 && dice.oneIn(4)
      ? dice.pick(KINDS)
      : audit.kind;
  const { head, chosen } = choose(scene, kind, kind === audit.kind ? audit.catalogue : undefined);
  if (!head) return null;
  return {
    run: (app) => app.updateHead(audit.id, head),
    effect(world, own) {
      if (!isOpen(own)) return;
      const had = slotsOf(own).map(({ key }) => key);
      const isOtherCatalogue = own.catalogue.id !== chosen.catalogue.id;
      Object.assign(own, chosen);
      const goes = ({ slot }) => slot !== WHOLE_AUDIT && (isOtherCatalogue || !hasSlot(own, slot));
      for (const slot of Object.keys(own.answers)) if (goes({ slot })) delete own.answers[slot];
      for (const list of [own.inks, own.links]) takeOut(list, goes);
      for (const photo of own.photos.filter(goes)) Object.assign(photo, { slot: WHOLE_AUDIT, inReport: false });
      for (const kept of [...own.points, ...own.notes].filter(goes)) kept.slot = WHOLE_AUDIT;
      const isGained = (slot) => !isOtherCatalogue && hasSlot(own, slot) && !had.includes(slot);
      for (const point of own.points)
        if (point.slot === WHOLE_AUDIT) point.slot = slotElsewhere(point, world, isGained);
    },
  };
}

const complete = ({ audit }) =>
  audit && {
    run: (app) => app.completeAudit(audit.id),
    effect(world, own) {
      if (!isOpen(own) || !mayComplete(own)) return;
      own.state = 'Completed';
      alignSeries(own, world);
    },
  };

const reopen = ({ audit }) =>
  audit?.state === 'Completed' && {
    run: (app) => app.reopenAudit(audit.id),
    effect: (world, own) => alignSeries(Object.assign(own, { state: 'InProgress', signatures: [] }), world),
  };

function sign({ audit, dice }) {
  const [role, by] = [dice.pick(['leadAuditor', 'coAuditor', 'auditee']), dice.text()];
  if (audit?.state !== 'Completed') return null;
  const given = audit.signatures.find((signature) => signature.role === role);
  return {
    run: (app) =>
      given ? app.removeSignature(given.id) : app.signReport(audit.id, { role, name: by }, handwritten('L')),
    effect(_world, own) {
      if (given) return takeOut(own.signatures, ({ id }) => id === given.id);
      if (own.signatures.length === 0) own.versions += 1;
      own.signatures.push({ role, by });
    },
  };
}

function timetable({ audit, dice }) {
  const text = dice.text();
  return audit && { run: (app) => app.saveTimetable(audit.id, text), effect: (_world, own) => (own.timetable = text) };
}

const followUpsBefore = ({ history }) => history.length - 1 - history.findLastIndex(({ followedUp }) => !followedUp);

function successorOf(own) {
  const { seriesId, kind, ruleSet, elements, tracks, steps, catalogue } = own;
  const history = [...own.history, asMilestone(own)];
  const { title } = history.at(-1 - followUpsBefore(own));
  return { ...emptyAudit(), seriesId, kind, title, ruleSet, elements, tracks, steps, catalogue, history };
}

const nextMilestone = ({ audit }) =>
  audit?.kind === 'development' && {
    run: (app) => app.startNextMilestone(audit.id, translator('en')),
    effect(world, own) {
      if (isOpen(own) || laterThan(own, world).length > 0) return;
      world.audits.push(successorOf(own));
      alignSeries(own, world);
    },
  };

function followUpAudit({ audit, dice }) {
  if (audit?.state !== 'Completed') return null;
  const deviations = slotsOf(audit).filter(
    ({ key, rating }) => ![10, 'green'].includes(rating ?? audit.earlier[key] ?? 10),
  );
  const scope = deviations.length > 0 && dice.oneIn(2) ? 'deviations' : 'whole';
  const isNarrow = scope === 'deviations' && deviations.length < slotsOf({ ...audit, onlySlots: null }).length;
  return {
    run: (app) => app.startFollowUp(audit.id, scope, translator('en')),
    effect(world, own) {
      if (laterThan(own, world).length > 0) return;
      const next = { ...successorOf(own), onlySlots: isNarrow ? deviations.map(({ key }) => key) : null };
      const count = followUpsBefore(own) + 1;
      next.title = `Follow-up audit${count > 1 ? ` ${count}` : ''}: ${next.title}`;
      next.history.at(-1).followedUp = true;
      next.documents = own.documents.map((document) => ({ ...document, id: 'new', inReport: false }));
      next.points = own.points
        .filter(({ originId, effect }) => originId === own.id || effect !== 'effective')
        .map((point) => ({ ...point, slot: slotElsewhere(point, world, (slot) => hasSlot(next, slot)) }));
      world.audits.push(next);
      alignSeries(own, world);
    },
  };
}

const deleteAudit = ({ audit, world: { audits } }) =>
  audits.length >= MOST_AUDITS && {
    run: (app) => app.deleteAudit(audit.id),
    effect: (world) => takeOut(world.audits, ({ id }) => id === audit.id),
  };

export const auditActions = {
  create,
  editHead,
  complete,
  reopen,
  sign,
  timetable,
  nextMilestone,
  followUpAudit,
  deleteAudit,
};
