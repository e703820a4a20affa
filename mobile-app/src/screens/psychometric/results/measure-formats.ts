import { getMeasuredValue, type Limit, type Measure } from '@pista-b/core/psychometric';
import type { PsychoAttempt } from '@pista-b/core/records';
import { counted } from '@pista-b/core/text';
import { formatNumber } from '../../../text/formats';

export const formatMilliseconds = (ms: number) => `${formatNumber(ms)} ms`;
const formatSeconds = (ms: number) => `${formatNumber(ms / 1000, ms % 1000 === 0 ? 0 : 2)} s`;
const formatPercent = (ratio: number) => `${Math.floor(Math.round(ratio * 1000) / 10)}%`;

export const MEASURES: Record<Measure, { label: string; format: (value: number) => string }> = {
  meanMs: { label: 'Tiempo promedio', format: formatMilliseconds },
  hits: { label: 'Aciertos', format: formatNumber },
  errors: { label: 'Errores', format: formatNumber },
  accuracy: { label: 'Precisión', format: formatPercent },
  contactMs: { label: 'Tiempo de contacto', format: formatSeconds },
  errorMs: { label: 'Tiempo fuera', format: formatSeconds },
  covered: { label: 'Recorrido', format: formatPercent },
  durationMs: { label: 'Duración', format: formatSeconds },
};

export function formatMeasure(attempt: PsychoAttempt, measure: Measure) {
  const value = getMeasuredValue(attempt, measure);
  return value === undefined ? 'Sin dato' : MEASURES[measure].format(value);
}

/** "máx. 430 ms" */
export const formatLimit = ({ measure, bound, value }: Limit) =>
  `${bound === 'atMost' ? 'máx.' : 'mín.'} ${MEASURES[measure].format(value)}`;

/** The main figure of `attempt`, such as "312 ms" or "38 aciertos". */
export function formatAttempt({ test, meanMs, errors, hits, covered = 1 }: PsychoAttempt) {
  switch (test) {
    case 'reaction':
      return hits === 0 ? 'Sin aciertos' : formatMilliseconds(meanMs);
    case 'pointer':
      return counted(hits ?? 0, 'acierto');
    case 'lever':
      return covered < 1
        ? `${formatPercent(covered)} recorrido`
        : counted(errors, 'error', 'errores');
  }
}
