import type { RequestHandler } from 'express';

import type { AccountService } from '../services/account.service';
import type { CodeService } from '../services/code.service';
import type { GoogleService } from '../services/google.service';
import type { SignInService } from '../services/sign-in.service';
import {
  readCodeRequest,
  readCredentials,
  readGoogleToken,
  readNewCredentials,
  readPasswordReset,
} from '../validators/account.validator';

export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly google: GoogleService,
    private readonly codes: CodeService,
    private readonly signIns: SignInService,
  ) {}

  signUp: RequestHandler = async (request, response) => {
    response.status(201).json(await this.accounts.signUp(readNewCredentials(request.body)));
  };

  signIn: RequestHandler = async (request, response) => {
    response.json(await this.accounts.signIn(readCredentials(request.body)));
  };

  signInWithGoogle: RequestHandler = async (request, response) => {
    response.json(await this.google.signIn(readGoogleToken(request.body).idToken));
  };

  sendCode: RequestHandler = async (request, response) => {
    await this.codes.send(readCodeRequest(request.body).email);
    response.sendStatus(204);
  };

  resetPassword: RequestHandler = async (request, response) => {
    response.json(await this.accounts.resetPassword(readPasswordReset(request.body)));
  };

  signOut: RequestHandler = async (_request, response) => {
    await this.signIns.close(response.locals.caller);
    response.sendStatus(204);
  };

  erase: RequestHandler = async (_request, response) => {
    await this.accounts.erase(response.locals.caller.accountId);
    response.sendStatus(204);
  };
}
