import { PSYCHO_TEST_NAMES } from '@pista-b/core/psychometric';
import type { PsychoAttempt, PsychoTest } from '@pista-b/core/records';
import { AppBar, Notice, Screen, Text } from '../../components/ui';
import { usePsychoAttempts } from '../../stores/psychometric-store';
import { Instructions } from './Instructions';
import { AttemptHistory } from './results/AttemptHistory';
import { ResultCard } from './results/ResultCard';
import { StartFooter } from './StartFooter';
import { PRACTICE_DISCLAIMER } from './test-content';

interface Props {
  test: PsychoTest;
  /** The attempt just finished. Without it, the newest stored attempt is shown. */
  newAttempt?: PsychoAttempt;
  wasInterrupted?: boolean;
  onStart: () => void;
}

export function TestOverview({ test, newAttempt, wasInterrupted, onStart }: Props) {
  const attempts = usePsychoAttempts(test);
  const lastAttempt = newAttempt ?? attempts.at(-1);
  return (
    <Screen
      header={<AppBar title={PSYCHO_TEST_NAMES[test]} />}
      footer={
        <StartFooter
          test={test}
          label={lastAttempt ? 'Intentar de nuevo' : 'Comenzar calentamiento'}
          onStart={onStart}
        />
      }
    >
      {wasInterrupted && (
        <Notice
          tone="primary"
          title="Test interrumpido"
          detail="No cuenta como intento. Comienza de nuevo cuando quieras."
        />
      )}
      {lastAttempt && (
        <>
          <ResultCard attempt={lastAttempt} />
          <Text variant="small" tone="neutral">
            {PRACTICE_DISCLAIMER}
          </Text>
          <AttemptHistory test={test} attempts={attempts} />
        </>
      )}
      <Instructions test={test} />
    </Screen>
  );
}
