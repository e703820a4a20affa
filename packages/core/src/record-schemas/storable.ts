const MAX_DEPTH = 8;
const MAX_CHARACTERS = 16_000;
const LONE_SURROGATE = /\p{Surrogate}/u;

/** JSON can carry NUL and half of a surrogate pair, but a database's UTF-8 text cannot. */
export const isStorableText = (text: string) => !text.includes('\0') && !LONE_SURROGATE.test(text);

function faultWithin(value: unknown, depth: number): string | null {
  if (typeof value === 'string') {
    return isStorableText(value) ? null : 'holds a NUL character or a lone surrogate';
  }
  if (typeof value === 'number') {
    return Number.isFinite(value) ? null : 'holds a number that is out of range';
  }
  if (typeof value !== 'object' || value === null) return null;
  if (depth > MAX_DEPTH) return `is nested more than ${MAX_DEPTH} levels deep`;

  for (const [key, inner] of Object.entries(value)) {
    const fault = faultWithin(key, depth) ?? faultWithin(inner, depth + 1);
    if (fault) return fault;
  }
  return null;
}

/** Why parsed JSON could not be stored and read back the same, or null if it can. */
export function storageFault(json: unknown): string | null {
  const fault = faultWithin(json, 1);
  if (fault) return fault;
  const fits = JSON.stringify(json).length <= MAX_CHARACTERS;
  return fits ? null : `is longer than ${MAX_CHARACTERS} characters`;
}
