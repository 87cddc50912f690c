import { defineTexts } from './defineTexts';

export const catalogues = defineTexts({
  en: { errors: { notUtf8: 'This file is not UTF-8 text. Open it in your spreadsheet and save it as “CSV UTF-8”.' } },
  de: {
    errors: {
      notUtf8: 'Diese Datei ist kein UTF-8-Text. Speichern Sie sie in Ihrer Tabellenkalkulation als „CSV UTF-8“.',
    },
  },
});
