import type { RequestListener, ServerResponse } from 'node:http';

import { ApiError, signedOut } from '@pista-b/api/api-error';

export type Fault = 'timeout' | '401' | '500' | 'dropReply';

function refuse(response: ServerResponse, { status, reply }: ApiError): void {
  response.writeHead(status, {
    'Content-Type': 'application/json',
    'Access-Control-Allow-Origin': '*',
  });
  response.end(JSON.stringify(reply));
}

function loseReply(response: ServerResponse): void {
  response.write = () => true;
  response.end = () => response.destroy();
}

/** Stands in front of the app, as a bad network or a broken server would. */
export function withFaults(app: RequestListener) {
  const unanswered: ServerResponse[] = [];
  let current: Fault | null = null;

  const handle: RequestListener = (request, response) => {
    // A browser sees a status only if its preflight passed.
    const fault = request.method === 'OPTIONS' ? null : current;
    if (fault === 'timeout') unanswered.push(response);
    else if (fault === '401') refuse(response, signedOut());
    else if (fault === '500') refuse(response, new ApiError('internal', 'Set to fail.'));
    else {
      if (fault === 'dropReply') loseReply(response);
      app(request, response);
    }
  };
  const fail = (fault: Fault | null) => {
    current = fault;
  };
  const hangUp = () => {
    for (const response of unanswered) response.destroy();
  };
  return { handle, fail, hangUp };
}
