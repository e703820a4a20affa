import type { Change, Day, Instant, Mistake } from '../records';

export const SYNC_LIMITS = { changes: 500, bytes: 1_000_000, page: 1000 } as const;

export const PREMIUM_PRODUCT_ID = 'cl.pistab.premium';

export interface User {
  id: string;
  email: string;
  createdAt: Instant;
  premium: boolean;
  premiumSince: Instant | null;
  streakDays: number;
  lastActiveDate: Day | null;
  wheels: number;
  reminderOn: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface PasswordReset extends Credentials {
  code: string;
}

export interface SignIn {
  token: string;
  user: User;
}

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

export interface Rejection {
  kind: string;
  id: string;
  reason: string;
}

export interface SyncReply {
  cursor: string;
  hasMore: boolean;
  records: Change[];
  rejected: Rejection[];
  user: User;
}

export interface Receipt {
  platform: 'ios' | 'android';
  productId: string;
  /** Apple's signed transaction, or Google Play's purchase token. */
  purchaseToken: string;
}

export const TUTOR_MISTAKES_LIMIT = 5;

export interface TutorRequest {
  /** A UUID that becomes the note's id. Repeating it returns the same note at no cost. */
  requestId: string;
  conceptId: string;
  wrongAnswers: Mistake[];
}

export interface TutorReply {
  body: string;
  note: Change<'tutorNote'>;
  user: User;
}

export type ErrorCode =
  | 'invalid_request'
  | 'too_large'
  | 'not_found'
  | 'too_many_tries'
  | 'email_taken'
  | 'wrong_credentials'
  | 'wrong_code'
  | 'google_refused'
  | 'email_unverified'
  | 'signed_out'
  | 'account_deleted'
  | 'cursor_unknown'
  | 'purchase_refused'
  | 'purchase_pending'
  | 'purchase_taken'
  | 'premium_required'
  | 'no_wheels'
  | 'unavailable'
  | 'internal';

export interface ErrorReply {
  error: { code: ErrorCode; message: string };
}
