import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { generateFileName } from './BackupClient';

/** Declares a body of `sizeBytes`, and resolves once the server is handling its first byte. */
export async function startPartialUpload(client, sizeBytes) {
  const fileName = generateFileName();
  const request = createRequest(client.getUrl(`/files/${fileName}`), {
    method: 'PUT',
    headers: {
      ...client.getHeaders(),
      'Content-Type': 'application/octet-stream',
      'Content-Length': sizeBytes,
      Expect: '100-continue',
    },
  });
  /** The response's status, or the code of the connection error. */
  const result = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', (error) => resolve(error.code));
  });
  await once(request, 'continue');
  request.write(Buffer.alloc(1));

  return {
    fileName,
    result,
    finish: () => request.end(Buffer.alloc(sizeBytes - 1)),
    abort: () => request.destroy(),
  };
}
