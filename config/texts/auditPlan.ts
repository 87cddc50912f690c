import { defineTexts } from './defineTexts';

export const auditPlan = defineTexts({
  en: {
    name: 'Audit plan',
    hint: 'To send before the visit',
    intro: 'A PDF for the supplier with the audit’s details, its scope, the timetable and the documents to have ready.',
    steps: 'Process steps',
    language: 'Language of the plan',
    timetable: 'Timetable',
    timetableHint: 'One item per line, after its time. A line that ends in a colon is a heading, such as “Day 2:”.',
    example: '08:30 Opening meeting\n09:00–12:00 Tour of the line\n16:00 Closing meeting',
    time: 'Time',
    item: 'Item',
    documents: 'Please have ready',
    documentsIntro: 'We will ask for these, where they apply. Your own names and formats will do.',
    topic: 'Topic',
    evidence: 'Documents and evidence',
    noDocuments: 'This catalogue lists no evidence, so the plan asks for no documents.',
  },
  de: {
    name: 'Auditplan',
    hint: 'Vor dem Besuch versenden',
    intro: 'Ein PDF für den Lieferanten mit Auditdaten, Umfang, Zeitplan und den bereitzuhaltenden Unterlagen.',
    steps: 'Prozessschritte',
    language: 'Sprache des Plans',
    timetable: 'Zeitplan',
    timetableHint:
      'Ein Punkt je Zeile, nach seiner Uhrzeit. Eine Zeile mit Doppelpunkt am Ende ist eine Überschrift, etwa „Tag 2:“.',
    example: '08:30 Eröffnungsgespräch\n09:00–12:00 Rundgang an der Linie\n16:00 Abschlussgespräch',
    time: 'Uhrzeit',
    item: 'Programmpunkt',
    documents: 'Bitte bereithalten',
    documentsIntro: 'Danach werden wir fragen, soweit es zutrifft. Ihre eigenen Bezeichnungen und Formate genügen.',
    topic: 'Thema',
    evidence: 'Unterlagen und Nachweise',
    noDocuments: 'Dieser Katalog nennt keine Nachweise. Der Plan bittet daher um keine Unterlagen.',
  },
});
