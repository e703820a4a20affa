import {
  createLeverState,
  getLeverScore,
  isLeverFinished,
  moveStylus,
  type LeverState,
  type Point,
  type TrialMode,
} from '@pista-b/core/psychometric';
import { useCallback, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';
import { useTrialClock } from './useTrialClock';

/**
 * The stylus moves on the UI thread, which sends each position and its time here to be scored.
 * The state lives in a store, so only a change in a selected value renders.
 */
export function useLeverTrial(mode: TrialMode) {
  const [store] = useState(() => createStore<LeverState>(() => createLeverState(mode)));
  const { track, durationMs } = store.getInitialState();
  const clock = useTrialClock(durationMs);
  const { elapsedMs } = clock;
  const stylusX = useSharedValue(track.start.x);
  const stylusY = useSharedValue(track.start.y);
  const progressIndex = useSharedValue(0);

  const handleMove = useCallback(
    (position: Point, moveMs: number) => {
      store.setState((state) => moveStylus(state, position, moveMs));
      progressIndex.set(store.getState().progressIndex);
    },
    [store, progressIndex],
  );
  useAnimatedReaction(
    () => ({ x: stylusX.get(), y: stylusY.get() }),
    (position) => scheduleOnRN(handleMove, position, elapsedMs.get()),
  );

  return {
    clock,
    track,
    stylusX,
    stylusY,
    progressIndex,
    errorCount: useStore(store, (state) => state.errorCount),
    isOffTrack: useStore(store, (state) => state.isOffTrack),
    isFinished: useStore(store, isLeverFinished) || clock.hasTimedOut,
    getScore: () => getLeverScore(store.getState()),
  };
}
