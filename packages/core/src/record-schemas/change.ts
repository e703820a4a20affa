import Joi from 'joi';

import type { Change } from '../records';
import { DATA_FIELDS } from './data';
import { id, instant } from './fields';
import { isObject, storageFault } from './storable';

/** Nothing is converted or dropped, so the extra fields of a newer app survive an older server. */
const AS_SENT: Joi.ValidationOptions = { convert: false, allowUnknown: true, presence: 'required' };

const schemaOf = (fields: Joi.SchemaMap) =>
  Joi.object<Change>(fields).label('record').prefs(AS_SENT);

const SCHEMAS = new Map<unknown, Joi.ObjectSchema<Change>>(
  Object.entries<Joi.SchemaMap>(DATA_FIELDS).map(([kind, fields]) => [
    kind,
    schemaOf({ id, updatedAt: instant, data: Joi.object(fields) }),
  ]),
);

const KIND_SCHEMA = schemaOf({ kind: Joi.valid(...SCHEMAS.keys()) });

/** Checks one record of parsed JSON against its kind's schema. */
export function checkChange(json: unknown): { change: Change } | { reason: string } {
  const fault = storageFault(json);
  if (fault) return { reason: `"record" ${fault}` };

  const result = (SCHEMAS.get(isObject(json) && json.kind) ?? KIND_SCHEMA).validate(json);
  return result.error ? { reason: result.error.message } : { change: result.value };
}
