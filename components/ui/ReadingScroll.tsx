import { useState, type ReactNode } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { FormScroll } from './FormScroll';

/** For content that may hold no control. In a browser, keys scroll that only if it takes the focus itself. */
export function ReadingScroll(props: ScrollViewProps): ReactNode {
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const byKeys: ScrollViewProps = {
    tabIndex: needed > room + 1 ? 0 : undefined,
    onLayout: ({ nativeEvent }) => setRoom(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setNeeded(height),
  };
  return <FormScroll {...(Platform.OS === 'web' && byKeys)} {...props} />;
}
