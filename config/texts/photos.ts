import { defineTexts } from './defineTexts';

export const photos = defineTexts({
  en: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    errors: { unreadable: 'This file is not a picture that can be read.' },
  },
  de: { zoomIn: 'Vergrößern', zoomOut: 'Verkleinern', errors: { unreadable: 'Diese Datei ist kein lesbares Bild.' } },
});
