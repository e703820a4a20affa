import {
  applyReactionEvent,
  createReactionState,
  drawStimulusDelayMs,
  REACTION_RULES,
  type ReactionEvent,
  type TrialMode,
} from '@pista-b/core/psychometric';
import { useEffect, useReducer } from 'react';
import { Platform } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

const FEEDBACK_MS = 1000;

/**
 * On iOS a frame's timestamp is the time at which it will be displayed. On Android and the web it
 * is the time at which its drawing starts, so the next frame's timestamp is the nearer estimate.
 */
const IS_TIMESTAMP_DISPLAY_TIME = Platform.OS === 'ios';

/**
 * Shows the stimulus in the next frame and dispatches the time at which it is painted. It must not
 * use `performance.now()`: in an iOS worklet that clock counts device sleep, and touches do not.
 */
function showStimulus(opacity: SharedValue<number>, dispatch: (event: ReactionEvent) => void) {
  'worklet';
  const reportPaint = (atMs: number) => scheduleOnRN(dispatch, { kind: 'stimulusPainted', atMs });
  requestAnimationFrame((timestampMs) => {
    opacity.set(1);
    if (IS_TIMESTAMP_DISPLAY_TIME) reportPaint(timestampMs);
    else requestAnimationFrame(reportPaint);
  });
}

/** Returns the function that cancels the timer. */
function startTimer(delayMs: number, callback: () => void) {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** Runs the timer of each phase of a reaction trial. */
export function useReactionTrial(mode: TrialMode) {
  const [state, dispatch] = useReducer(applyReactionEvent, mode, createReactionState);
  const stimulusOpacity = useSharedValue(0);
  const phaseKind = state.phase.kind;

  useEffect(() => {
    if (phaseKind !== 'stimulus') stimulusOpacity.set(0);
    switch (phaseKind) {
      case 'waiting':
        return startTimer(drawStimulusDelayMs(Math.random), () =>
          scheduleOnUI(showStimulus, stimulusOpacity, dispatch),
        );
      case 'stimulus':
        return startTimer(REACTION_RULES.responseTimeoutMs, () =>
          dispatch({ kind: 'responseTimedOut' }),
        );
      case 'feedback':
        return startTimer(FEEDBACK_MS, () => dispatch({ kind: 'feedbackEnded' }));
    }
  }, [phaseKind, stimulusOpacity]);

  const pressBrake = (atMs: number) => dispatch({ kind: 'brakePressed', atMs });
  return { state, stimulusOpacity, pressBrake };
}
