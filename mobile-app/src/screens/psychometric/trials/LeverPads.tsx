import { BOARD_SIZE } from '@pista-b/core/psychometric';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, Text } from '../../../components/ui';
import { colors, radius, spacing } from '../../../theme';

/** Independent of the board's size on screen, so the test is equally hard on every phone. */
const BOARD_UNITS_PER_PIXEL = 0.4;

const PADS = {
  y: {
    label: 'Sube\ny baja',
    icons: ['chevron-up-outline', 'chevron-down-outline'],
    flexDirection: 'column',
  },
  x: {
    label: 'A los\nlados',
    icons: ['chevron-back-outline', 'chevron-forward-outline'],
    flexDirection: 'row',
  },
} as const;

type Axis = keyof typeof PADS;

/** A pan that moves `coordinate` along `axis`, except during the countdown. */
function useAxisPan(axis: Axis, coordinate: SharedValue<number>, elapsedMs: SharedValue<number>) {
  const isPressed = useSharedValue(false);
  const gesture = Gesture.Pan()
    .withTestId(`lever-pan-${axis}`)
    .minDistance(0)
    .onBegin(() => isPressed.set(true))
    .onChange(({ changeX, changeY }) => {
      if (elapsedMs.get() < 0) return;
      const change = (axis === 'x' ? changeX : changeY) * BOARD_UNITS_PER_PIXEL;
      coordinate.set(clamp(coordinate.get() + change, 0, BOARD_SIZE));
    })
    .onFinalize(() => isPressed.set(false));
  return { axis, gesture, isPressed };
}

function Pad({ axis, gesture, isPressed }: ReturnType<typeof useAxisPan>) {
  const { label, icons, flexDirection } = PADS[axis];
  const pressedStyle = useAnimatedStyle(() => ({
    borderColor: isPressed.get() ? colors.primary : colors.primaryLight,
  }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`lever-pad-${axis}`}
        style={[styles.pad, { flexDirection }, pressedStyle]}
      >
        <Icon name={icons[0]} tone="primary" />
        <Text variant="label" tone="primary" centred maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Icon name={icons[1]} tone="primary" />
      </Animated.View>
    </GestureDetector>
  );
}

type Props = Record<'stylusX' | 'stylusY' | 'elapsedMs', SharedValue<number>>;

/** Memoized, so that the trial's renders do not reconfigure a gesture in progress. */
export const LeverPads = memo(function LeverPads({ stylusX, stylusY, elapsedMs }: Props) {
  const verticalPan = useAxisPan('y', stylusY, elapsedMs);
  const horizontalPan = useAxisPan('x', stylusX, elapsedMs);
  verticalPan.gesture.simultaneousWithExternalGesture(horizontalPan.gesture);
  horizontalPan.gesture.simultaneousWithExternalGesture(verticalPan.gesture);
  return (
    <GestureHandlerRootView style={styles.pads}>
      <Pad {...verticalPan} />
      <Pad {...horizontalPan} />
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({
  pads: { height: '26%', maxHeight: 200, flexDirection: 'row', gap: spacing.base },
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
    backgroundColor: colors.primarySoft,
  },
});
