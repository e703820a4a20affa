import type { RequestHandler } from 'express';

export class HealthController {
  constructor(private readonly pingStorage: () => Promise<void>) {}

  report: RequestHandler = async (_request, response) => {
    await this.pingStorage();
    response.json({ status: 'ok' });
  };
}
