import { Dimensions } from 'react-native';

/** How much larger than usual the user has set text. */
export const textScale = (): number => Dimensions.get('window').fontScale;
