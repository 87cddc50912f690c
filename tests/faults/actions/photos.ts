import sharp from 'sharp';

import { editsWith, mark } from '../../support/marks';
import { byId, isOpen, placementOf, takeOut } from '../world';
import { stillAt } from './points';

/** A photo is known by its width. */
function takePhoto({ audit, place, dice }) {
  if (!audit) return null;
  const [width, name] = [40 + dice.below(60), dice.pick(['', 'picked.jpg'])];
  const picture = sharp({ create: { width, height: 40, channels: 3, background: 'teal' } }).jpeg();
  return {
    async run(app) {
      const arrival = await app.incomingFile(name, await picture.toBuffer());
      const count = await app.takeIn({ auditId: audit.id, ...placementOf(place) }, [arrival]);
      if (count === 0) throw app.latestProblem.get().error;
    },
    effect: (_world, own) =>
      isOpen(own) && own.photos.push({ slot: place, width, caption: '', inReport: false, marks: 0 }),
  };
}

/** An action on one of the audit's photos, which a completed audit refuses. */
const onPhoto = (plan) => (scene) => {
  const photo = scene.dice.pick(scene.audit?.photos ?? []);
  if (!photo) return null;
  const { run, effect, undone } = plan(photo, scene);
  const whileOpen = (change) => change && ((_world, own) => isOpen(own) && change(byId(own.photos, photo.id), own));
  return { run, effect: whileOpen(effect), undone: whileOpen(undone) };
};

const editPhoto = onPhoto((photo, { dice }) => {
  const marks = dice.some(['arrow', 'rectangle', 'blackout']).map((kind) => mark(kind, [5, 5, 30, 30]));
  return {
    run: (app) => app.saveEdits(photo.id, editsWith(...marks)),
    effect: (stored) => Object.assign(stored, { marks: marks.filter(({ kind }) => kind !== 'blackout').length }),
  };
});

const tickPhoto = onPhoto((photo, { audit }) => ({
  run: (app) => app.setInReport(audit.id, photo.id, !photo.inReport),
  effect: (stored) => Object.assign(stored, { inReport: !photo.inReport }),
}));

const orderPhoto = onPhoto((photo, { audit }) => ({
  run: (app) => app.placePhoto(audit.id, photo.id, 0),
  effect() {},
}));

function formerPlace(own, { slot, inReport }) {
  return { slot: stillAt(own, slot), inReport: inReport && stillAt(own, slot) === slot };
}

const movePhoto = onPhoto((photo, { audit, place }) => ({
  run: (app) => app.movePhotos(audit.id, [photo.id], placementOf(place)),
  effect: (stored) => place !== photo.slot && Object.assign(stored, { slot: place, inReport: false }),
  undone: (stored, own) => stored && place !== photo.slot && Object.assign(stored, formerPlace(own, photo)),
}));

const deletePhoto = onPhoto((photo, { audit }) => ({
  run: (app) => app.deletePhotos(audit.id, [photo.id]),
  effect: (stored, own) => takeOut(own.photos, (other) => other === stored),
  undone: (_stored, own) => own.photos.push({ ...photo, ...formerPlace(own, photo) }),
}));

export const photoActions = { takePhoto, editPhoto, tickPhoto, orderPhoto, movePhoto, deletePhoto };
