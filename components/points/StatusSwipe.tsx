import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Strong } from '@/components/ui/Type';
import { toneColors } from '@/config/tokens';
import { statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type PointStatus } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';

import { STATUS_TONES } from './PointFacts';

function StatusPlate({ status }: { status: PointStatus }): ReactNode {
  const { t } = useTexts();
  const { fill, text } = toneColors[STATUS_TONES[status]];
  return (
    <View aria-hidden className="w-36 items-center justify-center rounded-card" style={{ backgroundColor: fill }}>
      <Strong color={text}>{statusLabel(status, t)}</Strong>
    </View>
  );
}

interface StatusSwipeProps {
  status: PointStatus;
  onChange: (status: PointStatus) => void;
  children: ReactNode;
}

/** A swipe to the right sets the next status, one to the left the status before. */
export function StatusSwipe({ status, onChange, children }: StatusSwipeProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const position = POINT_STATUSES.indexOf(status);
  const next = POINT_STATUSES[position + 1];
  const previous = POINT_STATUSES[position - 1];

  function swiped(direction: SwipeDirection): void {
    swipeable.current?.close();
    const chosen = direction === SwipeDirection.RIGHT ? next : previous;
    if (chosen) onChange(chosen);
  }

  return (
    <Swipeable
      ref={swipeable}
      renderLeftActions={next && (() => <StatusPlate status={next} />)}
      renderRightActions={previous && (() => <StatusPlate status={previous} />)}
      onSwipeableWillOpen={swiped}
    >
      {children}
    </Swipeable>
  );
}
