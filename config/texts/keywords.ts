import { defineTexts } from './defineTexts';

export const keywords = defineTexts({
  en: {
    search: 'Search keywords',
    noMatch: 'No keyword matches',
    noMatchHint: 'Try fewer letters. You can add tags of your own on any question.',
    inThisAudit: 'In this audit',
    tag: 'Tag',
    addTag: 'Add tag',
    tagHint: 'It appears in the keyword index, for every audit.',
    removeTag: 'Remove tag {{word}}',
    tagRemoved: 'Tag “{{word}}” removed',
    errors: { tagRequired: 'Enter a word' },
  },
  de: {
    search: 'Stichwörter suchen',
    noMatch: 'Kein Stichwort passt',
    noMatchHint: 'Versuchen Sie es mit weniger Buchstaben. Eigene Stichwörter können Sie an jeder Frage ergänzen.',
    inThisAudit: 'In diesem Audit',
    tag: 'Stichwort',
    addTag: 'Stichwort hinzufügen',
    tagHint: 'Es erscheint im Stichwortverzeichnis, für alle Audits.',
    removeTag: 'Stichwort {{word}} entfernen',
    tagRemoved: 'Stichwort „{{word}}“ entfernt',
    errors: { tagRequired: 'Geben Sie ein Wort ein' },
  },
});
