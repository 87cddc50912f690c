import sharp from 'sharp';

import { byId } from '../world';
import { apart } from './apart';

function setPreference({ dice, rows }) {
  const name = dice.text();
  const read = ({ settings }) => JSON.parse(byId(settings, 'companyName')?.value ?? 'null');
  return apart(rows, read, name, (app) => app.setPreference('companyName', name));
}

/** A logo is known by its width. */
function changeLogo({ dice, rows }) {
  const read = ({ logos }) => logos.map((logo) => logo.width);
  if (dice.oneIn(3)) return apart(rows, read, [], (app) => app.removeLogo());
  const width = 40 + dice.below(60);
  const picture = sharp({ create: { width, height: 40, channels: 3, background: 'navy' } }).jpeg();
  return apart(rows, read, [width], async (app) =>
    app.setLogo(await app.incomingFile('Logo.jpg', await picture.toBuffer())),
  );
}

function changeTags({ dice, rows, world }) {
  const { familyId, questions } = dice.pick(world.catalogues);
  const read = ({ tags }) => tags.map(({ word }) => word).sort();
  const gone = dice.oneIn(3) && dice.pick(rows.tags);
  if (gone)
    return apart(rows, read, read({ tags: rows.tags.filter((tag) => tag !== gone) }), (app) => app.removeTag(gone.id));
  const words = [dice.word(), dice.word()];
  return apart(rows, read, [...read(rows), ...words].sort(), (app) =>
    app.addTags(familyId, questions[0].name, words.join('|')),
  );
}

export const settingActions = { setPreference, changeLogo, changeTags };
