import { defineTexts } from './defineTexts';

export const home = defineTexts({
  en: {
    empty: 'No audits yet – create your first audit',
    emptyMessage:
      'Score a supplier, record findings and photos, and hand over the report. Everything stays on this device.',
    haveBackup: 'I have a backup',
    noMatch: 'No audit matches',
    clearFilters: 'Clear search and filters',
    search: 'Search title, organisation, project or part',
    allAudits: 'All audits',
    overduePoints: 'Overdue points',
    filter: { kind: 'Type', state: 'State', date: 'Date', result: 'Result' },
    from: 'From',
    to: 'To',
    lastDays: 'Last 30 days',
    thisYear: 'This year',
    lastYear: 'Last year',
    rangeReversed: 'The end lies before the start',
  },
  de: {
    empty: 'Noch keine Audits – legen Sie Ihr erstes Audit an',
    emptyMessage:
      'Lieferanten bewerten, Feststellungen und Fotos erfassen, Bericht übergeben. Alles bleibt auf diesem Gerät.',
    haveBackup: 'Ich habe eine Sicherung',
    noMatch: 'Kein Audit passt',
    clearFilters: 'Suche und Filter zurücksetzen',
    search: 'Titel, Organisation, Projekt oder Teil',
    allAudits: 'Alle Audits',
    overduePoints: 'Überfällige Punkte',
    filter: { kind: 'Art', state: 'Status', date: 'Datum', result: 'Ergebnis' },
    from: 'Von',
    to: 'Bis',
    lastDays: 'Letzte 30 Tage',
    thisYear: 'Dieses Jahr',
    lastYear: 'Letztes Jahr',
    rangeReversed: 'Das Ende liegt vor dem Beginn',
  },
});
