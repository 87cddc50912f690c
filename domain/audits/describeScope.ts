import type { Translate } from '@/config/texts';
import type { Catalogue } from '@/domain/catalogues/catalogue';
import { groupBy } from '@/utils/collections';
import { joinFilled } from '@/utils/text';

import { chaptersOf } from './elementLines';
import { isStep, isTrack, type Slot } from './slots';

/** More codes than this are counted, not named. */
const CODES_NAMED = 16;

/** "P5, P6, P7": a heading stands for its parts where none is missing. */
export function codesLabel(codes: readonly string[], catalogue: Catalogue, t: Translate): string {
  const names = chaptersOf(catalogue.elements).flatMap(({ heading, elements }) => {
    const own = elements.filter(({ code }) => codes.includes(code));
    return (own.length === elements.length ? [heading] : own).map(({ code }) => code);
  });
  const more = names.length - CODES_NAMED;
  return joinFilled([...names.slice(0, CODES_NAMED), more > 0 && t('scope.more', { more })], ', ');
}

const splitOf = ({ scope }: Slot): 'once' | 'track' | 'step' =>
  isTrack(scope) ? 'track' : isStep(scope) ? 'step' : 'once';

/** An audit's scope in one line: "P5, P7; P6 for 3 process steps". */
export function describeScope(slots: Slot[], catalogue: Catalogue, narrowed: boolean, t: Translate): string {
  const parts = [...groupBy(slots, splitOf)].map(([split, own]) => {
    const elements = codesLabel([...new Set(own.map(({ element }) => element.code))], catalogue, t);
    const scopes = [...new Set(own.map(({ scope }) => scope))];
    if (split === 'step') return t('scope.perStep', { elements, count: scopes.length });
    const tracks = scopes.filter(isTrack).map((track) => t(`audits.track.${track}`));
    return split === 'once' ? elements : `${elements} (${tracks.join(', ')})`;
  });
  return joinFilled([...parts, narrowed && t('scope.narrowed')], '; ');
}
