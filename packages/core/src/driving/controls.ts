import type { Side } from './route';

/** These act for as long as they are held. The other controls act once for each press. */
const HOLD_CONTROLS = ['accelerate', 'brake', 'steerLeft', 'steerRight'] as const;

export type Control =
  (typeof HOLD_CONTROLS)[number] | 'indicatorLeft' | 'indicatorRight' | 'laneLeft' | 'laneRight';

/** The controls that act during one step. */
export type ControlInput = ReadonlySet<Control>;

export const STEER_CONTROLS = { left: 'steerLeft', right: 'steerRight' } as const;
export const INDICATOR_CONTROLS = { left: 'indicatorLeft', right: 'indicatorRight' } as const;
export const LANE_CONTROLS = { left: 'laneLeft', right: 'laneRight' } as const;

export const isHoldControl = (control: Control) => HOLD_CONTROLS.some((held) => held === control);

/** The side that `input` selects from a pair of controls. Both together cancel out. */
export function getSelectedSide(input: ControlInput, pair: Record<Side, Control>): Side | null {
  if (input.has(pair.left) === input.has(pair.right)) return null;
  return input.has(pair.left) ? 'left' : 'right';
}
