import type { ErrorCode } from '@pista-b/core/api';

/** Why a call failed. A timeout is `offline` too: the learner can do the same about both. */
export type Problem = ErrorCode | 'offline';

export type Outcome<Data> = { ok: true; data: Data } | { ok: false; problem: Problem };

export type SignOutReason = Extract<Problem, 'signed_out' | 'account_deleted'>;
