import type { SyncReply } from '@pista-b/core/api';
import type { RequestHandler } from 'express';

import type { SyncService } from '../services/sync.service';
import { readSyncRequest } from '../validators/sync.validator';

export class SyncController {
  constructor(private readonly sync: SyncService) {}

  exchange: RequestHandler = async (request, response) => {
    const { rejected, ...accepted } = readSyncRequest(request.body);
    const reply = await this.sync.exchange(response.locals.caller.accountId, accepted);
    response.json({ ...reply, rejected } satisfies SyncReply);
  };
}
