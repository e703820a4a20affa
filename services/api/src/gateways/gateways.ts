export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface GoogleIdentity {
  googleId: string;
  email: string;
  /** Google runs this mailbox. Of any other it knows only who held it once. */
  hostedByGoogle: boolean;
}

export interface GoogleSignIn {
  /** Null when the token is not Google's, not for this app, or has no verified address. */
  identify(idToken: string): Promise<GoogleIdentity | null>;
}

export interface Purchase {
  purchaseId: string;
  /** The account that the app named when buying, if it named one. */
  buyerId?: string;
  acknowledged: boolean;
}

export interface Refund {
  purchaseId: string;
  reversed: boolean;
  decidedAt: Date;
}

export type Verdict =
  | { state: 'purchased'; purchase: Purchase }
  | { state: 'refunded'; refund: Refund }
  | { state: 'pending' }
  | { state: 'unknown' };

interface Store {
  /** What the store says of this token as a purchase of Premium. */
  verify(purchaseToken: string): Promise<Verdict>;
}

export interface AppStore extends Store {
  /** Null when Apple did not sign it. Most notifications carry no refund. */
  readNotification(signedPayload: string): Promise<{ refund?: Refund } | null>;
}

export interface PlayStore extends Store {
  acknowledge(purchaseId: string): Promise<void>;
  recentRefunds(): Promise<Refund[]>;
}

export interface Stores {
  ios?: AppStore;
  android?: PlayStore;
}

export interface Prompt {
  instructions: string;
  material: string;
}

export interface TutorModel {
  complete(prompt: Prompt): Promise<string>;
}

/** The outside world. A missing gateway turns only its own feature off. */
export interface Gateways {
  mailer?: Mailer;
  google?: GoogleSignIn;
  stores: Stores;
  model?: TutorModel;
}
