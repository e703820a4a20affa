import type { Score, TrialMode } from '@pista-b/core/psychometric';
import type { PsychoAttempt, PsychoTest } from '@pista-b/core/records';
import { useState } from 'react';
import { AppBar, FixedScreen, Loading } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { usePsychometric } from '../../stores/psychometric-store';
import { TestOverview } from './TestOverview';
import { LeverTrial } from './trials/LeverTrial';
import { PointerTrial } from './trials/PointerTrial';
import { ReactionTrial } from './trials/ReactionTrial';
import { useTrialInterruption } from './useTrialInterruption';
import { WarmUpSummary } from './WarmUpSummary';

const TRIALS = { reaction: ReactionTrial, pointer: PointerTrial, lever: LeverTrial };

type Stage =
  | { kind: 'overview'; newAttempt?: PsychoAttempt; wasInterrupted?: boolean }
  | { kind: 'trial'; mode: TrialMode }
  | { kind: 'warmUpSummary' }
  | { kind: 'saving' };

function TestFlow({ test }: { test: PsychoTest }) {
  const saveAttempt = usePsychometric((state) => state.saveAttempt);
  const [stage, setStage] = useState<Stage>({ kind: 'overview' });
  useTrialInterruption(stage.kind === 'trial', () =>
    setStage({ kind: 'overview', wasInterrupted: true }),
  );

  const startWarmUp = () => setStage({ kind: 'trial', mode: 'warmUp' });
  const finishWarmUp = () => setStage({ kind: 'warmUpSummary' });
  const startScoredTrial = () => setStage({ kind: 'trial', mode: 'scored' });

  function finishScoredTrial(score: Score) {
    setStage({ kind: 'saving' });
    void saveAttempt(test, score).then((newAttempt) => setStage({ kind: 'overview', newAttempt }));
  }

  switch (stage.kind) {
    case 'overview':
      return (
        <TestOverview
          test={test}
          newAttempt={stage.newAttempt}
          wasInterrupted={stage.wasInterrupted}
          onStart={startWarmUp}
        />
      );
    case 'trial': {
      const Trial = TRIALS[test];
      return (
        <Trial
          mode={stage.mode}
          onFinish={stage.mode === 'warmUp' ? finishWarmUp : finishScoredTrial}
        />
      );
    }
    case 'warmUpSummary':
      return <WarmUpSummary test={test} onRepeat={startWarmUp} onStart={startScoredTrial} />;
    case 'saving':
      return (
        <FixedScreen header={<AppBar />}>
          <Loading />
        </FixedScreen>
      );
  }
}

export const PsychoTestScreen = ({ route }: ScreenProps<'PsychoTest'>) => (
  <TestFlow key={route.params.test} test={route.params.test} />
);
