import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { spacing } from '../../theme';

const TURN_DISTANCE = 60;
const INTENT_DISTANCE = 16;
/** iOS's swipe back starts at the left edge. */
const EDGE = 32;

interface Props {
  onForward: () => void;
  onBack: () => void;
  children: ReactNode;
}

/** Follows a sideways drag, and turns the page once it has gone far enough. */
export function Swipeable({ onForward, onBack, children }: Props) {
  const shift = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const drag = Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .hitSlop({ left: -EDGE })
    .activeOffsetX([-INTENT_DISTANCE, INTENT_DISTANCE])
    .failOffsetY([-INTENT_DISTANCE, INTENT_DISTANCE])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX }, completed) => {
      if (!completed) return;
      if (translationX < -TURN_DISTANCE) onForward();
      if (translationX > TURN_DISTANCE) onBack();
    })
    .onFinalize(() => shift.set(withTiming(0, { duration: 120 })));
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View style={[styles.fill, styles.page, following]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: { gap: spacing.base },
});
