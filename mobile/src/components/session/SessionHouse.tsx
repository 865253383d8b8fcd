import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { HouseState } from '../../domain/houseState';
import { useRooms } from '../../hooks/rooms';
import { motion, spacing, useContentWidth } from '../../theme';
import { Dollhouse, getDollhouseAspectRatio, SparkleBurst } from '../dollhouse';

type SessionHouseProps = { roomId: string; state: HouseState; milestoneCount: number };

const MIN_HEIGHT = 72;

/** Takes the height that the step text leaves, by scaling, so a new step renders nothing here. */
export const SessionHouse = memo(function SessionHouse({
  roomId,
  state,
  milestoneCount,
}: SessionHouseProps): ReactElement {
  const { data: rooms } = useRooms();
  const width = useContentWidth(spacing.xxl);
  const height = width / getDollhouseAspectRatio(1);
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousMilestoneCount = useRef(milestoneCount);

  useEffect(() => {
    if (milestoneCount > previousMilestoneCount.current)
      void impactAsync(ImpactFeedbackStyle.Light);
    previousMilestoneCount.current = milestoneCount;
  }, [milestoneCount]);

  function fitToLayout({ nativeEvent }: LayoutChangeEvent): void {
    const nextScale = nativeEvent.layout.height / height;
    const isFirstLayout = scale.get() === 0;
    scale.set(
      isFirstLayout ? nextScale : withTiming(nextScale, { duration: motion.durationMs.fast }),
    );
  }

  return (
    <View onLayout={fitToLayout} style={[styles.container, { maxHeight: height }]}>
      <Animated.View style={[styles.house, { width, height }, scaleStyle]}>
        {rooms && <Dollhouse rooms={rooms} state={state} width={width} focusRoomId={roomId} />}
        <SparkleBurst trigger={milestoneCount} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', pointerEvents: 'none' },
  house: { position: 'absolute', top: 0, transformOrigin: 'top' },
});
