import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { DrivingSession } from '../stores/driving-session-store';

/** Advances a running session on every frame, and pauses it when the app leaves the foreground. */
export function useDrivingLoop(session: DrivingSession) {
  const isRunning = useStore(session, ({ phase }) => phase === 'running');

  useEffect(() => {
    if (!isRunning) return;
    const { advanceTime, pauseDrive } = session.getState();
    let previousTimestamp: number | undefined;
    let frameId = requestAnimationFrame(function handleFrame(timestamp) {
      advanceTime(Math.max(0, timestamp - (previousTimestamp ?? timestamp)));
      previousTimestamp = timestamp;
      frameId = requestAnimationFrame(handleFrame);
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') pauseDrive();
    });
    return () => {
      cancelAnimationFrame(frameId);
      subscription.remove();
    };
  }, [session, isRunning]);
}
