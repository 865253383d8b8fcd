import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type DividerPosition = {
  /** Percent of the width, updated on the UI thread. */
  position: SharedValue<number>;
  /** Where the divider last came to rest, for screen readers. */
  settledPosition: number;
  gesture: ReturnType<typeof useCompetingGestures>;
  moveDivider: (percent: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
};

const CENTER_PERCENT = 50;
const DRAG_THRESHOLD = 8;

export function useDividerPosition(): DividerPosition {
  const width = useSharedValue(1);
  const position = useSharedValue(100);
  const [settledPosition, setSettledPosition] = useState(CENTER_PERCENT);

  // Under Reduce Motion, Reanimated skips to the last value of the sequence.
  useEffect(() => {
    const sweep = withSequence(
      withTiming(12, { duration: 1100 }),
      withTiming(CENTER_PERCENT, { duration: 600 }),
    );
    position.set(withDelay(500, sweep));
  }, [position]);

  function moveDivider(percent: number): void {
    const target = clamp(Math.round(percent), 0, 100);
    position.set(withTiming(target));
    setSettledPosition(target);
  }

  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: (event) => {
      'worklet';
      position.set(clamp((100 * event.x) / width.get(), 0, 100));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledPosition, Math.round(position.get()));
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    onActivate: (event) => {
      'worklet';
      scheduleOnRN(moveDivider, (100 * event.x) / width.get());
    },
  });

  return {
    position,
    settledPosition,
    gesture: useCompetingGestures(pan, tap),
    moveDivider,
    handleLayout: (event) => width.set(event.nativeEvent.layout.width),
  };
}
