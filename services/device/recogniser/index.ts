import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { Recognise } from './types';

/** ML Kit's Latin model serves both languages. On iOS it rejects where it finds no text, as it does on any failure. */
export const recognise: Recognise = async (pictureUri) =>
  TextRecognition.recognize(pictureUri).then(
    ({ text }) => text,
    () => '',
  );
