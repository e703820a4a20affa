import { getRemainingMs, type OpenExam } from '@pista-b/core/exam';
import { useSyncExternalStore } from 'react';
import { useWorld } from '../stores/context';

/** Below one second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * The whole seconds left in `exam`. Each tick reads the wall clock, because phones suspend timers
 * in the background.
 */
export function useExamCountdown(exam: OpenExam): number {
  const { clock } = useWorld();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(getRemainingMs(exam, clock.now()) / 1000),
  );
}
