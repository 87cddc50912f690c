import { worded, type Catalogue, type Question } from '@/domain/catalogues/catalogue';
import { identity } from '@/domain/catalogues/draft';
import type { Language } from '@/types/language';
import { groupBy } from '@/utils/collections';
import { holdsWords, searchable, searchWords } from '@/utils/search';
import { compareText, fold } from '@/utils/text';

/** The user's own keyword on a question, in every version of its catalogue. */
export interface Tag {
  id: string;
  familyId: string;
  questionId: string;
  word: string;
}

export interface KeywordHit {
  catalogue: Catalogue;
  question: Question;
}

export interface KeywordEntry {
  /** The keyword without case and accents. */
  id: string;
  /** All its spellings, since "Maße" and "Masse" share an entry. */
  label: string;
  searched: string;
  hits: KeywordHit[];
}

export function buildIndex(catalogues: Catalogue[], tags: Tag[], language: Language): KeywordEntry[] {
  const tagsByQuestion = groupBy(tags, ({ familyId, questionId }) => `${familyId}/${questionId}`);
  const entries = new Map<string, KeywordEntry>();
  for (const catalogue of catalogues) {
    for (const question of catalogue.elements.flatMap(({ questions }) => questions)) {
      const hit = { catalogue, question };
      const own = tagsByQuestion.get(`${catalogue.familyId}/${question.id}`) ?? [];
      for (const word of [...worded(question, language).keywords, ...own.map((tag) => tag.word)]) {
        const id = fold(word);
        const entry = entries.get(id);
        if (!entry) entries.set(id, { id, label: word, searched: searchable(word), hits: [hit] });
        else extend(entry, word, hit);
      }
    }
  }
  const compare = compareText(language);
  return [...entries.values()].sort((a, b) => compare(a.label, b.label));
}

function extend(entry: KeywordEntry, word: string, hit: KeywordHit): void {
  if (!identity(entry.label).includes(identity(word))) {
    entry.label += ` / ${word}`;
    entry.searched = searchable(entry.label);
  }
  if (entry.hits.at(-1) !== hit) entry.hits.push(hit);
}

export function searchIndex(entries: KeywordEntry[], query: string): KeywordEntry[] {
  const words = searchWords(query);
  return words.length === 0 ? entries : entries.filter(({ searched }) => holdsWords(searched, words));
}
