import { defineTexts } from './defineTexts';

export const followUps = defineTexts({
  en: {
    name_one: 'Follow-up audit',
    name_other: 'Follow-up audit {{count}}',
    series: 'Audit and follow-ups',
    start: 'Start follow-up audit',
    about:
      'It takes over the details, rules, documents and open points, and shows last time’s answers. You score afresh.',
    scope: { whole: 'Whole scope', deviations: 'Only questions with deviations' },
    scopeHint: {
      whole: '{{answers}}. Gives a new grade for the whole.',
      deviations: '{{answers}}. The result covers only these.',
    },
    started: 'Follow-up audit started. Check its date.',
    lastTime: 'Last time',
    lastScore: 'Last time: {{answer}}',
    lastFinding: 'Found last time',
    lastHandwritten: 'Handwritten, see the earlier report',
    lastPhoto: 'Last time’s photo {{number}}',
    inkAway: 'The finding was handwritten, and its audit is not on this device.',
    deleteEarlier:
      'Later audits of its series keep its scores, typed findings and the open points that they show. They will no longer show its photos and handwriting.',
    onSite: 'Checked on site',
    otherScope: 'other scope',
    notComparable: 'Not comparable: {{difference}}',
    partial:
      'This audit asked only selected questions. Its result covers only those, and is no grade for the whole scope.',
    lastNotComparable: 'That result cannot be compared with this one ({{difference}}).',
    lastResult: 'Last audit, {{day}}: {{result}}.',
    likeForLike_one: 'The one answer scored both times went from {{before}} to {{now}}.',
    likeForLike_other:
      'Under this audit’s rules, the {{count}} answers scored both times went from {{before}} to {{now}}.',
    moreReasons_one: 'There is one more reason.',
    moreReasons_other: 'There are {{count}} more reasons.',
    reachesBack: 'Where the last audit did not ask a question, “Before” is from the latest audit that did.',
    repeated: 'Repeated deviation',
    repeatedCount: 'Repeated deviations: {{number}}.',
    noneRepeated: 'No deviation was found again.',
    actionCounts:
      'Actions on earlier points: {{effective}} effective, {{ineffective}} not effective, {{unverified}} not verified.',
    verification: 'Verification',
    errors: {
      notCompleted: 'Complete this audit before you start a follow-up audit.',
      noDeviations: 'This audit has no deviations. Choose the whole scope.',
    },
  },
  de: {
    name_one: 'Nachaudit',
    name_other: 'Nachaudit {{count}}',
    series: 'Audit und Nachaudits',
    start: 'Nachaudit starten',
    about:
      'Es übernimmt Angaben, Regeln, Dokumente und offene Punkte und zeigt die letzten Antworten. Sie bewerten neu.',
    scope: { whole: 'Gesamter Umfang', deviations: 'Nur Fragen mit Abweichungen' },
    scopeHint: {
      whole: '{{answers}}. Ergibt eine neue Gesamteinstufung.',
      deviations: '{{answers}}. Das Ergebnis gilt nur dafür.',
    },
    started: 'Nachaudit angelegt. Prüfen Sie das Datum.',
    lastTime: 'Zuletzt',
    lastScore: 'Zuletzt: {{answer}}',
    lastFinding: 'Zuletzt festgestellt',
    lastHandwritten: 'Handschriftlich, siehe früheren Bericht',
    lastPhoto: 'Früheres Foto {{number}}',
    inkAway: 'Die Feststellung war handschriftlich, und ihr Audit ist nicht auf diesem Gerät.',
    deleteEarlier:
      'Spätere Audits der Reihe behalten seine Bewertungen, die getippten Feststellungen und die offenen Punkte, die sie zeigen. Seine Fotos und Handschrift zeigen sie nicht mehr.',
    onSite: 'Vor Ort geprüft',
    otherScope: 'anderer Umfang',
    notComparable: 'Nicht vergleichbar: {{difference}}',
    partial:
      'In diesem Audit wurden nur ausgewählte Fragen gestellt. Das Ergebnis gilt nur für diese und ist keine Einstufung des gesamten Umfangs.',
    lastNotComparable: 'Jenes Ergebnis ist mit diesem nicht vergleichbar ({{difference}}).',
    lastResult: 'Letztes Audit, {{day}}: {{result}}.',
    likeForLike_one: 'Die eine beide Male bewertete Antwort ergab zuvor {{before}}, jetzt {{now}}.',
    likeForLike_other:
      'Nach den Regeln dieses Audits ergeben die {{count}} beide Male bewerteten Antworten zuvor {{before}}, jetzt {{now}}.',
    moreReasons_one: 'Es gibt einen weiteren Grund.',
    moreReasons_other: 'Es gibt {{count}} weitere Gründe.',
    reachesBack: 'Wurde eine Frage im letzten Audit nicht gestellt, gilt als vorherige Bewertung die jüngste davor.',
    repeated: 'Wiederholte Abweichung',
    repeatedCount: 'Wiederholte Abweichungen: {{number}}.',
    noneRepeated: 'Keine Abweichung wurde erneut festgestellt.',
    actionCounts:
      'Maßnahmen zu früheren Punkten: {{effective}} wirksam, {{ineffective}} nicht wirksam, {{unverified}} nicht geprüft.',
    verification: 'Prüfung',
    errors: {
      notCompleted: 'Schließen Sie dieses Audit ab, bevor Sie ein Nachaudit starten.',
      noDeviations: 'Dieses Audit hat keine Abweichungen. Wählen Sie den gesamten Umfang.',
    },
  },
});
