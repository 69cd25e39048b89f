import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

const STATUS_BY_CODE = {
  invalid_request: 400,
  not_found: 404,
  revision_not_found: 404,
  file_not_found: 404,
  revision_conflict: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  files_missing: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
};

export class ApiError extends Error {
  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** The single response to an unknown route, an unknown backup ID and a wrong verifier. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'Not found');
}

export function sendError(response: Response, { code, message, headers }: ApiError): void {
  response.status(STATUS_BY_CODE[code]).set(headers).json({ code, message });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    if (error instanceof ApiError) return sendError(response, error);
    // The router rejects invalid percent-encoding in a path parameter, and quotes the parameter.
    if (error instanceof URIError) return sendError(response, createNotFoundError());

    logger.error({ err: error }, 'Request failed');
    sendError(response, new ApiError('internal_error', 'Internal server error'));
  };
}
