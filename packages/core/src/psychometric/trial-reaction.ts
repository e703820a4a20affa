import { sumOf } from '../lists';
import type { Random } from '../random';
import type { Score } from './pass-marks';
import { divideOrZero, type TrialMode } from './trial';

export const REACTION_RULES = {
  requiredHits: { warmUp: 2, scored: 10 },
  /** An error repeats its stimulus, so without this limit repeated guessing would pass. */
  errorLimit: 4,
  minDelayMs: 1500,
  maxDelayMs: 4000,
  /** A faster press anticipated the stimulus and is a false start. */
  minReactionMs: 100,
  responseTimeoutMs: 2000,
} as const;

export type ReactionOutcome =
  { kind: 'hit'; reactionMs: number } | { kind: 'falseStart' } | { kind: 'timeout' };

export type ReactionPhase =
  | { kind: 'waiting' }
  | { kind: 'stimulus'; paintedAtMs: number }
  | { kind: 'feedback'; outcome: ReactionOutcome }
  | { kind: 'finished' };

export interface ReactionState {
  phase: ReactionPhase;
  requiredHits: number;
  reactionTimesMs: readonly number[];
  errorCount: number;
}

/** Every `atMs` must come from the same monotonic clock. */
export type ReactionEvent =
  | { kind: 'stimulusPainted'; atMs: number }
  | { kind: 'brakePressed'; atMs: number }
  | { kind: 'responseTimedOut' }
  | { kind: 'feedbackEnded' };

export const createReactionState = (mode: TrialMode): ReactionState => ({
  phase: { kind: 'waiting' },
  requiredHits: REACTION_RULES.requiredHits[mode],
  reactionTimesMs: [],
  errorCount: 0,
});

export function drawStimulusDelayMs(random: Random) {
  const { minDelayMs, maxDelayMs } = REACTION_RULES;
  return minDelayMs + random() * (maxDelayMs - minDelayMs);
}

function classifyReaction(reactionMs: number): ReactionOutcome {
  if (reactionMs < REACTION_RULES.minReactionMs) return { kind: 'falseStart' };
  if (reactionMs > REACTION_RULES.responseTimeoutMs) return { kind: 'timeout' };
  return { kind: 'hit', reactionMs };
}

function recordOutcome(state: ReactionState, outcome: ReactionOutcome): ReactionState {
  const phase: ReactionPhase = { kind: 'feedback', outcome };
  return outcome.kind === 'hit'
    ? { ...state, phase, reactionTimesMs: [...state.reactionTimesMs, outcome.reactionMs] }
    : { ...state, phase, errorCount: state.errorCount + 1 };
}

const isComplete = ({ reactionTimesMs, requiredHits, errorCount }: ReactionState) =>
  reactionTimesMs.length >= requiredHits || errorCount >= REACTION_RULES.errorLimit;

/** An event that does not apply to the current phase leaves `state` unchanged. */
export function applyReactionEvent(state: ReactionState, event: ReactionEvent): ReactionState {
  const { phase } = state;
  switch (event.kind) {
    case 'stimulusPainted':
      if (phase.kind !== 'waiting') return state;
      return { ...state, phase: { kind: 'stimulus', paintedAtMs: event.atMs } };
    case 'brakePressed':
      if (phase.kind === 'waiting') return recordOutcome(state, { kind: 'falseStart' });
      if (phase.kind !== 'stimulus') return state;
      return recordOutcome(state, classifyReaction(event.atMs - phase.paintedAtMs));
    case 'responseTimedOut':
      if (phase.kind !== 'stimulus') return state;
      return recordOutcome(state, { kind: 'timeout' });
    case 'feedbackEnded':
      if (phase.kind !== 'feedback') return state;
      return { ...state, phase: { kind: isComplete(state) ? 'finished' : 'waiting' } };
  }
}

export function getReactionScore({ reactionTimesMs, errorCount }: ReactionState): Score {
  const hits = reactionTimesMs.length;
  const totalMs = sumOf(reactionTimesMs, (reactionMs) => reactionMs);
  return {
    meanMs: Math.round(divideOrZero(totalMs, hits)),
    errors: errorCount,
    accuracy: divideOrZero(hits, hits + errorCount),
    hits,
  };
}
