import { normalizeSpeed, SPEED_RANGE_KMH } from '@pista-b/core/stopping';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton, ProgressBar, Row } from '../../components/ui';
import { colors, radius, sizes } from '../../theme';

const { min, max, step } = SPEED_RANGE_KMH;
const THUMB_SIZE = 28;
const PAN_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  speedKmh: number;
  onChange: (speedKmh: number) => void;
}

export function SpeedSlider({ speedKmh, onChange }: Props) {
  const [sliderWidth, setSliderWidth] = useState(0);
  const fraction = (speedKmh - min) / (max - min);

  const increaseSpeed = () => onChange(normalizeSpeed(speedKmh + step));
  const decreaseSpeed = () => onChange(normalizeSpeed(speedKmh - step));

  function handleTouch({ x }: { x: number }) {
    const touchFraction = (x - THUMB_SIZE / 2) / (sliderWidth - THUMB_SIZE);
    onChange(normalizeSpeed(min + touchFraction * (max - min)));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onStart(handleTouch)
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <Row gap="xs">
      <IconButton
        icon="remove-circle-outline"
        label="Bajar la velocidad"
        disabled={speedKmh <= min}
        onPress={decreaseSpeed}
      />
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label="Velocidad"
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={speedKmh}
            aria-valuetext={`${speedKmh} kilómetros por hora`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'increment' ? increaseSpeed() : decreaseSpeed()
            }
            onLayout={({ nativeEvent }) => setSliderWidth(nativeEvent.layout.width)}
            style={styles.slider}
          >
            <View style={styles.track}>
              <ProgressBar done={fraction} />
              <View style={[styles.thumb, { left: `${fraction * 100}%` }]} />
            </View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <IconButton
        icon="add-circle-outline"
        label="Subir la velocidad"
        disabled={speedKmh >= max}
        onPress={increaseSpeed}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  gestureRoot: { flex: 1 },
  slider: { paddingHorizontal: THUMB_SIZE / 2 },
  track: { height: sizes.target, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
