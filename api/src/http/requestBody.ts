import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import { ApiError } from './errors';

const MAX_JSON_VALUE_COUNT = 200_000;
// Every nested JSON value follows one of these. A valid commit has none inside its strings.
const JSON_DELIMITERS = Buffer.from(',[{');

export function createTooLargeError(subject: string, maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `${subject} exceeds ${maxBytes} bytes`);
}

/** A body within the size limit can hold millions of values, which would block the event loop. */
function checkJsonValueCount(body: Buffer, charset: string): void {
  if (charset !== 'utf-8') throw new ApiError('unsupported_media_type', 'charset must be utf-8');

  let valueCount = 0;
  for (const delimiter of JSON_DELIMITERS) {
    let index = body.indexOf(delimiter);
    while (index !== -1 && valueCount <= MAX_JSON_VALUE_COUNT) {
      valueCount += 1;
      index = body.indexOf(delimiter, index + 1);
    }
  }
  if (valueCount > MAX_JSON_VALUE_COUNT) {
    throw new ApiError('payload_too_large', `Request body exceeds ${MAX_JSON_VALUE_COUNT} values`);
  }
}

/** Returns a function that reads a request's body. Routes call it only after authentication. */
function createBodyReader(
  contentType: string,
  maxBytes: number,
  parser: ReturnType<typeof express.raw>,
) {
  const parseBody = promisify(parser);

  return async (request: Request, response: Response): Promise<unknown> => {
    if (request.is(contentType) === false) {
      throw new ApiError('unsupported_media_type', `Content-Type must be ${contentType}`);
    }
    // The parser reports an oversized body only after receiving all of it.
    if (Number(request.get('Content-Length')) > maxBytes) {
      throw createTooLargeError('Request body', maxBytes);
    }
    await parseBody(request, response).catch((error: Error & { status?: number }) => {
      if (error instanceof ApiError) throw error;
      if (error.status === 413) throw createTooLargeError('Request body', maxBytes);
      if (error.status === 415) throw new ApiError('unsupported_media_type', error.message);
      throw new ApiError('invalid_request', `Request body is not valid ${contentType}`);
    });
    return request.body;
  };
}

export function createJsonReader(maxBytes: number) {
  const parser = express.json({
    limit: maxBytes,
    inflate: false,
    verify: (_request, _response, body, charset) => checkJsonValueCount(body, charset),
  });
  return createBodyReader('application/json', maxBytes, parser);
}

export function createBinaryReader(maxBytes: number) {
  const parser = express.raw({ limit: maxBytes, inflate: false });
  return createBodyReader('application/octet-stream', maxBytes, parser);
}
