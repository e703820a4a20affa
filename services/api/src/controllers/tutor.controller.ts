import type { RequestHandler } from 'express';

import type { TutorService } from '../services/tutor.service';
import { readTutorRequest } from '../validators/tutor.validator';

export class TutorController {
  constructor(private readonly tutor: TutorService) {}

  explain: RequestHandler = async (request, response) => {
    const { accountId } = response.locals.caller;
    response.json(await this.tutor.explain(accountId, readTutorRequest(request.body)));
  };
}
