import type { NoticeProps } from '../../components/ui';
import type { AccountProblem } from '../../stores/account-store';
import { problemNotice } from '../../text/problems';

const TUTOR_NOTICES: Partial<Record<AccountProblem, NoticeProps>> = {
  premium_required: {
    tone: 'primary',
    title: 'El tutor es parte de Premium',
    detail: 'Tus ruedas siguen guardadas.',
  },
  unavailable: {
    title: 'El tutor no está disponible',
    detail: 'No perdiste tu rueda. Inténtalo de nuevo en unos minutos.',
  },
  not_found: {
    title: 'El tutor aún no conoce este concepto',
    detail: 'No perdiste tu rueda. Por ahora, repasa su página.',
  },
};

export const getTutorNotice = (problem: AccountProblem) =>
  TUTOR_NOTICES[problem] ?? problemNotice(problem);
