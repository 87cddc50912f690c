import {
  TRACKS,
  worded,
  type Catalogue,
  type CatalogueElement,
  type Guidance,
  type Question,
  type Track,
} from '@/domain/catalogues/catalogue';
import type { Language } from '@/types/language';

import type { AuditHead } from './audit';

export const NO_SCOPE = '';
const DEVELOPMENT_ELEMENTS = ['P2', 'P3', 'P4'];
const PRODUCTION_GROUP = 'P6';

/** Names a slot within an audit. The scope is empty, a track, or a step's id. */
export interface SlotRef {
  questionId: string;
  scope: string;
}

/** Where a photo, ink or open point belongs: a slot, or with no question the audit as a whole. */
export interface Placement {
  questionId: string | null;
  scope: string;
}

export const WHOLE_AUDIT: Placement = { questionId: null, scope: NO_SCOPE };

/** One thing to answer. */
export interface Slot extends SlotRef {
  key: string;
  question: Question;
  element: CatalogueElement;
}

export const slotKey = ({ questionId, scope }: Placement): string => `${questionId ?? ''}@${scope}`;

/** Only the two columns, for storing and for route parameters. */
export const slotRef = ({ questionId, scope }: SlotRef): SlotRef => ({ questionId, scope });

export const isTrack = (scope: string): scope is Track => (TRACKS as readonly string[]).includes(scope);

function slotsOf(elements: CatalogueElement[], scopesOf: (question: Question) => string[]): Slot[] {
  return elements.flatMap((element) =>
    element.questions.flatMap((question) =>
      scopesOf(question).map((scope) => {
        const ref = { questionId: question.id, scope };
        return { ...ref, key: slotKey(ref), question, element };
      }),
    ),
  );
}

/** Everything that an audit asks, in the order in which it is asked. */
export function listSlots(audit: Pick<AuditHead, 'kind' | 'tracks' | 'steps'>, { elements }: Catalogue): Slot[] {
  switch (audit.kind) {
    case 'development':
      return slotsOf(
        elements.filter(({ code }) => DEVELOPMENT_ELEMENTS.includes(code)),
        ({ tracks }) => (tracks.length === 0 ? [NO_SCOPE] : tracks.filter((track) => audit.tracks.includes(track))),
      );
    case 'processStep': {
      const production = elements.filter(({ group }) => group?.code === PRODUCTION_GROUP);
      return audit.steps.flatMap((step) => slotsOf(production, () => [step.id]));
    }
    default:
      return slotsOf(elements, () => [NO_SCOPE]);
  }
}

/** The track's own guidance and evidence where it has some, else the question's. */
export function guidanceOf({ question, scope }: Slot, language: Language): Guidance {
  const wording = worded(question, language);
  return (isTrack(scope) && wording.byTrack?.[scope]) || wording;
}
