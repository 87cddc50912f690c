import { defineTexts } from './defineTexts';

export const crashes = defineTexts({
  en: {
    consent: 'Send anonymous crash reports',
    content: 'A report holds the type of error and its place in the app’s code. It holds no audit text and no photo.',
    noneInThisBuild: 'This build sends no crash reports, whatever is set here.',
  },
  de: {
    consent: 'Anonyme Absturzberichte senden',
    content:
      'Ein Bericht enthält die Art des Fehlers und die Stelle im Programmcode, aber keine Audittexte oder Fotos.',
    noneInThisBuild: 'Diese Version sendet keine Absturzberichte, unabhängig von dieser Einstellung.',
  },
});
