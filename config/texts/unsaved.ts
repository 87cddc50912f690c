import { defineTexts } from './defineTexts';

export const unsaved = defineTexts({
  en: {
    back: 'Your unsaved entries are back.',
    offer: 'Not saved yet: {{name}}',
    blackout: 'Not saved yet: {{name}}. The photo still shows what you blacked out.',
    earlierUndos: 'Show what else can be undone (+{{count}})',
    errors: {
      blackout: 'A black-out on a photo is not saved yet. Save or discard it first, from the audit’s overview.',
    },
  },
  de: {
    back: 'Ihre ungespeicherten Eingaben sind wieder da.',
    offer: 'Noch nicht gespeichert: {{name}}',
    blackout: 'Noch nicht gespeichert: {{name}}. Das Foto zeigt noch, was Sie geschwärzt haben.',
    earlierUndos: 'Zeigen, was sich noch rückgängig machen lässt (+{{count}})',
    errors: {
      blackout:
        'Eine Schwärzung auf einem Foto ist noch nicht gespeichert. Speichern oder verwerfen Sie sie zuerst, von der Übersicht des Audits aus.',
    },
  },
});
