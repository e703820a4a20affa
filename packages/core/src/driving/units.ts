/** The simulation's fixed time step. */
export const STEP_MS = 20;
export const STEP_SECONDS = STEP_MS / 1000;

export const convertToKmh = (metresPerSecond: number) => metresPerSecond * 3.6;

export const convertFromKmh = (kmh: number) => kmh / 3.6;
