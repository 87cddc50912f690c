import { TRACKS, type Catalogue, type CatalogueElement, type Split } from '@/domain/catalogues/catalogue';

import type { AuditHead, AuditKind } from './audit';

/** The part of an audit's head that decides, with the catalogue, what is asked. */
export type AuditScope = Pick<AuditHead, 'kind' | 'elements' | 'tracks' | 'steps' | 'onlySlots'>;

const DEVELOPMENT_ELEMENTS = ['P2', 'P3', 'P4'];

export const NO_STEPS = { productGroupId: null, productGroupName: '', steps: [] } satisfies Partial<AuditHead>;

/** What an audit of this type asks until the auditor changes it. */
export const startingScope = (kind: AuditKind): Pick<AuditHead, keyof AuditScope | keyof typeof NO_STEPS> => ({
  kind,
  elements: null,
  tracks: kind === 'development' ? [...TRACKS] : [],
  onlySlots: null,
  ...NO_STEPS,
});

/** The elements that the auditor can tick. */
export function offeredElements(kind: AuditKind, { elements }: Catalogue): CatalogueElement[] {
  return kind === 'processStep' ? elements.filter(({ askedPer }) => askedPer === 'step') : elements;
}

export function elementsInScope(
  scope: Pick<AuditScope, 'kind' | 'elements'>,
  catalogue: Catalogue,
): CatalogueElement[] {
  const codes = scope.elements ?? (scope.kind === 'development' ? DEVELOPMENT_ELEMENTS : null);
  return offeredElements(scope.kind, catalogue).filter(({ code }) => !codes || codes.includes(code));
}

/** The head without choices that its catalogue and elements leave no room for, so that like scopes are stored alike. */
export function fitScope(head: AuditHead, catalogue: Catalogue): AuditHead {
  const asked = elementsInScope(head, catalogue);
  const usual = elementsInScope({ kind: head.kind, elements: null }, catalogue);
  const isUsual = asked.length === usual.length && asked.every((element) => usual.includes(element));
  const splits = (split: Split): boolean => asked.some(({ askedPer }) => askedPer === split);
  return {
    ...head,
    elements: isUsual ? null : asked.map(({ code }) => code),
    tracks: TRACKS.filter((track) => head.tracks.includes(track) && (splits('track') || head.kind === 'development')),
    ...(!splits('step') && NO_STEPS),
  };
}

/** Whether the mean of the steps is the figure of a product group. */
export const hasGroupMean = ({ kind, productGroupId }: Pick<AuditHead, 'kind' | 'productGroupId'>): boolean =>
  kind === 'processStep' || productGroupId !== null;
