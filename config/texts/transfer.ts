import { defineTexts } from './defineTexts';

export const transfer = defineTexts({
  en: {
    errors: {
      cancelled: 'Cancelled. Nothing has been changed.',
      notAnArchive: 'This file is not a backup or an audit package of this app.',
      cutOff: 'The file is cut off or its end is damaged. Copy or download it again.',
      changed: 'The file is damaged: “{{file}}” in it has changed since it was made. Try another copy.',
      fileMissing: 'The file is incomplete: “{{file}}” is missing from it. Try another copy.',
      newer: 'This file was made by a newer version of the app. Update the app, then try again.',
      unsafePath: 'The file names a path outside the app’s folder: “{{path}}”.',
      encrypted: 'The file has been zipped again with a password. Zip it without one.',
      invalidData: 'The data in this file is damaged, or was changed outside the app.',
      tooManyEntries: 'The file has more than 100,000 entries, which is the limit.',
      tooLarge: 'Unpacked, the file needs {{needed}} MB, and this device has {{free}} MB free.',
      undoGone: 'The restore can no longer be undone.',
    },
  },
  de: {
    errors: {
      cancelled: 'Abgebrochen. Es wurde nichts verändert.',
      notAnArchive: 'Diese Datei ist keine Sicherung und kein Auditpaket dieser App.',
      cutOff: 'Die Datei ist abgeschnitten oder am Ende beschädigt. Kopieren oder laden Sie sie erneut.',
      changed:
        'Die Datei ist beschädigt: „{{file}}“ darin wurde nachträglich verändert. Versuchen Sie eine andere Kopie.',
      fileMissing: 'Die Datei ist unvollständig: „{{file}}“ fehlt darin. Versuchen Sie eine andere Kopie.',
      newer:
        'Diese Datei stammt aus einer neueren Version der App. Aktualisieren Sie die App und versuchen Sie es erneut.',
      unsafePath: 'Die Datei nennt einen Pfad außerhalb des App-Ordners: „{{path}}“.',
      encrypted: 'Die Datei wurde mit einem Passwort neu gepackt. Packen Sie sie ohne Passwort.',
      invalidData: 'Die Daten in dieser Datei sind beschädigt oder wurden außerhalb der App verändert.',
      tooManyEntries: 'Die Datei hat mehr als 100.000 Einträge; das ist die Obergrenze.',
      tooLarge: 'Entpackt braucht die Datei {{needed}} MB; auf diesem Gerät sind {{free}} MB frei.',
      undoGone: 'Die Wiederherstellung lässt sich nicht mehr rückgängig machen.',
    },
  },
});
