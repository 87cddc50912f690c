import { writeXlsx, type WriteSheet } from 'hucre/xlsx';

/** A row is its cells with "|" between them, or a list of values. */
export const sheetOf = (name: string, rows, more: Partial<WriteSheet> = {}): WriteSheet => ({
  name,
  rows: rows.map((row) => (typeof row === 'string' ? row.split('|').map((cell) => cell || null) : row)),
  ...more,
});

/** Rows count from 1 and columns from 0. */
export const merged = (firstLine, lastLine, startCol, endCol = startCol) => ({
  startRow: firstLine - 1,
  endRow: lastLine - 1,
  startCol,
  endCol,
});

export const xlsxOf = async (...sheets: WriteSheet[]) => Buffer.from(await writeXlsx({ sheets }));

/** Two elements and four questions, behind a cover sheet. */
export const customerChecklist = () =>
  xlsxOf(
    sheetOf('Deckblatt', ['Prozessbegehung', 'Werk:', 'Datum:']),
    sheetOf(
      'Liste',
      [
        'Prozessbegehung, Ausgabe 4',
        '',
        'Bereich|Pos.|Prüfpunkt|Erläuterung|K.O.|Kostenstelle|Bewertung',
        'Presswerk|1.1|Ist das Werkzeug freigegeben?|Freigabe zeigen lassen.|x|4711',
        '|1.10|Wird der Verschleiß erfasst?|||4712',
        'Lackierung|2.1|Wird die Schichtdicke gemessen?||ja|4720',
        '|2.2|Ist die Kabine sauber?||nein|4721',
        '',
        'Unterschrift',
      ],
      { merges: [merged(4, 5, 0), merged(6, 7, 0)] },
    ),
  );

const range = (count: number) => Array.from({ length: count }, (_, index) => index);

export const longChecklist = (questions: number) =>
  xlsxOf(
    sheetOf('Fragen', [
      'Lieferantenaudit',
      'Kapitel|Nr.|Frage|Hinweise|Sternfrage|Bewertung|Bemerkung',
      ...range(questions).map((index) => {
        const [chapter, number] = [Math.floor(index / 10) + 1, (index % 10) + 1];
        const text = `Wird Merkmal ${index} nach dem gültigen Prüfplan geprüft, und wird das Ergebnis aufgezeichnet?`;
        const info = `Drei Aufzeichnungen zu Merkmal ${index} mit dem Prüfplan vergleichen. Werker nach der Reaktion bei einer Abweichung fragen, und das Prüfmittel ansehen.`;
        return `Kapitel ${chapter}|${chapter}.${number}|${text}|${info}|${number === 1 ? 'x' : ''}`;
      }),
    ]),
  );

/** Twelve columns. */
export const measurements = (rows: number) =>
  xlsxOf(
    sheetOf(
      'Measurements',
      range(rows).map((row) => [`Part ${row + 1}`, ...range(11).map((column) => ((row * column) % 977) / 10)]),
    ),
  );
