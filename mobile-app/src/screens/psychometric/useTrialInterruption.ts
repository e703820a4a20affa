import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { useBackSwipeLock } from '../../hooks/useBackSwipeLock';

/** While `isRunning`, calls `onInterrupt` on a back action or when the app loses the foreground. */
export function useTrialInterruption(isRunning: boolean, onInterrupt: () => void) {
  const handleInterrupt = useEffectEvent(onInterrupt);
  usePreventRemove(isRunning, onInterrupt);
  useBackSwipeLock(isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        if (status !== 'active') handleInterrupt();
      }),
    ];
    // Android's notification drawer covers the app without changing its status.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('blur', () => handleInterrupt()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isRunning]);
}
