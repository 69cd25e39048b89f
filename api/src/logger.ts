import pino, { type DestinationStream, type Logger } from 'pino';

/** Keeps only these fields: others, such as pg's `detail`, can quote a row and its backup ID. */
function serializeError(error: NodeJS.ErrnoException) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
