import { sortedBy } from '../lists';

/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The same text always gives the same sequence, on every device and in every release. */
export function seeded(seed: string): Random {
  let state = 0x811c9dc5;
  for (let i = 0; i < seed.length; i++) state = Math.imul(state ^ seed.charCodeAt(i), 0x01000193);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

export const shuffled = <T>(items: readonly T[], random: Random): T[] => sortedBy(items, random);
