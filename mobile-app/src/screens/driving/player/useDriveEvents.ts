import { scoreDrive, VIOLATION_RULES, type DriveResult } from '@pista-b/core/driving';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { DrivingSession } from '../../../stores/driving-session-store';

/** How long the scene stays in view after a violation that ends the drive. */
const ABORT_DISPLAY_MS = 1800;

const HAPTIC_TYPES = {
  minor: NotificationFeedbackType.Warning,
  serious: NotificationFeedbackType.Error,
};

export interface DriveListeners {
  /** Called at each violation, with the result so far. */
  onViolation?: (partialResult: DriveResult) => void;
  onFinish: (result: DriveResult) => void;
}

/** Gives a haptic at each violation, and reports the drive's progress to `listeners`. */
export function useDriveEvents(session: DrivingSession, { onViolation, onFinish }: DriveListeners) {
  const violations = useStore(session, ({ current }) => current.violations);
  const isFinished = useStore(session, ({ phase }) => phase === 'finished');
  const lastViolation = violations.at(-1);
  const reportViolation = useEffectEvent(() => onViolation?.(scoreDrive(violations)));
  const reportFinish = useEffectEvent(() => onFinish(scoreDrive(violations)));

  useEffect(() => {
    if (!lastViolation) return;
    // The call rejects on a device without haptics, where the toast is the only feedback.
    notificationAsync(HAPTIC_TYPES[VIOLATION_RULES[lastViolation.type].severity]).catch(
      () => undefined,
    );
    reportViolation();
  }, [lastViolation]);

  useEffect(() => {
    if (!isFinished) return;
    const isAborted = lastViolation && VIOLATION_RULES[lastViolation.type].endsDrive;
    const timer = setTimeout(() => reportFinish(), isAborted ? ABORT_DISPLAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isFinished, lastViolation]);
}
