import { defineTexts } from './defineTexts';

export const auditUndo = defineTexts({
  en: {
    actionPlan: {
      offer: 'An action plan was imported on {{time}}. The state from before is kept until {{until}}.',
      action: 'Undo import',
    },
    merge: {
      offer: 'A package was merged into this audit on {{time}}. The state from before is kept until {{until}}.',
      action: 'Undo Merge',
    },
    replace: {
      offer: 'A package replaced this audit on {{time}}. The state from before is kept until {{until}}.',
      action: 'Undo Replace',
    },
    title: 'Undo, and lose later work?',
    warning:
      'This audit has been changed since {{time}}. That work is lost, unless you save the audit as a package first.',
    signatures_one: 'It includes one signature and, if that was the first, the signed report.',
    signatures_other: 'It includes {{count}} signatures, and any signed report that bears only those.',
    done: 'The earlier state of the audit is back.',
    forget: 'Delete earlier state',
    forgetTitle: 'Delete the earlier state?',
    forgetWarning: 'This frees its space. You can then no longer go back to it.',
    errors: { gone: 'The earlier state of this audit is no longer kept.' },
  },
  de: {
    actionPlan: {
      offer: 'Am {{time}} wurde ein Maßnahmenplan importiert. Der Stand von davor bleibt bis {{until}} erhalten.',
      action: 'Import zurücknehmen',
    },
    merge: {
      offer:
        'Am {{time}} wurde ein Paket mit diesem Audit zusammengeführt. Der Stand von davor bleibt bis {{until}} erhalten.',
      action: 'Zusammenführen zurücknehmen',
    },
    replace: {
      offer: 'Am {{time}} hat ein Paket dieses Audit ersetzt. Der Stand von davor bleibt bis {{until}} erhalten.',
      action: 'Ersetzen zurücknehmen',
    },
    title: 'Zurücknehmen und spätere Arbeit verwerfen?',
    warning:
      'Dieses Audit wurde seit dem {{time}} geändert. Diese Arbeit geht verloren, wenn Sie das Audit nicht vorher als Paket speichern.',
    signatures_one: 'Dazu gehört eine Unterschrift und, wenn sie die erste war, der unterschriebene Bericht.',
    signatures_other: 'Dazu gehören {{count}} Unterschriften und jeder Bericht, der nur diese trägt.',
    done: 'Der frühere Stand des Audits ist wieder da.',
    forget: 'Früheren Stand löschen',
    forgetTitle: 'Den früheren Stand löschen?',
    forgetWarning: 'Das gibt seinen Speicherplatz frei. Sie können dann nicht mehr zu ihm zurückkehren.',
    errors: { gone: 'Der frühere Stand dieses Audits wird nicht mehr aufbewahrt.' },
  },
});
