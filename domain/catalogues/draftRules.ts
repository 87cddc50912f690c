import { boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { limits } from '@/config/limits';
import { AppError, type ErrorCode } from '@/domain/errors';
import { LANGUAGES } from '@/types/language';

import { SPLITS } from './catalogue';
import {
  countQuestions,
  identity,
  SCHEMES,
  type CatalogueDraft,
  type CatalogueSettings,
  type DraftElement,
  type QuestionContent,
} from './draft';

/** A required text that differs from all that are `taken`. Messages are error codes. */
export function distinctText(taken: readonly string[], missing: ErrorCode, repeated: ErrorCode): StringSchema<string> {
  return string()
    .trim()
    .required(missing)
    .test('distinct', repeated, (text) => !taken.some((other) => identity(other) === identity(text)));
}

export const settingsRules = (takenNames: readonly string[]): ObjectSchema<CatalogueSettings> =>
  object({
    name: distinctText(takenNames, 'catalogues.errors.nameRequired', 'catalogues.errors.nameTaken'),
    language: string().oneOf(LANGUAGES).required(),
    scheme: string().oneOf(SCHEMES).required(),
    downgrade: boolean().required(),
  });

export type ElementEntry = Pick<DraftElement, 'code' | 'title' | 'askedPer'>;
export type QuestionEntry = Pick<QuestionContent, 'number' | 'text' | 'info'>;

export const elementRules = (takenCodes: readonly string[]): ObjectSchema<ElementEntry> =>
  object({
    code: distinctText(takenCodes, 'catalogues.errors.codeRequired', 'catalogues.errors.codeTaken'),
    title: string().trim().defined(),
    askedPer: string().oneOf(SPLITS).nullable().default(null),
  });

export const questionRules = (takenNumbers: readonly string[]): ObjectSchema<QuestionEntry> =>
  object({
    number: distinctText(takenNumbers, 'catalogues.errors.numberRequired', 'catalogues.errors.numberTaken'),
    text: string()
      .trim()
      .required('catalogues.errors.textRequired' satisfies ErrorCode),
    info: string().trim().defined(),
  });

export function assertFits(rules: { validateSync: (value: unknown) => unknown }, value: unknown): void {
  try {
    rules.validateSync(value);
  } catch (error) {
    throw new AppError((error as Error).message as ErrorCode, {}, error);
  }
}

export const hasRepeats = (texts: readonly string[]): boolean => new Set(texts.map(identity)).size < texts.length;

export function assertValidDraft(draft: CatalogueDraft, takenNames: readonly string[]): void {
  assertFits(settingsRules(takenNames), draft);
  if (draft.elements.length === 0) throw new AppError('catalogues.errors.noQuestions');
  if (countQuestions(draft.elements) > limits.catalogueQuestions)
    throw new AppError('catalogues.errors.tooManyQuestions');
  if (hasRepeats(draft.elements.map(({ code }) => code))) throw new AppError('catalogues.errors.codeTaken');

  const [anElement, aQuestion] = [elementRules([]), questionRules([])];
  for (const element of draft.elements) {
    assertFits(anElement, element);
    if (element.questions.length === 0) throw new AppError('catalogues.errors.emptyElement', { code: element.code });
    if (hasRepeats(element.questions.map(({ number }) => number))) throw new AppError('catalogues.errors.numberTaken');
    for (const question of element.questions) assertFits(aQuestion, question);
  }
}

/** The name itself if it is free, else "Name (2)", "Name (3)" and so on. */
export function freeName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map(identity));
  let candidate = name.trim();
  for (let copy = 2; taken.has(identity(candidate)); copy += 1) candidate = `${name.trim()} (${copy})`;
  return candidate;
}
