import { defineTexts } from './defineTexts';

export const checklists = defineTexts({
  en: {
    title: 'Preview of “{{file}}”',
    hint: 'Tap a column or a row to change what becomes of it.',
    settings: 'Name, language and scoring',
    sheet: 'Sheet',
    hidden: 'Hidden in the workbook',
    moreSheets: 'Also the sheets with the same columns',
    header: 'Header row',
    noHeader: 'None',
    column: 'Column {{name}}',
    unused: 'Not imported',
    row: 'Row {{line}}',
    rowOfSheet: '{{sheet}}, row {{line}}',
    wasDate: 'The spreadsheet made the date “{{date}}” of this number',
    leftOut_one: 'Show only the row that is left out',
    leftOut_other: 'Show only the {{count}} rows that are left out',
    aboveHeader: 'Above the header, and not imported: {{text}}',
    moreProblems_one: 'And 1 more, marked at its row.',
    moreProblems_other: 'And {{count}} more, marked at their rows.',
    role: {
      text: 'Question',
      number: 'Number',
      element: 'Element',
      elementCode: 'Element code',
      info: 'Guidance',
      keywords: 'Keywords',
      keyMark: 'Key question',
    },
    kind: {
      question: 'Question',
      heading: 'Heading of an element',
      guidance: 'Guidance for the question above',
      leftOut: 'Left out',
    },
    errors: {
      noQuestions: 'No question was found. Choose the sheet and the column that hold the questions.',
      tooManyRows: 'This sheet is too large: a catalogue holds at most 500 questions. Copy them into a new workbook.',
      noText: 'The question’s cell is empty. Leave the row out.',
      tooLong: 'A text has more than 20,000 characters. Shorten it, or leave the row out.',
      numberRepeated:
        'Number {{number}} appears twice in its element, first in row {{first}}. Leave one of them out, or do not import the column of numbers.',
      numberIsDate:
        'The number is the date “{{number}}”. Import the workbook itself, or do not import the column of numbers.',
      keyMarkUnknown:
        '“{{value}}” does not say whether this is a key question. Use x, yes or no, or do not import that column.',
    },
  },
  de: {
    title: 'Vorschau von „{{file}}“',
    hint: 'Tippen Sie auf eine Spalte oder Zeile, um zu ändern, was aus ihr wird.',
    settings: 'Name, Sprache und Bewertung',
    sheet: 'Blatt',
    hidden: 'In der Arbeitsmappe ausgeblendet',
    moreSheets: 'Auch die Blätter mit denselben Spalten',
    header: 'Kopfzeile',
    noHeader: 'Keine',
    column: 'Spalte {{name}}',
    unused: 'Nicht importiert',
    row: 'Zeile {{line}}',
    rowOfSheet: '{{sheet}}, Zeile {{line}}',
    wasDate: 'Die Tabellenkalkulation hat aus dieser Nummer das Datum „{{date}}“ gemacht',
    leftOut_one: 'Nur die ausgelassene Zeile zeigen',
    leftOut_other: 'Nur die {{count}} ausgelassenen Zeilen zeigen',
    aboveHeader: 'Über der Kopfzeile und nicht importiert: {{text}}',
    moreProblems_one: 'Und 1 weiterer Fehler, an seiner Zeile markiert.',
    moreProblems_other: 'Und {{count}} weitere Fehler, an ihren Zeilen markiert.',
    role: {
      text: 'Frage',
      number: 'Nummer',
      element: 'Element',
      elementCode: 'Kürzel des Elements',
      info: 'Hinweise',
      keywords: 'Stichwörter',
      keyMark: 'Sternfrage',
    },
    kind: {
      question: 'Frage',
      heading: 'Überschrift eines Elements',
      guidance: 'Hinweis zur Frage darüber',
      leftOut: 'Ausgelassen',
    },
    errors: {
      noQuestions: 'Es wurde keine Frage gefunden. Wählen Sie das Blatt und die Spalte mit den Fragen.',
      tooManyRows:
        'Dieses Blatt ist zu groß: Ein Katalog fasst höchstens 500 Fragen. Kopieren Sie sie in eine neue Arbeitsmappe.',
      noText: 'Die Zelle der Frage ist leer. Lassen Sie die Zeile aus.',
      tooLong: 'Ein Text hat mehr als 20.000 Zeichen. Kürzen Sie ihn oder lassen Sie die Zeile aus.',
      numberRepeated:
        'Nummer {{number}} kommt in ihrem Element doppelt vor, zuerst in Zeile {{first}}. Lassen Sie eine Zeile aus oder importieren Sie die Spalte der Nummern nicht.',
      numberIsDate:
        'Die Nummer ist das Datum „{{number}}“. Importieren Sie die Arbeitsmappe selbst oder die Spalte der Nummern nicht.',
      keyMarkUnknown:
        '„{{value}}“ sagt nicht, ob dies eine Sternfrage ist. Verwenden Sie x, ja oder nein oder importieren Sie diese Spalte nicht.',
    },
  },
});
