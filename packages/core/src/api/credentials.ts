/** The rules for what people type to sign in, shared by the forms and the server. */

export const PASSWORD_MIN_CHARACTERS = 8;
/** bcrypt ignores whatever follows. */
export const PASSWORD_MAX_BYTES = 72;
export const CODE_DIGITS = 6;
const EMAIL_MAX_CHARACTERS = 254;
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9áéíóúüñ-]+\.)+[a-z0-9-]{2,}$/;

export const cleanEmail = (typed: string) => typed.trim().toLowerCase().normalize('NFC');

/** Keyboards differ in whether "ñ" is one code point or two. */
export const cleanPassword = (typed: string) => typed.normalize('NFC');

export const cleanCode = (typed: string) => typed.replace(/[\s-]/g, '');

export const isEmail = (email: string) => email.length <= EMAIL_MAX_CHARACTERS && EMAIL.test(email);

export const isCode = (code: string) => code.length === CODE_DIGITS && /^\d+$/.test(code);

export function passwordFault(password: string): 'short' | 'long' | null {
  if (Array.from(password).length < PASSWORD_MIN_CHARACTERS) return 'short';
  return new TextEncoder().encode(password).length > PASSWORD_MAX_BYTES ? 'long' : null;
}
