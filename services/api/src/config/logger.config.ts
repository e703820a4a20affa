import { pino, type DestinationStream, type Logger } from 'pino';

/** Libraries hang request headers and row values on their errors, so only these fields are kept. */
function describeError(error: unknown): object | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  const { message, code, stack, cause }: Partial<NodeJS.ErrnoException> = error;
  return { message, code, stack, cause: describeError(cause) };
}

export const openLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { failure: describeError } }, destination);
