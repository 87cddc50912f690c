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
import { remembered } from '@/utils/remember';

import { elementsInScope, type AuditScope } from './scope';

export const NO_SCOPE = '';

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
  /** The question's number, in a form that no other question has. */
  number: string;
  question: Question;
  element: CatalogueElement;
}

export const slotKey = ({ questionId, scope }: Placement): string => `${questionId ?? ''}@${scope}`;

/** Only the two columns, for storing and for route parameters. */
export const slotRef = ({ questionId, scope }: SlotRef): SlotRef => ({ questionId, scope });

export const isTrack = (scope: string): scope is Track => (TRACKS as readonly string[]).includes(scope);

export const isStep = (scope: string): boolean => scope !== NO_SCOPE && !isTrack(scope);

function slotsOf(
  catalogue: Catalogue,
  elements: CatalogueElement[],
  scopesOf: (question: Question) => string[],
): Slot[] {
  return elements.flatMap((element) =>
    element.questions.flatMap((question) =>
      scopesOf(question).map((scope) => {
        const ref = { questionId: question.id, scope };
        return {
          ...ref,
          key: slotKey(ref),
          number: distinctNumber({ element, question }, catalogue),
          question,
          element,
        };
      }),
    ),
  );
}

/** Everything that an audit asks, in order: a question's tracks side by side, and one step after the other. */
export function listSlots(audit: AuditScope, catalogue: Catalogue): Slot[] {
  const elements = elementsInScope(audit, catalogue);
  const tracks = TRACKS.filter((track) => audit.tracks.includes(track));
  const tracksOf = (question: Question): Track[] =>
    tracks.filter((track) => question.tracks.length === 0 || question.tracks.includes(track));
  const perStep = elements.filter(({ askedPer }) => askedPer === 'step' && audit.steps.length > 0);
  const slots = elements.flatMap((element) => {
    if (element === perStep[0]) return audit.steps.flatMap((step) => slotsOf(catalogue, perStep, () => [step.id]));
    if (perStep.includes(element)) return [];
    return slotsOf(
      catalogue,
      [element],
      element.askedPer === 'track' && tracks.length > 0 ? tracksOf : () => [NO_SCOPE],
    );
  });
  const only = audit.onlySlots && new Set(audit.onlySlots);
  return only ? slots.filter(({ key }) => only.has(key)) : slots;
}

export function slotsWithout(slots: Slot[], others: Slot[]): Slot[] {
  const keys = new Set(others.map(({ key }) => key));
  return slots.filter(({ key }) => !keys.has(key));
}

/** The track's own guidance and evidence where it has some, else the question's. */
export function guidanceOf({ question, scope }: Slot, language: Language): Guidance {
  const wording = worded(question, language);
  return (isTrack(scope) && wording.byTrack?.[scope]) || wording;
}

const numbersRestart = remembered(({ elements }: Catalogue): boolean => {
  const numbers = elements.flatMap(({ questions }) => questions.map(({ number }) => number));
  return new Set(numbers).size < numbers.length;
});

/** The question's number, after its element's code where the catalogue uses a number more than once: "B/1". */
const distinctNumber = ({ element, question }: Pick<Slot, 'element' | 'question'>, catalogue: Catalogue): string =>
  numbersRestart(catalogue) ? `${element.code}/${question.number}` : question.number;
