import Joi from 'joi';

const DAY = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_AND_ZONE = /^T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isDay(text: string): boolean {
  const date = Number(text.slice(-2));
  // Every month has 28 days. Past its last one, `Date` rolls over into the next month.
  return DAY.test(text) && (date <= 28 || new Date(text).getUTCDate() === date);
}

const isInstant = (text: string) => isDay(text.slice(0, 10)) && TIME_AND_ZONE.test(text.slice(10));

const textThat = (passes: (text: string) => boolean, expected: string) =>
  Joi.string().custom((text: string, helpers) =>
    passes(text) ? text : helpers.message({ custom: `{{#label}} must be ${expected}` }),
  );

export const day = textThat(isDay, 'a day such as 2027-01-31');
export const instant = textThat(isInstant, 'an ISO 8601 time with its zone');

/** Any short text: a record may name content that this server does not have. */
export const id = Joi.string().max(128);
export const flag = Joi.boolean();
export const amount = Joi.number().min(0);
export const count = amount.integer();
export const share = amount.max(1);

/** Joi would take a required item to mean that the list cannot be empty. */
export const listOf = (item: Joi.Schema) => Joi.array().items(item.optional());
