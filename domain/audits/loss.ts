import type { TextKey, Translate } from '@/config/texts';
import { scope as scopeTexts } from '@/config/texts/scope';
import { joinFilled } from '@/utils/text';

import type { AuditHead } from './audit';
import { codesLabel } from './describeScope';
import { scopeLabel } from './labels';
import type { Slot } from './slots';
import type { Workbook } from './workbook';

/** More names than this do not fit a title. */
const NAMES_IN_TITLE = 3;

/** Counts above 0, by the kind of thing. What is `kept` stays with the audit as a whole. */
export type LostItems = Record<'deleted' | 'kept', Record<string, number>>;

export interface Narrowing {
  /** The tracks and steps that go, and the codes of the elements that do. */
  scopes: string[];
  elements: string[];
  /** Elements that stay, but lose slots in another way: asked once before and per step now, for one. */
  reshaped: string[];
}

export type Loss = Narrowing & LostItems;

export function narrowing(dropped: Slot[], after: Slot[]): Narrowing {
  const scopesAfter = new Set(['', ...after.map(({ scope }) => scope)]);
  const codesAfter = new Set(after.map(({ element }) => element.code));
  const codesOf = (slots: Slot[]): string[] => [...new Set(slots.map(({ element }) => element.code))];
  return {
    scopes: [...new Set(dropped.map(({ scope }) => scope))].filter((scope) => !scopesAfter.has(scope)),
    elements: codesOf(dropped).filter((code) => !codesAfter.has(code)),
    reshaped: codesOf(dropped.filter(({ scope }) => scopesAfter.has(scope))).filter((code) => codesAfter.has(code)),
  };
}

export const hasWords = (item: string): boolean => item in scopeTexts.en.loss.item;

const itemsLabel = (counts: Record<string, number>, t: Translate): string =>
  Object.entries(counts)
    .map(([item, count]) => `${t(`scope.loss.item.${hasWords(item) ? item : 'other'}` as TextKey)} (${count})`)
    .join(', ');

/** The question to ask before `head` is saved. */
export function describeLoss(
  loss: Loss,
  { audit, catalogue }: Workbook,
  head: AuditHead,
  t: Translate,
): Record<'title' | 'message' | 'action', string> {
  const elements = codesLabel(loss.elements, catalogue, t);
  const names = joinFilled([elements, ...loss.scopes.map((scope) => scopeLabel(audit, scope, t))], ', ');
  const [deleted, kept] = [itemsLabel(loss.deleted, t), itemsLabel(loss.kept, t)];
  const isRemoval = loss.reshaped.length === 0 && loss.elements.length + loss.scopes.length <= NAMES_IN_TITLE;
  const otherCatalogue = head.catalogueId !== audit.catalogueId;
  const change = head.kind !== audit.kind ? 'type' : otherCatalogue ? 'catalogue' : isRemoval ? 'removal' : 'scope';
  const lines = [
    (change === 'type' || change === 'catalogue') && t('scope.loss.auditStays'),
    change !== 'removal' && names && t(otherCatalogue ? 'scope.loss.otherQuestions' : 'scope.loss.notAsked', { names }),
    loss.reshaped.length > 0 && t('scope.loss.reshaped', { names: codesLabel(loss.reshaped, catalogue, t) }),
    deleted && t('scope.loss.deleted', { items: deleted }),
    'documentLinks' in loss.deleted && t('scope.loss.documentsStay'),
    kept && t('scope.loss.kept', { items: kept }),
    'photos' in loss.kept && t('scope.loss.photosLeave'),
  ];
  return {
    title: t(`scope.loss.title.${change}`, { names }),
    message: joinFilled(lines, '\n'),
    action: t(`scope.loss.action.${change}`),
  };
}
