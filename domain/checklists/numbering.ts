import { identity, type ElementContent } from '@/domain/catalogues/draft';

/** Hands out each name once: the first of the candidates that is free. */
function namer(taken: string[]): (candidate: (attempt: number) => string) => string {
  const used = new Set(taken.map(identity));
  return (candidate) => {
    let attempt = 0;
    while (used.has(identity(candidate(attempt)))) attempt += 1;
    used.add(identity(candidate(attempt)));
    return candidate(attempt);
  };
}

/** "P6.1" where the questions are P6.1.1 and P6.1.2. */
function sharedStem({ questions }: ElementContent): string {
  const [first = [], ...others] = questions.flatMap(({ number }) =>
    number ? [number.replace(/\.$/, '').split('.').slice(0, -1)] : [],
  );
  const differs = first.findIndex((part, index) => others.some((other) => other[index] !== part));
  return (differs < 0 ? first : first.slice(0, differs)).join('.');
}

/** A question without a number gets the one after its neighbour's, or "1.2.1" after 1.2 where 1.3 is taken. */
function numbered(element: ElementContent, prefix: string): ElementContent {
  const free = namer(element.questions.map(({ number }) => number));
  let [given, last] = [`${prefix}0`, `${prefix}0`];
  const questions = element.questions.map((question) => {
    const next = last.replace(/\d+(?=\W?$)/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
    given = question.number || given;
    last = question.number || free((attempt) => (attempt === 0 ? next : `${given.replace(/\.$/, '')}.${attempt}`));
    return { ...question, number: last };
  });
  return { ...element, questions };
}

/** Gives every element a code of its own, and every question a number. Those of the file stay. */
export function withNumbers(elements: ElementContent[]): ElementContent[] {
  const codes = elements.map(({ code }) => identity(code));
  const free = namer(['', ...codes]);
  return elements.map((element, index) => {
    const wanted = element.code || sharedStem(element);
    const isOwn = element.code !== '' && codes.indexOf(identity(element.code)) === index;
    const other = (attempt: number): string => (element.code ? `${wanted}-${attempt + 1}` : String(index + attempt));
    const code = isOwn ? element.code : free((attempt) => (attempt === 0 ? wanted : other(attempt)));
    return numbered({ ...element, code }, elements.length > 1 ? `${code}.` : '');
  });
}
