import { ApiError } from '../api-error';
import type { TriesRepository } from '../repositories/tries.repository';
import { HOUR, MINUTE, type Clock } from '../time';

const ALLOWANCES = {
  password: { tries: 10, windowMs: 15 * MINUTE, what: 'wrong passwords' },
  codeRequest: { tries: 5, windowMs: HOUR, what: 'codes requested' },
  // Each new code brings its own five tries, so guessing is also capped across codes.
  codeGuess: { tries: 20, windowMs: 24 * HOUR, what: 'wrong codes' },
};

type Action = keyof typeof ALLOWANCES;

/** Limits per e-mail address, which every instance shares and no change of network escapes. */
export class TriesService {
  constructor(
    private readonly tries: TriesRepository,
    private readonly now: Clock,
  ) {}

  /** Counts a try before it is judged, so that parallel guesses cannot outrun the count. */
  async spend(email: string, action: Action): Promise<void> {
    const { tries, windowMs, what } = ALLOWANCES[action];
    const at = new Date(this.now());
    const expiresAt = new Date(at.getTime() + windowMs);
    if ((await this.tries.count({ email, action, at, expiresAt })) > tries) {
      throw new ApiError('too_many_tries', `Too many ${what} for this e-mail. Try again later.`);
    }
  }

  forgive(email: string, action: Action): Promise<void> {
    return this.tries.forget(email, action);
  }

  forgetExpired(): Promise<void> {
    return this.tries.forgetExpired(new Date(this.now()));
  }
}
