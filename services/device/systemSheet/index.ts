import { Platform } from 'react-native';

const SLIDING_AWAY_MS = 400;

/**
 * The answer of a picker or share sheet, once that is gone. iOS can answer while it still slides away. A dialog
 * opened then never shows, and one closed then stays behind, unseen, and takes every touch.
 */
export function onceClosed<Answer>(sheet: Promise<Answer>): Promise<Answer> {
  if (Platform.OS !== 'ios') return sheet;
  return sheet.finally(() => new Promise((resolve) => setTimeout(resolve, SLIDING_AWAY_MS)));
}
