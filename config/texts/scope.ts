import { defineTexts } from './defineTexts';

export const scope = defineTexts({
  en: {
    name: 'Scope',
    more: 'and {{more}} more',
    perStep_one: '{{elements}} for one process step',
    perStep_other: '{{elements}} for {{count}} process steps',
    narrowed: 'selected questions only',
  },
  de: {
    name: 'Umfang',
    more: 'und {{more}} weitere',
    perStep_one: '{{elements}} für einen Prozessschritt',
    perStep_other: '{{elements}} für {{count}} Prozessschritte',
    narrowed: 'nur ausgewählte Fragen',
  },
});
