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
} from '@pista-b/core/api';
import { useState } from 'react';

const PASSWORD_FAULTS = {
  short: `Usa al menos ${PASSWORD_MIN_CHARACTERS} caracteres.`,
  long: `Usa hasta ${PASSWORD_MAX_BYTES} caracteres; las tildes y la ñ cuentan doble.`,
};

const RULES = {
  email: {
    clean: cleanEmail,
    faultIn: (email: string) =>
      isEmail(email) ? undefined : 'Escribe un correo como nombre@ejemplo.cl.',
    input: { label: 'Correo', inputMode: 'email', autoComplete: 'email' },
  },
  password: {
    clean: cleanPassword,
    faultIn(password: string) {
      const fault = passwordFault(password);
      return fault ? PASSWORD_FAULTS[fault] : undefined;
    },
    input: { label: 'Contraseña', secret: true, autoComplete: 'current-password' },
  },
  code: {
    clean: cleanCode,
    faultIn: (code: string) =>
      isCode(code) ? undefined : `El código tiene ${CODE_DIGITS} dígitos.`,
    input: { label: 'Código', inputMode: 'numeric', autoComplete: 'one-time-code' },
  },
} as const;

export const NEW_PASSWORD = {
  autoComplete: 'new-password',
  hint: `Mínimo ${PASSWORD_MIN_CHARACTERS} caracteres.`,
} as const;

/** One input of a sign-in form. Its error shows only after a first `check`. */
export function useAuthField(name: keyof typeof RULES, initial = '') {
  const rule = RULES[name];
  const [typed, setTyped] = useState(initial);
  const [checked, setChecked] = useState(false);
  const value = rule.clean(typed);
  const fault = rule.faultIn(value);
  return {
    value,
    check: () => {
      setChecked(true);
      return fault === undefined;
    },
    props: {
      ...rule.input,
      value: typed,
      onChangeText: setTyped,
      error: checked ? fault : undefined,
      autoCapitalize: 'none',
      autoCorrect: false,
    },
  } as const;
}

/** Checks every field, so that all their errors show at once. */
export const allValid = (...fields: { check: () => boolean }[]) =>
  fields.map(({ check }) => check()).every(Boolean);
