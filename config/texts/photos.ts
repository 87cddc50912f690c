import { defineTexts } from './defineTexts';

export const photos = defineTexts({
  en: { errors: { unreadable: 'This file is not a picture that can be read.' } },
  de: { errors: { unreadable: 'Diese Datei ist kein lesbares Bild.' } },
});
