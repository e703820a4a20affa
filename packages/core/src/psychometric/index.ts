export { findBestAttempt } from './best-attempt';
export * from './lever-tracks';
export { PSYCHO_TEST_NAMES } from './names';
export * from './pass-marks';
export { BOARD_SIZE, offsetPoint, type Point, type TrialMode } from './trial';
export * from './trial-lever';
export * from './trial-pointer';
export * from './trial-reaction';
