import { LeverBoard } from './LeverBoard';
import { LeverPads } from './LeverPads';
import { useErrorHaptic, useTrialFinish } from './trial-effects';
import { TrialLayout, type TrialProps, type TrialStatus } from './TrialLayout';
import { useLeverTrial } from './useLeverTrial';

const STATUSES = {
  onTrack: { label: 'Avanza a la meta', tone: 'neutral', icon: 'flag-outline' },
  offTrack: { label: 'Vuelve al camino', tone: 'danger', icon: 'close-circle-outline' },
} satisfies Record<string, TrialStatus>;

export function LeverTrial({ mode, onFinish }: TrialProps) {
  const { clock, errorCount, isFinished, getScore, ...board } = useLeverTrial(mode);
  useErrorHaptic(errorCount);
  useTrialFinish(isFinished, () => onFinish(getScore()));

  return (
    <TrialLayout
      test="lever"
      mode={mode}
      stats={[clock.timeStat, { label: 'Errores', value: String(errorCount) }]}
      status={clock.countdownStatus ?? (board.isOffTrack ? STATUSES.offTrack : STATUSES.onTrack)}
      renderBoard={(boardPixels) => <LeverBoard boardPixels={boardPixels} {...board} />}
      controls={
        <LeverPads stylusX={board.stylusX} stylusY={board.stylusY} elapsedMs={clock.elapsedMs} />
      }
    />
  );
}
