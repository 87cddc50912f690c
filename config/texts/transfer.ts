import { defineTexts } from './defineTexts';

export const transfer = defineTexts({
  en: {
    names: {
      backup: 'Audit backup {{time}}',
      package: 'Audit package (private)',
      handOver: 'Hand-over',
      setAside: 'Damaged audit data (private) {{day}}',
      wholeAudit: 'Audit',
      photo: 'Photo {{number}}',
      furtherPhoto: 'further photo',
    },
    holdings: {
      state: 'State',
      audits: 'Audits',
      answers: 'Answers',
      photos: 'Photos',
      documents: 'Documents',
      points: 'Open points',
      catalogues: 'Own catalogues',
      onDevice: 'On this device',
    },
    checking: 'Checking the file',
    refused: 'The file was refused',
    failed: 'That did not work',
    unchanged: 'Nothing on this device has been changed.',
    lostFiles_one: '{{count}} photo or document file had been lost from the device, and is not in this file.',
    lostFiles_other: '{{count}} photo or document files had been lost from the device, and are not in this file.',
    salvaged:
      'The device’s database was partly damaged. This file holds all that could still be read; audits, answers or photos may be missing.',
    noChecksums:
      'This file is from an earlier version of the app and has no checksums. It has been checked as far as its contents allow.',
    backup: {
      title: 'Backup',
      evictable:
        'This browser may delete your audits when the device runs low on space. Make a backup after each audit.',
      about:
        'Your audits exist only on this device. A backup is their only second copy, so keep it somewhere else. It is not encrypted.',
      last: 'Last backup made: {{time}}',
      never: 'No backup made yet',
      make: 'Back up',
      making: 'Making the backup. You can keep working.',
      reminder: 'Your work since {{day}} is in no backup.',
      goTo: 'Go to backup',
    },
    confirm: {
      shared: 'Has “{{name}}” arrived where you sent it? The app cannot tell, so it does not count as a backup yet.',
      downloaded: 'Has “{{name}}” finished downloading? The app cannot tell, so it does not count as a backup yet.',
      yes: 'Yes, it is stored',
      no: 'It is not stored',
    },
    setAside: {
      offer: 'A damaged database was set aside. It is still on this device, with its photos and documents.',
      title: 'Export damaged data',
      about:
        'One zip with the damaged database and its photos and documents, for a specialist to recover. It is private, and the app cannot restore it.',
      make: 'Make zip',
      making: 'Making the zip',
      delete: 'Delete damaged data',
      deleteTitle: 'Delete the damaged data?',
      deleteWarning:
        'The damaged database is deleted for good, with those of its photos and documents that your present data does not use.',
    },
    restore: {
      pick: 'Restore',
      title: 'Restore this backup?',
      madeAt: 'Made on {{time}}',
      inBackup: 'In the backup',
      intact: 'The backup is intact.',
      replaces: 'The restore replaces everything on this device. You can undo that for a week.',
      damaged: 'The data on this device is damaged, so it cannot be compared with the backup.',
      endsEarlierUndo: 'The previous restore can then no longer be undone.',
      confirm: 'Restore and replace',
      running: 'Restoring',
      done: 'Backup restored. You can undo this in Settings.',
    },
    undo: {
      offer: 'A backup was restored on {{time}}. The data from before is kept until {{until}}.',
      action: 'Undo last restore',
      title: 'Undo the last restore?',
      warning:
        'The data from before {{time}} comes back. All work done since then is lost, unless you back it up first.',
      confirm: 'Undo and lose later work',
      done: 'The data from before the restore is back.',
      forget: 'Delete earlier data',
      forgetTitle: 'Delete the earlier data?',
      forgetWarning: 'This frees its space. The restore can then no longer be undone.',
    },
    package: {
      title: 'Audit package',
      about:
        'This audit complete, to carry on with on your other device. Open the file there with “Import files” in Documents.',
      private:
        'Private: it holds your notes, all documents and each photo’s original, before marks and crop. For the audited organisation, make a hand-over.',
      make: 'Make package',
      making: 'Making the package',
      importTitle: 'Import this audit?',
      inPackage: 'In the package',
      adds: 'The audit is added. Your other audits stay, and share their project’s open points with it.',
      add: 'Import audit',
      replace: 'Replace',
      keepBoth: 'Keep both',
      copyTitle: '{{title}} (copy)',
      running: 'Importing',
      done: 'Audit imported',
    },
    handOver: {
      title: 'Hand-over',
      about:
        'One zip for the audited organisation: the report as PDF and CSV, the open points as an action plan, and the photos with their marks, named by question.',
      leftOut: 'Your notes stay here, and so do photos of no question unless you have ticked them for the report.',
      provisional: 'The audit is not completed, so its report is marked as provisional.',
      documents: 'This audit’s documents to include',
      noDocuments: 'This audit has no documents of its own.',
      general: 'General documents to include',
      generalHint: 'This audit cites them, but they may come from other organisations.',
      make: 'Make hand-over',
      making: 'Making the hand-over',
    },
    errors: {
      cancelled: 'Cancelled. Nothing has been changed.',
      notAnArchive: 'This file is not a backup or an audit package of this app.',
      cutOff: 'The file is cut off or its end is damaged. Copy or download it again.',
      changed: 'The file is damaged: “{{file}}” in it has changed since it was made. Try another copy.',
      scoresChanged: 'The file is damaged: the scores of “{{title}}” no longer give its result. Try another copy.',
      fileMissing: 'The file is incomplete: “{{file}}” is missing from it. Try another copy.',
      newer: 'This file was made by a newer version of the app. Update the app, then try again.',
      unsafePath: 'The file names a path outside the app’s folder: “{{path}}”.',
      encrypted: 'The file has been zipped again with a password. Zip it without one.',
      invalidData: 'The data in this file is damaged, or was changed outside the app.',
      tooMuchToPack:
        'One archive holds at most 100,000 files and a database of 512 MB. Save older audits as audit packages and delete them, then try again.',
      tooManyEntries: 'The file has more than 100,000 entries, which is the limit.',
      tooLarge: 'Unpacked, the file needs {{needed}} MB, and this device has {{free}} MB free.',
      databaseTooLarge: 'The database in this file is larger than {{limit}} MB, which is the limit.',
      undoGone: 'The restore can no longer be undone.',
    },
  },
  de: {
    names: {
      backup: 'Audit-Sicherung {{time}}',
      package: 'Auditpaket (privat)',
      handOver: 'Übergabe',
      setAside: 'Beschädigte Auditdaten (privat) {{day}}',
      wholeAudit: 'Audit',
      photo: 'Foto {{number}}',
      furtherPhoto: 'weiteres Foto',
    },
    holdings: {
      state: 'Status',
      audits: 'Audits',
      answers: 'Antworten',
      photos: 'Fotos',
      documents: 'Dokumente',
      points: 'Offene Punkte',
      catalogues: 'Eigene Kataloge',
      onDevice: 'Auf diesem Gerät',
    },
    checking: 'Datei wird geprüft',
    refused: 'Die Datei wurde abgelehnt',
    failed: 'Das hat nicht funktioniert',
    unchanged: 'Auf diesem Gerät wurde nichts verändert.',
    lostFiles_one: '{{count}} Foto- oder Dokumentdatei fehlte auf dem Gerät und ist in dieser Datei nicht enthalten.',
    lostFiles_other:
      '{{count}} Foto- oder Dokumentdateien fehlten auf dem Gerät und sind in dieser Datei nicht enthalten.',
    salvaged:
      'Die Datenbank des Geräts war teilweise beschädigt. Diese Datei enthält alles, was noch lesbar war; Audits, Antworten oder Fotos können fehlen.',
    noChecksums:
      'Diese Datei stammt aus einer früheren Version der App und hat keine Prüfsummen. Sie wurde geprüft, soweit ihr Inhalt das erlaubt.',
    backup: {
      title: 'Sicherung',
      evictable: 'Dieser Browser kann Ihre Audits löschen, wenn der Speicher knapp wird. Sichern Sie nach jedem Audit.',
      about:
        'Ihre Audits liegen nur auf diesem Gerät. Eine Sicherung ist die einzige zweite Kopie; bewahren Sie sie woanders auf. Sie ist nicht verschlüsselt.',
      last: 'Letzte Sicherung erstellt: {{time}}',
      never: 'Noch keine Sicherung erstellt',
      make: 'Sichern',
      making: 'Die Sicherung wird erstellt. Sie können weiterarbeiten.',
      reminder: 'Ihre Arbeit seit dem {{day}} ist in keiner Sicherung enthalten.',
      goTo: 'Zur Sicherung',
    },
    confirm: {
      shared:
        'Ist „{{name}}“ am Ziel angekommen? Die App erfährt das nicht; die Datei zählt daher noch nicht als Sicherung.',
      downloaded:
        'Ist „{{name}}“ fertig heruntergeladen? Die App erfährt das nicht; die Datei zählt daher noch nicht als Sicherung.',
      yes: 'Ja, sie ist abgelegt',
      no: 'Sie ist nicht abgelegt',
    },
    setAside: {
      offer:
        'Eine beschädigte Datenbank wurde beiseitegelegt. Sie liegt mit ihren Fotos und Dokumenten noch auf diesem Gerät.',
      title: 'Beschädigte Daten exportieren',
      about:
        'Eine Zip-Datei mit der beschädigten Datenbank und ihren Fotos und Dokumenten, zur Rettung durch Fachleute. Sie ist privat, und die App kann sie nicht wiederherstellen.',
      make: 'Zip-Datei erstellen',
      making: 'Die Zip-Datei wird erstellt',
      delete: 'Beschädigte Daten löschen',
      deleteTitle: 'Die beschädigten Daten löschen?',
      deleteWarning:
        'Die beschädigte Datenbank wird endgültig gelöscht, ebenso ihre Fotos und Dokumente, soweit Ihre jetzigen Daten sie nicht verwenden.',
    },
    restore: {
      pick: 'Wiederherstellen',
      title: 'Diese Sicherung wiederherstellen?',
      madeAt: 'Erstellt am {{time}}',
      inBackup: 'In der Sicherung',
      intact: 'Die Sicherung ist unversehrt.',
      replaces:
        'Die Wiederherstellung ersetzt alles auf diesem Gerät. Das lässt sich eine Woche lang rückgängig machen.',
      damaged: 'Die Daten auf diesem Gerät sind beschädigt und lassen sich nicht mit der Sicherung vergleichen.',
      endsEarlierUndo: 'Die vorige Wiederherstellung lässt sich dann nicht mehr rückgängig machen.',
      confirm: 'Wiederherstellen und ersetzen',
      running: 'Wird wiederhergestellt',
      done: 'Sicherung wiederhergestellt. In den Einstellungen lässt sich das rückgängig machen.',
    },
    undo: {
      offer: 'Am {{time}} wurde eine Sicherung wiederhergestellt. Die Daten von davor bleiben bis {{until}} erhalten.',
      action: 'Wiederherstellung zurücknehmen',
      title: 'Letzte Wiederherstellung zurücknehmen?',
      warning:
        'Die Daten von vor dem {{time}} kommen zurück. Alle Arbeit seitdem geht verloren, wenn Sie sie nicht vorher sichern.',
      confirm: 'Zurücknehmen, spätere Arbeit verwerfen',
      done: 'Die Daten von vor der Wiederherstellung sind wieder da.',
      forget: 'Frühere Daten löschen',
      forgetTitle: 'Die früheren Daten löschen?',
      forgetWarning:
        'Das gibt ihren Speicherplatz frei. Die Wiederherstellung lässt sich dann nicht mehr zurücknehmen.',
    },
    package: {
      title: 'Auditpaket',
      about:
        'Dieses Audit vollständig, zum Weiterarbeiten auf Ihrem anderen Gerät. Öffnen Sie die Datei dort unter Dokumente mit „Dateien importieren“.',
      private:
        'Privat: Es enthält Ihre Notizen, alle Dokumente und die Originale der Fotos, vor Markierung und Zuschnitt. Für die auditierte Organisation erstellen Sie eine Übergabe.',
      make: 'Paket erstellen',
      making: 'Das Paket wird erstellt',
      importTitle: 'Dieses Audit importieren?',
      inPackage: 'Im Paket',
      adds: 'Das Audit wird hinzugefügt. Ihre anderen Audits bleiben und teilen die offenen Punkte ihres Projekts mit ihm.',
      add: 'Audit importieren',
      replace: 'Ersetzen',
      keepBoth: 'Beide behalten',
      copyTitle: '{{title}} (Kopie)',
      running: 'Wird importiert',
      done: 'Audit importiert',
    },
    handOver: {
      title: 'Übergabe',
      about:
        'Eine Zip-Datei für die auditierte Organisation: der Bericht als PDF und CSV, die offenen Punkte als Maßnahmenplan und die Fotos mit ihren Markierungen, benannt nach der Frage.',
      leftOut: 'Ihre Notizen bleiben hier, ebenso Fotos ohne Frage, die Sie nicht für den Bericht ausgewählt haben.',
      provisional: 'Das Audit ist nicht abgeschlossen; der Bericht ist daher als vorläufig gekennzeichnet.',
      documents: 'Dokumente dieses Audits beilegen',
      noDocuments: 'Dieses Audit hat keine eigenen Dokumente.',
      general: 'Allgemeine Dokumente beilegen',
      generalHint: 'Dieses Audit verweist auf sie, doch sie können von anderen Organisationen stammen.',
      make: 'Übergabe erstellen',
      making: 'Die Übergabe wird erstellt',
    },
    errors: {
      cancelled: 'Abgebrochen. Es wurde nichts verändert.',
      notAnArchive: 'Diese Datei ist keine Sicherung und kein Auditpaket dieser App.',
      cutOff: 'Die Datei ist abgeschnitten oder am Ende beschädigt. Kopieren oder laden Sie sie erneut.',
      changed:
        'Die Datei ist beschädigt: „{{file}}“ darin wurde nachträglich verändert. Versuchen Sie eine andere Kopie.',
      scoresChanged:
        'Die Datei ist beschädigt: Die Bewertungen von „{{title}}“ passen nicht mehr zum Ergebnis. Versuchen Sie eine andere Kopie.',
      fileMissing: 'Die Datei ist unvollständig: „{{file}}“ fehlt darin. Versuchen Sie eine andere Kopie.',
      newer:
        'Diese Datei stammt aus einer neueren Version der App. Aktualisieren Sie die App und versuchen Sie es erneut.',
      unsafePath: 'Die Datei nennt einen Pfad außerhalb des App-Ordners: „{{path}}“.',
      encrypted: 'Die Datei wurde mit einem Passwort neu gepackt. Packen Sie sie ohne Passwort.',
      invalidData: 'Die Daten in dieser Datei sind beschädigt oder wurden außerhalb der App verändert.',
      tooMuchToPack:
        'Ein Archiv fasst höchstens 100.000 Dateien und eine Datenbank von 512 MB. Speichern Sie ältere Audits als Auditpakete, löschen Sie sie und versuchen Sie es erneut.',
      tooManyEntries: 'Die Datei hat mehr als 100.000 Einträge; das ist die Obergrenze.',
      tooLarge: 'Entpackt braucht die Datei {{needed}} MB; auf diesem Gerät sind {{free}} MB frei.',
      databaseTooLarge: 'Die Datenbank in dieser Datei ist größer als {{limit}} MB; das ist die Obergrenze.',
      undoGone: 'Die Wiederherstellung lässt sich nicht mehr rückgängig machen.',
    },
  },
});
