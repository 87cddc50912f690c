import { defineTexts } from './defineTexts';

export const notes = defineTexts({
  en: {
    add: 'Add note',
    note: 'Note',
    dated: 'Note of {{time}}',
    edit: 'Edit note of {{time}}',
    delete: 'Delete note of {{time}}',
    deleted: 'Note deleted',
    private: 'Notes are for you: they stay out of the report.',
    empty: 'No notes yet',
    emptyHint: 'Type a note or write it by hand.',
  },
  de: {
    add: 'Notiz anlegen',
    note: 'Notiz',
    dated: 'Notiz vom {{time}}',
    edit: 'Notiz vom {{time}} bearbeiten',
    delete: 'Notiz vom {{time}} löschen',
    deleted: 'Notiz gelöscht',
    private: 'Notizen sind für Sie: Sie erscheinen nicht im Bericht.',
    empty: 'Noch keine Notizen',
    emptyHint: 'Tippen Sie eine Notiz oder schreiben Sie sie von Hand.',
  },
});
