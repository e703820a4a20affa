import type { PsychoTest } from '../records';

export const PSYCHO_TEST_NAMES: Record<PsychoTest, string> = {
  reaction: 'Reacción',
  pointer: 'Punteado',
  lever: 'Palanca',
};
