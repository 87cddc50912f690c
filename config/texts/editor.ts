import { defineTexts } from './defineTexts';

export const editor = defineTexts({
  en: { errors: { notDrawn: 'The picture could not be made. Nothing was changed. Try again.' } },
  de: { errors: { notDrawn: 'Das Bild ließ sich nicht erzeugen. Es wurde nichts geändert. Versuchen Sie es erneut.' } },
});
