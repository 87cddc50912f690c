import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

import type { Recognise } from './types';

/** ML Kit reports its use to Google wherever it has a network. Only an Android release without crash reports has none. */
export const sendsMetrics: boolean = Platform.OS === 'ios' || __DEV__ || Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN);

/** ML Kit's Latin model serves both languages. */
export const recognise: Recognise = async (pictureUri) =>
  TextRecognition.recognize(pictureUri).then(
    ({ text }) => text,
    (cause: unknown) => {
      // iOS also rejects where it finds no text, in the words of any failure.
      if (Platform.OS === 'ios') return '';
      throw new AppError('ink.errors.recogniserFailed', {}, cause);
    },
  );
