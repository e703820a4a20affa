const MAX_DEPTH = 8;
const MAX_CHARACTERS = 16_000;
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;

/** JSON can carry NUL and half of a surrogate pair, but a database's UTF-8 text cannot. */
export const isStorableText = (text: string) => !NUL_OR_LONE_SURROGATE.test(text);

export const isObject = (json: unknown): json is Record<string, unknown> =>
  typeof json === 'object' && json !== null;

/** Why parsed JSON could not be stored and read back the same, or null if it can. */
export function storageFault(json: unknown): string | null {
  let characters = 0;

  function visit(value: unknown, depth: number): string | null {
    characters += typeof value === 'string' ? value.length : 1;
    if (characters > MAX_CHARACTERS) return `holds more than ${MAX_CHARACTERS} characters`;
    if (typeof value === 'string') {
      return isStorableText(value) ? null : 'holds a NUL character or a lone surrogate';
    }
    if (value === Infinity || value === -Infinity) return 'holds a number that is out of range';
    if (!isObject(value)) return null;
    if (depth > MAX_DEPTH) return `is nested more than ${MAX_DEPTH} levels deep`;

    for (const key in value) {
      if (key === '__proto__') return 'holds a field named __proto__';
      const fault = visit(key, depth) ?? visit(value[key], depth + 1);
      if (fault) return fault;
    }
    return null;
  }
  return visit(json, 1);
}
