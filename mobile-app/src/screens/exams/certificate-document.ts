import type { ExamAttempt } from '@pista-b/core/records';
import { html, printedPage } from '../../components/documents/printed-page';
import { formatDay } from '../../text/formats';
import { colors } from '../../theme';
import { formatScore } from './exam-text';

/** The wording shared by the on-screen preview and the PDF. `typedName` may be blank. */
export function getCertificateText(attempt: ExamAttempt, typedName: string) {
  const name = typedName.trim();
  return {
    title: 'Certificado de preparación',
    headline: name || '¡Lo lograste!',
    statement: name
      ? 'completó su preparación para la licencia clase B y aprobó el Examen Final de la app Pista B.'
      : 'Completaste tu preparación para la licencia clase B y aprobaste el Examen Final de la app Pista B.',
    details: [
      { label: 'Puntaje', value: formatScore(attempt) },
      { label: 'Fecha', value: formatDay(attempt.day) },
    ],
    warning: 'No es un documento oficial: no autoriza a conducir ni sirve para ningún trámite.',
  };
}

export function createCertificateDocument(attempt: ExamAttempt, typedName: string) {
  const { title, headline, statement, details, warning } = getCertificateText(attempt, typedName);
  const body = html`
    <style>
      main {
        margin: 36pt 0 24pt;
        padding: 44pt 36pt;
        border: 1.5pt solid ${colors.primaryLight};
        border-radius: 16pt;
      }
      main h1 {
        margin: 0;
        font-size: 15pt;
        color: ${colors.primary};
      }
      .headline {
        margin: 28pt 0 10pt;
        font-size: 32pt;
        font-weight: 700;
        line-height: 1.15;
      }
      .statement {
        margin: 0;
        font-size: 15pt;
      }
      dl {
        display: flex;
        gap: 48pt;
        margin: 36pt 0 0;
      }
      dd {
        margin: 0;
        font-size: 16pt;
        font-weight: 700;
      }
    </style>
    <main>
      <h1>${title}</h1>
      <p class="headline">${headline}</p>
      <p class="statement">${statement}</p>
      <dl>
        ${details.map(
          ({ label, value }) =>
            html`<div>
              <dt class="soft">${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>
    </main>
    <strong>${warning}</strong>
  `;
  return { name: `certificado-pista-b-${attempt.day}`, html: printedPage(title, body) };
}
