import Joi from 'joi';

export type Variables = Record<string, string | undefined>;

/** Reads a group of environment variables, and names every one that is wrong. Empty means unset. */
export function readVariables<Group>(
  variables: Variables,
  schemas: Record<keyof Group, Joi.Schema>,
): Group {
  const given = Object.entries(variables).filter(([name, value]) => name in schemas && value);
  const result = Joi.object<Group>(schemas).validate(Object.fromEntries(given), {
    abortEarly: false,
    errors: { wrap: { label: false } },
    messages: { 'any.custom': '{#label} cannot be used: {#error.message}' },
  });
  if (result.error) throw new Error(`${result.error.message}. See .env.example.`);
  return result.value;
}

export const commaList = (readItem: (item: string) => unknown = (item) => item) =>
  Joi.string().custom((list: string) =>
    list
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean)
      .map(readItem),
  );
