import type { Scheme } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import type { Instant } from '@/types/time';
import { groupBy } from '@/utils/collections';

export const TRACKS = ['product', 'process'] as const;
export type Track = (typeof TRACKS)[number];

export const SPLITS = ['track', 'step'] as const;
export type Split = (typeof SPLITS)[number];

/** Built-in catalogues have both languages; a custom one has its own only. */
export interface Worded<Wording> {
  wording: Partial<Record<Language, Wording>>;
}

export interface Guidance {
  info: string;
  evidence: string[];
}

export const TYPICAL_SCORES = [8, 6, 4] as const;

export interface QuestionWording extends Guidance {
  /** A short form for lists; empty where the catalogue has none. */
  title: string;
  text: string;
  keywords: string[];
  /** A line each on what usually makes that score. */
  typical?: Record<(typeof TYPICAL_SCORES)[number], string>;
  byTrack?: Partial<Record<Track, Guidance>>;
}

export interface Question extends Worded<QuestionWording> {
  /** Unique within the catalogue, and kept from one version to the next. */
  id: string;
  number: string;
  isStar: boolean;
  /** The tracks that ask it, where its element is asked per track; empty for both. */
  tracks: Track[];
}

export interface Heading extends Worded<{ title: string }> {
  code: string;
}

export interface CatalogueElement extends Heading {
  id: string;
  /** The heading above it, as P6 is above P6.1. */
  group: Heading | null;
  /** What an audit can ask it once for each of; null where it is always asked once. */
  askedPer: Split | null;
  questions: Question[];
}

/** One version of a catalogue, without its questions. A stored version's content never changes. */
export interface CatalogueHead extends Worded<{ name: string }> {
  id: string;
  /** The same for all versions of one catalogue. */
  familyId: string;
  version: number;
  builtIn: boolean;
  kind: 'process' | 'potential' | 'generic';
  language: Language;
  scheme: Scheme;
  downgrade: boolean;
  /** `superseded` versions live on only for the audits that were started with them. */
  status: 'active' | 'archived' | 'superseded';
  createdAt: Instant;
}

export interface Catalogue extends CatalogueHead {
  elements: CatalogueElement[];
}

const stemOf = ({ code }: CatalogueElement): string => code.split('.')[0] || code;

/** Elements whose codes share the part before a dot, such as P6.1 and P6.2, get that part as their heading. */
export function withHeadings(elements: CatalogueElement[], language: Language): CatalogueElement[] {
  const byStem = groupBy(elements, stemOf);
  return elements.map((element) => {
    const code = stemOf(element);
    const isPart = element.group === null && (byStem.get(code)?.length ?? 0) > 1;
    return isPart ? { ...element, group: { code, wording: { [language]: { title: '' } } } } : element;
  });
}

export function worded<Wording>({ wording }: Worded<Wording>, language: Language): Wording {
  return (wording[language] ?? wording.de ?? wording.en) as Wording;
}

export function shortTitle(question: Question, language: Language): string {
  const { title, text } = worded(question, language);
  return title || text;
}

export function headingLabel(heading: Heading, language: Language): string {
  return `${heading.code} ${worded(heading, language).title}`.trim();
}
