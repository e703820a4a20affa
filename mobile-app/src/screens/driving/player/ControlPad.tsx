import {
  INDICATOR_CONTROLS,
  isHoldControl,
  SIDES,
  type Control,
  type Side,
} from '@pista-b/core/driving';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Column, Icon, Row, Text } from '../../../components/ui';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { colors, radius, sizes, spacing, tones } from '../../../theme';
import { CONTROL_LABELS } from './control-labels';

/** The left thumb steers while the right one works the pedals. */
const CLUSTERS: Record<Side, { taps: Control[]; holds: Control[] }> = {
  left: { taps: ['indicatorLeft', 'laneLeft'], holds: ['steerLeft', 'steerRight'] },
  right: { taps: ['laneRight', 'indicatorRight'], holds: ['brake', 'accelerate'] },
};
/** Keeps every button within a thumb's reach of the edge on a tablet. */
const MAX_CLUSTER_WIDTH = 240;
const HOLD_ROW_HEIGHT_SHARE = 0.115;

function ControlButton({ session, control }: { session: DrivingSession; control: Control }) {
  const isHeld = useStore(session, ({ heldControls }) => heldControls.includes(control));
  const isSuggested = useStore(session, ({ suggestedControl }) => suggestedControl === control);
  const isSwitchedOn = useStore(
    session,
    ({ current: { car } }) =>
      car.indicator !== null && INDICATOR_CONTROLS[car.indicator.side] === control,
  );

  // Each button tracks its own touch, and stays held when the thumb drifts off it.
  const gesture = useMemo(() => {
    const { pressControl, releaseControl } = session.getState();
    return Gesture.Pan()
      .withTestId(control)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => pressControl(control))
      .onFinalize(() => releaseControl(control));
  }, [session, control]);

  const { icon, caption, accessibleName } = CONTROL_LABELS[control];
  const isLarge = isHoldControl(control);
  const restingTone = isSwitchedOn ? 'warning' : isSuggested ? 'primary' : 'neutral';
  const isFilled = isHeld || isSwitchedOn;
  const tone = isFilled ? 'inverse' : restingTone;
  const backgroundColor = tones[restingTone][isFilled ? 'strong' : 'soft'];
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isSwitchedOn ? `${accessibleName}, encendido` : accessibleName}
        collapsable={false}
        style={[styles.button, { backgroundColor }, isSuggested && styles.suggested]}
      >
        <Icon name={icon} size={isLarge ? 30 : 20} tone={tone} />
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.15} numberOfLines={1}>
          {caption}
        </Text>
      </View>
    </GestureDetector>
  );
}

export const ControlPad = memo(function ControlPad({ session }: { session: DrivingSession }) {
  const { height: windowHeight } = useWindowDimensions();
  const renderRow = (controls: Control[], height: number) => (
    <Row gap="xs" style={{ height }}>
      {controls.map((control) => (
        <ControlButton key={control} session={session} control={control} />
      ))}
    </Row>
  );
  return (
    <GestureHandlerRootView style={styles.pad}>
      {SIDES.map((side) => (
        <Column key={side} gap="xs" style={styles.cluster}>
          {renderRow(CLUSTERS[side].taps, sizes.button)}
          {renderRow(
            CLUSTERS[side].holds,
            Math.max(sizes.button, windowHeight * HOLD_ROW_HEIGHT_SHARE),
          )}
        </Column>
      ))}
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({
  pad: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.base,
    padding: spacing.sm,
  },
  cluster: { flex: 1, maxWidth: MAX_CLUSTER_WIDTH },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  suggested: { borderWidth: 3, borderColor: colors.primary },
});
