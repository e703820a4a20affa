import { getViolationTitle, type Route } from '@pista-b/core/driving';
import { type PracticalReport, ROUTE_COUNT } from '@pista-b/core/progress';
import type { RouteRun } from '@pista-b/core/records';
import { html, printedPage } from '../../components/documents/printed-page';
import { formatDay, formatMinutes } from '../../text/formats';
import { SCORING_RULE } from './scoring-rule';

const TITLE = 'Informe de examen práctico';

export const describeVerdict = ({ passed }: PracticalReport) =>
  passed ? 'Examen aprobado' : 'Examen reprobado';

export const describeTotals = ({ passedCount, averageScore }: PracticalReport) =>
  `${passedCount} de ${ROUTE_COUNT} rutas aprobadas. Promedio: ${averageScore} puntos por ruta rendida.`;

export const describeViolations = ({ violations }: RouteRun) =>
  violations.length === 0
    ? ['Sin faltas']
    : violations.map(({ type, at }) => `${getViolationTitle(type)} (${formatMinutes(at)})`);

const createResultCells = (run: RouteRun | undefined) =>
  run
    ? html`<td>${run.score}</td>
        <td class="${run.passed ? 'passed' : 'failed'}">
          ${run.passed ? 'Aprobada' : 'Reprobada'}
        </td>
        <td>${describeViolations(run).map((line) => html`<div>${line}</div>`)}</td>`
    : html`<td></td>
        <td class="soft" colspan="2">No rendida</td>`;

export function createReportDocument(
  report: PracticalReport,
  routes: readonly Route[],
  email: string | undefined,
) {
  const rows = routes.map(
    ({ id, title }) =>
      html`<tr>
        <td>${id}. ${title}</td>
        ${createResultCells(report.runs.find(({ routeId }) => routeId === id))}
      </tr>`,
  );
  const body = html`<h1>${TITLE}</h1>
    <p class="soft">${[formatDay(report.day), email].filter(Boolean).join(' · ')}</p>
    <h2 class="${report.passed ? 'passed' : 'failed'}">${describeVerdict(report)}</h2>
    <p>${describeTotals(report)}</p>
    <table>
      <thead>
        <tr>
          <th>Ruta</th>
          <th>Puntos</th>
          <th>Resultado</th>
          <th>Faltas</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <p class="soft">
      Es el resultado de una simulación, y su puntaje no es el del examen municipal. ${SCORING_RULE}
    </p>`;
  return { name: `informe-examen-practico-${report.day}`, html: printedPage(TITLE, body) };
}
