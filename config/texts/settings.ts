import { defineTexts } from './defineTexts';

export const settings = defineTexts({
  en: {
    language: 'Language',
    deviceLanguage: 'As the device',
    auditorName: 'Default auditor name',
    auditorHint: 'Filled in for each new audit.',
    ruleSet: 'Scoring rules for new audits',
    keyboardShortcuts: 'Score with a hardware keyboard',
    version: 'Version {{version}}',
    about: 'Audits in the style of VDA 6.3. This is not an official or licensed VDA product.',
  },
  de: {
    language: 'Sprache',
    deviceLanguage: 'Wie das Gerät',
    auditorName: 'Name des Auditors (Vorgabe)',
    auditorHint: 'Wird in jedes neue Audit eingetragen.',
    ruleSet: 'Bewertungsregeln für neue Audits',
    keyboardShortcuts: 'Mit externer Tastatur bewerten',
    version: 'Version {{version}}',
    about: 'Audits in Anlehnung an VDA 6.3. Dies ist kein offizielles oder lizenziertes Produkt des VDA.',
  },
});
