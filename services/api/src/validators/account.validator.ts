import {
  cleanCode,
  cleanEmail,
  cleanPassword,
  CODE_DIGITS,
  isCode,
  isEmail,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_CHARACTERS,
  passwordFault,
  type Credentials,
  type PasswordReset,
} from '@pista-b/core/api';
import Joi from 'joi';

import { bodyReader } from './body.validator';

const must =
  (passes: (text: string) => boolean, rule: string): Joi.CustomValidator<string> =>
  (text, helpers) =>
    passes(text) ? text : helpers.message({ custom: `{{#label}} must ${rule}` });

const email = Joi.string().custom(cleanEmail).custom(must(isEmail, 'be an e-mail address'));

const code = Joi.string()
  .custom(cleanCode)
  .custom(must(isCode, `have ${CODE_DIGITS} digits`));

const password = Joi.string()
  .custom(cleanPassword)
  .custom(must((text) => passwordFault(text) !== 'long', `fit in ${PASSWORD_MAX_BYTES} bytes`));

const newPassword = password.custom(
  must((text) => !passwordFault(text), `have at least ${PASSWORD_MIN_CHARACTERS} characters`),
);

export const readNewCredentials = bodyReader<Credentials>({ email, password: newPassword });
export const readCredentials = bodyReader<Credentials>({ email, password });
export const readGoogleToken = bodyReader<{ idToken: string }>({ idToken: Joi.string() });
export const readCodeRequest = bodyReader<{ email: string }>({ email });
export const readPasswordReset = bodyReader<PasswordReset>({ email, code, password: newPassword });
