import type { Receipt } from '@pista-b/core/api';
import type { Bundle } from '@pista-b/core/course';
import type { Day } from '@pista-b/core/records';
import type { ApiClient } from './api/api-client';
import type { Storage } from './storage/database';

/** Everything outside the app, handed to it by an entry point. Null means "not on offer here". */
export interface World {
  api: ApiClient;
  storage: Storage;
  vault: TokenVault;
  billing: Billing | null;
  google: GoogleSignIn | null;
  documents: Documents;
  reminders: Reminders | null;
  connectivity: Connectivity;
  clock: Clock;
  builtInBundle: Bundle;
  newId(): string;
  onForeground(listener: () => void): Unsubscribe;
}

export type Unsubscribe = () => void;

export interface SavedSignIn {
  userId: string;
  token: string;
}

export interface TokenVault {
  read(): Promise<SavedSignIn | null>;
  write(signIn: SavedSignIn | null): Promise<void>;
}

export type StorePurchase = { state: 'paid'; receipt: Receipt } | { state: 'pending' };

/** An app store's billing for the one Premium product. A call rejects when the store fails. */
export interface Billing {
  /** As the store words it, such as "$9.990". */
  price(): Promise<string>;
  /** Gives the store `accountId` with the purchase. Null when the buyer cancels. */
  buy(accountId: string): Promise<StorePurchase | null>;
  /** Null when the store's account owns no purchase. */
  restore(): Promise<StorePurchase | null>;
  /** Called once the server has granted Premium, and never before. */
  finish(receipt: Receipt): Promise<void>;
}

export interface GoogleSignIn {
  /** Null when the learner backs out. */
  idToken(): Promise<string | null>;
}

export interface PrintedDocument {
  /** The file's name, without an extension. */
  name: string;
  html: string;
}

export interface Documents {
  /** Makes the PDF and shows it where it can be saved or printed. */
  open(document: PrintedDocument): Promise<void>;
  /** False where the system has no share sheet. */
  share(document: PrintedDocument): Promise<boolean>;
  /** Removes the copies that the app keeps, which may bear the learner's name. */
  eraseSaved(): void;
}

export interface Reminders {
  /** Asks for the permission if it has to, and tells whether it was given. */
  allow(): Promise<boolean>;
  setDaily(on: boolean): Promise<void>;
}

/** A hint: only a call to the server shows that it can be reached. */
export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  /** The calendar day of an instant in the device's time zone. */
  dayOf(ms: number): Day;
}
