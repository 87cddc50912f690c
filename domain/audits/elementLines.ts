import type { CatalogueElement, Heading } from '@/domain/catalogues/catalogue';
import type { ElementResult } from '@/domain/scoring/evaluate';
import type { Tally } from '@/domain/scoring/tally';
import { groupBy } from '@/utils/collections';

import type { Workbook } from './workbook';

/** An element, or a heading with the elements below it. */
export interface Chapter {
  heading: Heading;
  hasParts: boolean;
  elements: CatalogueElement[];
}

export function chaptersOf(elements: CatalogueElement[]): Chapter[] {
  return [...groupBy(elements, (element) => (element.group ?? element).code).values()].map((own) => {
    const first = own[0] as CatalogueElement;
    return { heading: first.group ?? first, hasParts: first.group !== null, elements: own };
  });
}

export interface ElementLine {
  heading: Heading;
  level: 'element' | 'heading' | 'part';
  /** The codes of the elements that it stands for. */
  codes: string[];
  figures: Tally & Partial<ElementResult>;
}

/** The elements in scope with their figures, each heading before its parts. */
export function elementLines({ catalogue, result }: Pick<Workbook, 'catalogue' | 'result'>): ElementLine[] {
  const asked = catalogue.elements.filter(({ code }) => result.elements.has(code));
  return chaptersOf(asked).flatMap(({ heading, hasParts, elements }): ElementLine[] => {
    const lines = elements.map((element): ElementLine => ({
      heading: element,
      level: hasParts ? 'part' : 'element',
      codes: [element.code],
      figures: result.elements.get(element.code) as ElementResult,
    }));
    if (!hasParts) return lines;
    const figures = result.groups.get(heading.code) as Tally;
    return [{ heading, level: 'heading', codes: elements.map(({ code }) => code), figures }, ...lines];
  });
}
