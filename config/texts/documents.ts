import { defineTexts } from './defineTexts';

export const documents = defineTexts({
  en: {
    send: {
      byMail: 'Send by e-mail',
      toFolder: 'Save to folder',
      saved: 'Saved to the folder: {{names}}',
      downloadStarted: 'Download started: {{names}}',
      noAccount: 'No mail account set up',
      shareInstead: 'Use Share to pass the files to another app.',
      downloadInstead: 'A browser cannot attach files to an e-mail. Share downloads them, so that you can attach them.',
      unknownTitle: 'Is the file stored somewhere?',
      unknown: 'The app cannot tell what the share sheet did with {{names}}. To be sure, save it to a folder.',
    },
    errors: {
      fileMissing: 'The file is no longer there.',
      folderDropped: 'A folder cannot be imported. Drop the files that are in it.',
    },
  },
  de: {
    send: {
      byMail: 'Per E-Mail senden',
      toFolder: 'In Ordner speichern',
      saved: 'Im Ordner gespeichert: {{names}}',
      downloadStarted: 'Download gestartet: {{names}}',
      noAccount: 'Kein E-Mail-Konto eingerichtet',
      shareInstead: 'Mit „Teilen“ geben Sie die Dateien an eine andere App weiter.',
      downloadInstead:
        'Ein Browser kann keine Dateien an eine E-Mail anhängen. „Teilen“ lädt sie herunter, damit Sie sie anhängen können.',
      unknownTitle: 'Ist die Datei abgelegt?',
      unknown:
        'Die App erfährt nicht, was beim Teilen mit {{names}} geschehen ist. Speichern Sie die Datei sicherheitshalber in einem Ordner.',
    },
    errors: {
      fileMissing: 'Die Datei ist nicht mehr vorhanden.',
      folderDropped: 'Ein Ordner lässt sich nicht importieren. Ziehen Sie die Dateien daraus hierher.',
    },
  },
});
