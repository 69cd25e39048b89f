import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import { ApiError } from './errors';

export function createTooLargeError(subject: string, maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `${subject} exceeds ${maxBytes} bytes`);
}

/** Returns a function that reads a request's body. Routes call it only after authentication. */
export function createBodyReader(
  format: 'json' | 'raw',
  maxBytes: number,
): (request: Request, response: Response) => Promise<unknown> {
  const contentType = format === 'json' ? 'application/json' : 'application/octet-stream';
  const parseBody = promisify(express[format]({ limit: maxBytes, inflate: false }));

  return async (request, response) => {
    if (request.is(contentType) === false) {
      throw new ApiError('unsupported_media_type', `Content-Type must be ${contentType}`);
    }
    // The parser reports an oversized body only after receiving all of it.
    if (Number(request.get('Content-Length')) > maxBytes) {
      throw createTooLargeError('Request body', maxBytes);
    }
    await parseBody(request, response).catch((error: Error & { status?: number }) => {
      if (error.status === 413) throw createTooLargeError('Request body', maxBytes);
      if (error.status === 415) throw new ApiError('unsupported_media_type', error.message);
      throw new ApiError('invalid_request', `Request body is not valid ${contentType}`);
    });
    return request.body;
  };
}
