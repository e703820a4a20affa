import type { NoticeProps } from '../components/ui';
import type { AccountProblem } from '../stores/account-store';

const NOTICES: Partial<Record<AccountProblem, NoticeProps>> = {
  offline: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title: 'Sin conexión',
    detail: 'Revisa tu internet e inténtalo de nuevo.',
  },
  storage: {
    title: 'No pudimos guardar en este teléfono',
    detail: 'Libera algo de espacio e inténtalo de nuevo.',
  },
  too_many_tries: {
    title: 'Demasiados intentos',
    detail: 'Espera unos minutos y vuelve a probar.',
  },
  email_taken: {
    title: 'Ese correo ya tiene una cuenta',
    detail: 'Inicia sesión, o recupera tu contraseña si la olvidaste.',
  },
  wrong_credentials: { title: 'El correo o la contraseña no coinciden' },
  wrong_code: { title: 'El código no es válido o ya venció', detail: 'Revísalo o pide uno nuevo.' },
  google_refused: {
    title: 'No pudimos entrar con Google',
    detail: 'Inténtalo de nuevo o usa tu correo.',
  },
  email_unverified: {
    title: 'Primero confirma que ese correo es tuyo',
    detail: 'Usa «Olvidé mi contraseña» para recibir un código. Después podrás entrar con Google.',
  },
  signed_out: {
    tone: 'primary',
    title: 'Tu sesión terminó',
    detail: 'Vuelve a entrar: tu avance sigue guardado.',
  },
  account_deleted: { tone: 'primary', title: 'Tu cuenta y sus datos fueron eliminados' },
  purchase_refused: {
    title: 'La tienda no reconoce esta compra',
    detail: 'Puede haber sido reembolsada. Revisa tu historial de compras en la tienda.',
  },
  purchase_taken: {
    title: 'Esta compra pertenece a otra cuenta',
    detail: 'Entra con la cuenta de Pista B con la que compraste.',
  },
  premium_required: { tone: 'primary', title: 'Esto es parte de Premium' },
  no_wheels: {
    tone: 'warning',
    title: 'No te quedan ruedas',
    detail: 'Ganas una por cada sesión de preguntas que completas.',
  },
  unavailable: {
    title: 'El servicio no está disponible',
    detail: 'Inténtalo de nuevo en unos minutos.',
  },
};

const UNEXPECTED: NoticeProps = {
  title: 'Algo falló de nuestro lado',
  detail: 'Inténtalo de nuevo.',
};

export const problemNotice = (problem: AccountProblem) => NOTICES[problem] ?? UNEXPECTED;
