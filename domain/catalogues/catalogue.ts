import type { Scheme } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import type { Instant } from '@/types/time';

export const TRACKS = ['product', 'process'] as const;
export type Track = (typeof TRACKS)[number];

/** Built-in catalogues have both languages; a custom one has its own only. */
export interface Worded<Wording> {
  wording: Partial<Record<Language, Wording>>;
}

export interface Guidance {
  info: string;
  evidence: string[];
}

export interface QuestionWording extends Guidance {
  /** A short form for lists; empty where the catalogue has none. */
  title: string;
  text: string;
  keywords: string[];
  byTrack?: Partial<Record<Track, Guidance>>;
}

export interface Question extends Worded<QuestionWording> {
  /** Unique within the catalogue, and kept from one version to the next. */
  id: string;
  number: string;
  isStar: boolean;
  /** The tracks in which a development audit asks it; empty where it is asked once. */
  tracks: Track[];
}

export interface Heading extends Worded<{ title: string }> {
  code: string;
}

export interface CatalogueElement extends Heading {
  id: string;
  /** The heading above it, as P6 is above P6.1. */
  group: Heading | null;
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
