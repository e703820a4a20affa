import { createHash } from 'node:crypto';

import type { Bundle } from '@pista-b/core/course';
import type { RequestHandler } from 'express';

export class ContentController {
  private readonly json: Buffer;
  private readonly etag: string;

  constructor(private readonly bundle: Bundle) {
    this.json = Buffer.from(JSON.stringify(bundle));
    // Weak, because the bytes on the wire depend on the compression that the client takes.
    this.etag = `W/"${createHash('sha256').update(this.json).digest('base64url')}"`;
  }

  sendVersion: RequestHandler = (_request, response) => {
    response.json({ version: this.bundle.version });
  };

  sendBundle: RequestHandler = (_request, response) => {
    response.set({ ETag: this.etag, 'Cache-Control': 'no-cache' }).type('json').send(this.json);
  };
}
