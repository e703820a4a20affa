import { getReactionScore, REACTION_RULES, type ReactionOutcome } from '@pista-b/core/psychometric';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatMilliseconds } from '../results/measure-formats';
import { BrakePedal } from './BrakePedal';
import { TrafficLight } from './drawings';
import { useErrorHaptic, useTrialFinish } from './trial-effects';
import { TrialLayout, type TrialProps, type TrialStatus } from './TrialLayout';
import { useReactionTrial } from './useReactionTrial';

function getStatus(outcome: ReactionOutcome | null): TrialStatus {
  if (!outcome) return { label: 'Frena con la luz roja', tone: 'neutral', icon: 'eye-outline' };
  if (outcome.kind === 'hit') {
    return {
      label: formatMilliseconds(outcome.reactionMs),
      tone: 'primary',
      icon: 'timer-outline',
    };
  }
  const label = outcome.kind === 'falseStart' ? 'Te adelantaste' : 'No frenaste a tiempo';
  return { label, tone: 'danger', icon: 'close-circle-outline' };
}

export function ReactionTrial({ mode, onFinish }: TrialProps) {
  const { state, stimulusOpacity, pressBrake } = useReactionTrial(mode);
  const { phase, reactionTimesMs, requiredHits, errorCount } = state;
  const outcome = phase.kind === 'feedback' ? phase.outcome : null;
  const stimulusStyle = useAnimatedStyle(() => ({ opacity: stimulusOpacity.get() }));
  useErrorHaptic(errorCount);
  useTrialFinish(phase.kind === 'finished', () => onFinish(getReactionScore(state)));

  return (
    <TrialLayout
      test="reaction"
      mode={mode}
      stats={[
        { label: 'Aciertos', value: `${reactionTimesMs.length} de ${requiredHits}` },
        { label: 'Errores', value: `${errorCount} de ${REACTION_RULES.errorLimit}` },
      ]}
      status={getStatus(outcome)}
      renderBoard={() => (
        <>
          <TrafficLight activeLamp={outcome ? undefined : 'green'} />
          <Animated.View testID="stimulus" style={[StyleSheet.absoluteFill, stimulusStyle]}>
            <TrafficLight activeLamp="red" />
          </Animated.View>
        </>
      )}
      controls={<BrakePedal onPress={pressBrake} />}
    />
  );
}
