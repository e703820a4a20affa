import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

/** Vibrates each time `errorCount` rises. */
export function useErrorHaptic(errorCount: number) {
  useEffect(() => {
    if (errorCount > 0) void impactAsync(ImpactFeedbackStyle.Heavy);
  }, [errorCount]);
}

/** Calls `onFinish` once, when `isFinished` becomes true. */
export function useTrialFinish(isFinished: boolean, onFinish: () => void) {
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);
}
