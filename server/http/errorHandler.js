import { HttpError, toHttpError } from './errors.js';

export function rejectUnknownRoute() {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
}

// Express recognises an error handler by its four parameters.
export function sendError(error, request, response, _next) {
  const httpError = toHttpError(error);
  if (httpError !== error) {
    request.log[httpError.status >= 500 ? 'error' : 'warn']({ err: error }, 'request failed');
  }
  if (response.headersSent) {
    // Aborting tells the client that a streamed download is incomplete.
    response.destroy();
    return;
  }
  response.locals.errorCode = httpError.code;
  if (httpError.status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (httpError.details.retryAfterSeconds) {
    response.set('Retry-After', httpError.details.retryAfterSeconds);
  }
  response.removeHeader('Content-Disposition');
  response.status(httpError.status).type('json').json(httpError.toBody());
}
