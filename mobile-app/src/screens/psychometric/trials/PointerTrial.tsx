import {
  BOARD_SIZE,
  createPointerState,
  getPointerScore,
  POINTER_RULES,
  pressPointer,
  releasePointer,
} from '@pista-b/core/psychometric';
import { useState } from 'react';
import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DiscCover, PointerDisc } from './drawings';
import { useErrorHaptic, useTrialFinish } from './trial-effects';
import { TrialLayout, type TrialProps, type TrialStatus } from './TrialLayout';
import { useTrialClock } from './useTrialClock';

const STATUSES = {
  idle: { label: 'Toca cada orificio', tone: 'neutral', icon: 'locate-outline' },
  hit: { label: 'Acierto', tone: 'success', icon: 'checkmark-circle-outline' },
  error: { label: 'Error', tone: 'danger', icon: 'close-circle-outline' },
} satisfies Record<string, TrialStatus>;

export function PointerTrial({ mode, onFinish }: TrialProps) {
  const [state, setState] = useState(() => createPointerState(mode));
  const { elapsedMs, getElapsedMsAt, countdownStatus, timeStat, hasTimedOut } = useTrialClock(
    state.durationMs,
  );
  const { revolutionMs } = POINTER_RULES;
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(elapsedMs.get() / revolutionMs) * 360}deg` }],
  }));
  useErrorHaptic(state.errorCount);
  useTrialFinish(hasTimedOut, () => onFinish(getPointerScore(state)));

  function handlePress({ locationX, locationY, timestamp }: NativeTouchEvent, boardPixels: number) {
    const unitsPerPixel = BOARD_SIZE / boardPixels;
    const point = { x: locationX * unitsPerPixel, y: locationY * unitsPerPixel };
    const pressMs = getElapsedMsAt(timestamp);
    setState((current) => pressPointer(current, point, pressMs));
  }

  function handleRelease({ timestamp }: NativeTouchEvent) {
    const releaseMs = getElapsedMsAt(timestamp);
    setState((current) => releasePointer(current, releaseMs));
  }

  return (
    <TrialLayout
      test="pointer"
      mode={mode}
      stats={[
        timeStat,
        { label: 'Aciertos', value: String(state.hitCount) },
        { label: 'Errores', value: String(state.errorCount) },
      ]}
      status={countdownStatus ?? STATUSES[state.lastOutcome ?? 'idle']}
      renderBoard={(boardPixels) => (
        <>
          <Animated.View style={[StyleSheet.absoluteFill, discStyle]}>
            <PointerDisc hasContact={state.contactStartMs !== null} />
          </Animated.View>
          <DiscCover />
          {/* It has no children, because on a phone `locationX` is relative to the touched child. */}
          <View
            accessible
            role="button"
            aria-label="Disco giratorio"
            onStartShouldSetResponder={() => true}
            onResponderStart={({ nativeEvent }) => handlePress(nativeEvent, boardPixels)}
            onResponderEnd={({ nativeEvent }) => handleRelease(nativeEvent)}
            onResponderTerminate={({ nativeEvent }) => handleRelease(nativeEvent)}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    />
  );
}
