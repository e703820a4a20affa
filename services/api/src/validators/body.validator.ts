import Joi from 'joi';

import { ApiError } from '../api-error';

/** Makes the reader of a request body. Fields that it does not name are dropped. */
export function bodyReader<Body>(fields: Record<keyof Body, Joi.Schema>) {
  const schema = Joi.object<Body>(fields)
    .label('body')
    .prefs({ presence: 'required', stripUnknown: { objects: true } });

  return (body: unknown): Body => {
    if (body === undefined) {
      throw new ApiError('invalid_request', 'The request needs a body of type application/json.');
    }
    const result = schema.validate(body);
    if (result.error) throw new ApiError('invalid_request', `${result.error.message}.`);
    return result.value;
  };
}
