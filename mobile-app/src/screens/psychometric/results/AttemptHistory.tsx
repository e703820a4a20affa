import { meetsPassMark, PASS_MARKS } from '@pista-b/core/psychometric';
import type { PsychoAttempt, PsychoTest } from '@pista-b/core/records';
import { ListCard, ListRow, NumberTile, Section } from '../../../components/ui';
import { formatDayOfYear } from '../../../text/formats';
import { HistoryChart } from './HistoryChart';
import { formatAttempt } from './measure-formats';
import { VerdictIcon } from './Verdict';

const MAX_ATTEMPTS_SHOWN = 8;

interface Props {
  test: PsychoTest;
  attempts: readonly PsychoAttempt[];
}

export function AttemptHistory({ test, attempts }: Props) {
  const recentAttempts = attempts
    .map((attempt, index) => ({ ...attempt, number: index + 1 }))
    .slice(-MAX_ATTEMPTS_SHOWN);
  return (
    <Section title="Tus últimos intentos">
      <HistoryChart attempts={recentAttempts} limit={PASS_MARKS[test][0]} />
      <ListCard>
        {[...recentAttempts].reverse().map((attempt) => (
          <ListRow
            key={attempt.number}
            leading={<NumberTile number={attempt.number} tone="neutral" />}
            title={formatAttempt(attempt)}
            subtitle={formatDayOfYear(attempt.day)}
            trailing={<VerdictIcon isMet={meetsPassMark(attempt)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
