export { PSYCHO_TEST_NAMES } from './names';
export { meetsPassMark } from './pass-marks';
