import {
  countReachedCheckpoints,
  createDrivingState,
  getSuggestedControl,
  isHoldControl,
  STEP_MS,
  stepDriving,
} from '@pista-b/core/driving';
import type { Control, DrivingState, Route } from '@pista-b/core/driving';
import { createStore, type StoreApi } from 'zustand';

/** A longer frame slows the drive down, so a stall cannot carry the car through a junction. */
const MAX_FRAME_MS = 200;

export interface DrivingSessionState {
  phase: 'running' | 'paused' | 'checkpoint' | 'finished';
  previous: DrivingState;
  current: DrivingState;
  /** Frame time that has not yet added up to a step. */
  remainderMs: number;
  heldControls: readonly Control[];
  suggestedControl: Control | null;
  pressControl: (control: Control) => void;
  releaseControl: (control: Control) => void;
  advanceTime: (frameMs: number) => void;
  pauseDrive: () => void;
  resumeDrive: () => void;
}

export type DrivingSession = StoreApi<DrivingSessionState>;

/** One drive of one route. It changes on every frame, so subscribers select what they display. */
export function createDrivingSession(route: Route, hasCheckpoints: boolean): DrivingSession {
  const initialState = createDrivingState(route);
  /** Pressed since the last step, so that a tap shorter than a frame still acts. */
  let pendingControls: Control[] = [];

  function getPhase(before: DrivingState, after: DrivingState) {
    if (after.isFinished) return 'finished';
    const hasReachedCheckpoint =
      countReachedCheckpoints(route, after) > countReachedCheckpoints(route, before);
    return hasCheckpoints && hasReachedCheckpoint ? 'checkpoint' : 'running';
  }

  return createStore<DrivingSessionState>((set, get) => ({
    phase: 'running',
    previous: initialState,
    current: initialState,
    remainderMs: 0,
    heldControls: [],
    suggestedControl: getSuggestedControl(route, initialState),

    pressControl(control) {
      const { phase, heldControls } = get();
      if (phase !== 'running' || heldControls.includes(control)) return;
      pendingControls.push(control);
      set({ heldControls: [...heldControls, control] });
    },

    releaseControl(control) {
      set({ heldControls: get().heldControls.filter((held) => held !== control) });
    },

    advanceTime(frameMs) {
      const session = get();
      if (session.phase !== 'running') return;
      let { previous, current } = session;
      let remainderMs = session.remainderMs + Math.min(frameMs, MAX_FRAME_MS);
      for (; remainderMs >= STEP_MS; remainderMs -= STEP_MS) {
        const input = new Set([...session.heldControls.filter(isHoldControl), ...pendingControls]);
        pendingControls = [];
        previous = current;
        current = stepDriving(route, current, input);
      }
      set({
        previous,
        current,
        remainderMs,
        phase: getPhase(session.current, current),
        suggestedControl: getSuggestedControl(route, current),
      });
    },

    pauseDrive() {
      if (get().phase === 'running') set({ phase: 'paused' });
    },

    resumeDrive() {
      // A control's release is lost when it happens while the app is in the background.
      if (get().phase !== 'finished') set({ phase: 'running', heldControls: [] });
    },
  }));
}
