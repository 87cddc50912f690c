import { defineTexts } from './defineTexts';

export const steps = defineTexts({
  en: {
    newGroup: 'New product group',
    editGroup: 'Edit product group',
    note: 'Note',
    step: 'Step {{number}}',
    addStep: 'Add step',
    moveUp: 'Move step {{number}} up',
    moveDown: 'Move step {{number}} down',
    remove: 'Remove step {{number}}',
    emptyTitle: 'No product groups yet',
    empty: 'A product group lists the process steps that its parts go through. An audit can rate each of them.',
    noSteps: 'This group has no process steps yet. Edit it to add some.',
    rated: '{{rated}} of {{total}} steps rated',
    notAudited: 'No completed audit yet',
    deleteMessage: 'Its process steps are deleted with it. This cannot be undone.',
    inUseTitle: 'Audits use this product group',
    errors: {
      groupNameTaken: 'Another product group has this name',
      stepNameRequired: 'Name the step, or remove it',
      stepNameTaken: 'Another step has this name',
    },
  },
  de: {
    newGroup: 'Neue Produktgruppe',
    editGroup: 'Produktgruppe bearbeiten',
    note: 'Notiz',
    step: 'Schritt {{number}}',
    addStep: 'Schritt hinzufügen',
    moveUp: 'Schritt {{number}} nach oben',
    moveDown: 'Schritt {{number}} nach unten',
    remove: 'Schritt {{number}} entfernen',
    emptyTitle: 'Noch keine Produktgruppen',
    empty:
      'Eine Produktgruppe nennt die Prozessschritte, die ihre Teile durchlaufen. Ein Audit kann jeden davon bewerten.',
    noSteps: 'Diese Gruppe hat noch keine Prozessschritte. Bearbeiten Sie sie, um welche anzulegen.',
    rated: '{{rated}} von {{total}} Schritten bewertet',
    notAudited: 'Noch kein abgeschlossenes Audit',
    deleteMessage: 'Ihre Prozessschritte werden mit gelöscht. Das lässt sich nicht rückgängig machen.',
    inUseTitle: 'Audits verwenden diese Produktgruppe',
    errors: {
      groupNameTaken: 'Eine andere Produktgruppe hat diesen Namen',
      stepNameRequired: 'Benennen oder entfernen Sie den Schritt',
      stepNameTaken: 'Ein anderer Schritt hat diesen Namen',
    },
  },
});
