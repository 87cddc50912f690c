import { byId, takeOut } from '../world';

const customOf = (world) => world.catalogues.filter(({ id }) => !/^(process|potential)-\d+$/.test(id));

/** A new catalogue or the next version of one. Question ids repeat, as they do between copies. */
function saveCatalogue({ dice, world: now }) {
  const earlier = dice.pick([...customOf(now), undefined]);
  const rules = { scheme: dice.pick(['score0to10', 'score0to10', 'traffic']), downgrade: !dice.oneIn(3) };
  const elements = dice.some(['A', 'B', 'C']).map((code) => ({
    ...{ id: code, code, title: dice.text() },
    questions: dice.some(['1', '2', '3', '4']).map((number) => ({
      ...{ id: code + number, number, text: dice.text(), info: '', keywords: [], isStar: dice.oneIn(3) },
    })),
  }));
  const draft = { ...rules, name: dice.word(), language: 'en', elements };
  const questions = elements.flatMap(({ code, questions: asked }) =>
    asked.map(({ id, isStar }) => ({ name: id, element: code, isStar, tracks: [] })),
  );
  return {
    run: (app) => app.saveCatalogue(draft, earlier?.familyId),
    effect(world) {
      takeOut(world.catalogues, ({ id }) => id === earlier?.id);
      world.catalogues.push({ ...rules, questions, archived: earlier?.archived ?? false });
    },
  };
}

function archiveCatalogue({ dice, world: now }) {
  const { id, familyId, archived } = dice.pick(customOf(now)) ?? {};
  if (!id) return null;
  return {
    run: (app) => app.setCatalogueArchived(familyId, !archived),
    effect: (world) => Object.assign(byId(world.catalogues, id), { archived: !archived }),
  };
}

function deleteCatalogue({ dice, world: now }) {
  const { familyId } = dice.pick(customOf(now)) ?? {};
  if (!familyId) return null;
  const isOfFamily = (catalogue) => catalogue.familyId === familyId;
  return {
    run: (app) => app.deleteCatalogue(familyId),
    effect: (world) =>
      world.audits.some(({ catalogue }) => isOfFamily(catalogue)) || takeOut(world.catalogues, isOfFamily),
  };
}

function saveGroup({ dice }) {
  const group = { id: dice.pick(['lines', 'hoses']), name: dice.text(), steps: [dice.text(), dice.text()] };
  return {
    run: (app) => app.saveGroup({ ...group, note: '', steps: group.steps.map((name) => ({ id: name, name })) }),
    effect(world) {
      takeOut(world.groups, ({ id }) => id === group.id);
      world.groups.push(group);
    },
  };
}

function duplicateCatalogue({ dice, world: now }) {
  const original = dice.pick(customOf(now));
  if (!original) return null;
  return {
    run: (app) => app.duplicateCatalogue(original.id, 'en'),
    effect: (world) => world.catalogues.push({ ...original, archived: false }),
  };
}

/** A group that an audit has stays, archived. */
function deleteGroup({ dice, rows }) {
  const { id } = dice.pick(rows.productGroups) ?? {};
  if (!id) return null;
  const isUsed = rows.audits.some(({ productGroupId }) => productGroupId === id);
  return {
    run: (app) => app.deleteGroup(id),
    effect: (world) => isUsed || takeOut(world.groups, (group) => group.id === id),
  };
}

export const catalogueActions = {
  saveCatalogue,
  duplicateCatalogue,
  archiveCatalogue,
  deleteCatalogue,
  saveGroup,
  deleteGroup,
};
