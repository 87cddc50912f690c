import { defineTexts } from './defineTexts';

export const spreadsheets = defineTexts({
  en: {
    errors: {
      oldFormat: 'This file is in an old Office format, such as XLS. Open it in your spreadsheet and save it as XLSX.',
      protected: 'This workbook is protected by a password. Open it in your spreadsheet and save a copy without one.',
      damaged: 'This file is damaged, or is not an Excel workbook. Open it in your spreadsheet and save it as XLSX.',
      tooLarge: 'Unpacked, this workbook has more than 100 MB. Copy the rows that you need into a new one.',
    },
  },
  de: {
    errors: {
      oldFormat:
        'Diese Datei hat ein altes Office-Format wie XLS. Speichern Sie sie in Ihrer Tabellenkalkulation als XLSX.',
      protected:
        'Diese Arbeitsmappe ist mit einem Kennwort geschützt. Speichern Sie in Ihrer Tabellenkalkulation eine Kopie ohne Kennwort.',
      damaged:
        'Diese Datei ist beschädigt oder keine Excel-Arbeitsmappe. Speichern Sie sie in Ihrer Tabellenkalkulation als XLSX.',
      tooLarge: 'Entpackt ist diese Arbeitsmappe größer als 100 MB. Kopieren Sie die benötigten Zeilen in eine neue.',
    },
  },
});
