import potential from '@/assets/catalogues/potential.json';
import processAudit from '@/assets/catalogues/process.json';
import type {
  Catalogue,
  CatalogueElement,
  Question,
  QuestionWording,
  Split,
  Track,
} from '@/domain/catalogues/catalogue';
import type { Language } from '@/types/language';

const COMMON = {
  version: 2,
  builtIn: true,
  language: 'de',
  downgrade: true,
  status: 'active',
  createdAt: '2027-01-06T00:00:00.000Z',
} as const;

const ASKED_PER: Partial<Record<string, Split>> = { P3: 'track', P4: 'track', P6: 'step' };

type OwnWording = Record<Language, Pick<QuestionWording, 'text' | 'info' | 'evidence'>>;

/** The potential analysis asks a selection of the questions, worded for a supplier who has no project or part yet. */
function asPotentialQuestion(question: Question): Question[] {
  const own = (potential.questions as Partial<Record<string, OwnWording>>)[question.number];
  if (!own) return [];
  const wordingIn = (language: Language): QuestionWording => {
    const { title, keywords } = question.wording[language] as QuestionWording;
    return { title, keywords, ...own[language] };
  };
  return [{ ...question, tracks: [], wording: { de: wordingIn('de'), en: wordingIn('en') } }];
}

export function bundledCatalogues(ids: Record<'process' | 'potential', string>): Catalogue[] {
  const elements = processAudit.elements.map(({ code, group, wording, questions }): CatalogueElement => ({
    id: code,
    code,
    wording,
    group: processAudit.groups.find((heading) => heading.code === group) ?? null,
    askedPer: ASKED_PER[group ?? code] ?? null,
    questions: questions.map((question) => ({ ...question, id: question.number, tracks: question.tracks as Track[] })),
  }));
  const selection = elements.map((element) => ({
    ...element,
    askedPer: null,
    questions: element.questions.flatMap(asPotentialQuestion),
  }));
  const of = (kind: keyof typeof ids) => ({ ...COMMON, id: ids[kind], familyId: kind, kind });
  return [
    { ...of('process'), scheme: 'score0to10', wording: processAudit.wording, elements },
    { ...of('potential'), scheme: 'traffic', wording: potential.wording, elements: selection },
  ];
}
