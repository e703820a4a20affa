import { createHmac, randomInt, type KeyObject } from 'node:crypto';

import { CODE_DIGITS } from '@pista-b/core/api';

import { ApiError, notSetUp } from '../api-error';
import type { Mail, Mailer } from '../gateways/gateways';
import type { Account, AccountRepository } from '../repositories/account.repository';
import type { CodeRepository } from '../repositories/code.repository';
import { MINUTE, type Clock } from '../time';
import type { TriesService } from './tries.service';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Tu código para entrar a Pista B',
  text: [
    `Tu código es ${code}`,
    `Escríbelo en Pista B para crear una contraseña nueva. Dura ${CODE_MINUTES} minutos y sirve una sola vez.`,
    'Si no lo pediste, ignora este correo: tu contraseña sigue igual.',
  ].join('\n\n'),
});

interface Needs {
  accounts: AccountRepository;
  codes: CodeRepository;
  tries: TriesService;
  mailer?: Mailer;
  secret: KeyObject;
  now: Clock;
}

/** Mailed codes, which prove that someone reads an account's address. */
export class CodeService {
  constructor(private readonly needs: Needs) {}

  async send(email: string): Promise<void> {
    const { accounts, codes, tries, mailer, now } = this.needs;
    if (!mailer) throw notSetUp('Mail');
    await tries.spend(email, 'codeRequest');

    const account = await accounts.withEmail(email);
    if (!account) return;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    await codes.replace(account.user.id, {
      codeHash: this.hashOf(email, code),
      triesLeft: CODE_TRIES,
      expiresAt: new Date(now() + CODE_MINUTES * MINUTE),
    });
    await mailer.send(codeMail(email, code));
  }

  async redeem(email: string, code: string): Promise<Account> {
    const { accounts, codes, tries, now } = this.needs;
    await tries.spend(email, 'codeGuess');

    const account = await accounts.withEmail(email);
    const codeHash = this.hashOf(email, code);
    if (!account || !(await codes.redeem(account.user.id, codeHash, new Date(now())))) {
      throw new ApiError('wrong_code', 'The code is wrong, used or expired.');
    }
    await tries.forgive(email, 'codeGuess');
    return account;
  }

  /** Keyed, because a plain hash of six digits is undone by trying them all. */
  private hashOf(email: string, code: string): string {
    return createHmac('sha256', this.needs.secret).update(`code ${email} ${code}`).digest('hex');
  }
}
