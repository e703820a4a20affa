import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** While `isRunning`, calls `onInterrupt` on a back action or when the app loses the foreground. */
export function useTrialInterruption(isRunning: boolean, onInterrupt: () => void) {
  const navigation = useNavigation();
  const handleInterrupt = useEffectEvent(onInterrupt);
  usePreventRemove(isRunning, onInterrupt);

  // The iOS back swipe would capture a thumb that starts near the left edge.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isRunning && Platform.OS === 'ios' }),
    [navigation, isRunning],
  );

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
