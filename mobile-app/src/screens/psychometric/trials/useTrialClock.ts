import { useCallback, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatMinutes } from '../../../text/formats';
import type { TrialStatus } from './TrialLayout';

const COUNTDOWN_SECONDS = 3;

/**
 * Times a countdown and then a trial of `durationMs` from frame timestamps, which share their
 * monotonic clock with touch timestamps. `elapsedMs` is negative during the countdown. The caller
 * renders once per second.
 */
export function useTrialClock(durationMs: number) {
  const startTimestampMs = useSharedValue<number | null>(null);
  const elapsedMs = useSharedValue(-COUNTDOWN_SECONDS * 1000);
  const [elapsedSeconds, setElapsedSeconds] = useState(-COUNTDOWN_SECONDS);

  const handleFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      const startMs = startTimestampMs.get() ?? timestamp + COUNTDOWN_SECONDS * 1000;
      startTimestampMs.set(startMs);
      elapsedMs.set(timestamp - startMs);
    },
    [startTimestampMs, elapsedMs],
  );
  useFrameCallback(handleFrame);

  useAnimatedReaction(
    () => Math.floor(elapsedMs.get() / 1000),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) scheduleOnRN(setElapsedSeconds, seconds);
    },
  );

  function getElapsedMsAt(touchTimestampMs: number) {
    const startMs = startTimestampMs.get();
    return startMs === null ? elapsedMs.get() : touchTimestampMs - startMs;
  }

  const remainingSeconds = Math.max(0, durationMs / 1000 - Math.max(0, elapsedSeconds));
  const countdownStatus: TrialStatus | null =
    elapsedSeconds < 0
      ? { label: `Comienza en ${-elapsedSeconds}`, tone: 'primary', icon: 'timer-outline' }
      : null;
  return {
    elapsedMs,
    getElapsedMsAt,
    countdownStatus,
    timeStat: { label: 'Tiempo', value: formatMinutes(remainingSeconds) },
    hasTimedOut: remainingSeconds === 0,
  };
}
