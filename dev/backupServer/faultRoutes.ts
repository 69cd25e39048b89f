import express, { Router } from 'express';
import { z } from 'zod';

import { ApiError, createNotFoundError, sendError } from '../../api/src/http/errors';

const faultSchema = z.enum(['none', 'timeout', 'refuse', 'notFound']);

/** `PUT /dev/fault` selects the fault that every later request under `/backups` gets. */
export function createFaultRoutes(): Router {
  const router = Router();
  let fault: z.infer<typeof faultSchema> = 'none';

  router.put('/dev/fault', express.json(), (request, response) => {
    const { data } = faultSchema.safeParse(request.body?.fault);
    if (!data) {
      const message = `fault must be one of ${faultSchema.options.join(', ')}`;
      return sendError(response, new ApiError('invalid_request', message));
    }
    fault = data;
    response.status(204).end();
  });

  router.use('/backups', (request, response, next) => {
    switch (fault) {
      case 'none':
        return next();
      case 'timeout':
        // Discards the body and never responds.
        return request.resume();
      case 'refuse':
        return request.socket.destroy();
      case 'notFound':
        return sendError(response, createNotFoundError());
    }
  });

  return router;
}
