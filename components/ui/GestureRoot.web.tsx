// Gestures need no root in the browser, and the library's would bring Reanimated into the start.
export { View as GestureRoot } from 'react-native';
