/* global Response */
import axios from 'axios';
import { ApiError } from './ApiError.js';

export const REQUEST_TIMEOUT_MS = 15_000;

const NETWORK_AUTHENTICATION_REQUIRED = 511;
const FAILURES = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Check your connection and try again.',
  too_large: 'That is too large to send.',
  unavailable: 'The server is busy. Try again in a moment.',
};

function createFailure(status, code) {
  return new ApiError(status, { code, message: FAILURES[code] });
}

export function createUnreachableError() {
  return createFailure(0, 'unreachable');
}

function hasContentType(response, type) {
  return String(response.headers['content-type']).includes(type);
}

/** A captive portal answers any request with 200 and its own page. */
function isFromCaptivePortal(response) {
  const expectsJson = (response.config.responseType ?? 'json') === 'json';
  if (expectsJson && response.status !== 204) {
    return typeof response.data !== 'object';
  }
  return hasContentType(response, 'text/html');
}

async function readErrorBody(response) {
  const isUnparsed = ['blob', 'arraybuffer', 'text'].includes(response.config.responseType);
  const body = isUnparsed
    ? await new Response(response.data).json().catch(() => null)
    : response.data;
  return typeof body?.error?.message === 'string' ? body.error : null;
}

/** Classifies an error page that a proxy or a portal wrote. A portal's 401 must not sign out. */
function createGatewayFailure(status) {
  if (status === 413) {
    return createFailure(status, 'too_large');
  }
  const isOverload =
    status === 429 || (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED);
  return isOverload ? createFailure(status, 'unavailable') : createUnreachableError();
}

async function convertError({ response, code }) {
  if (!response) {
    return createFailure(0, code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const body = await readErrorBody(response);
  const error = body ? new ApiError(response.status, body) : createGatewayFailure(response.status);
  error.retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;
  return error;
}

/**
 * Creates the app's axios instance. `getRequestContext()` supplies `{baseURL, headers}` for a
 * request that does not set its own. `onSuccess()` and `onFailure(error, config)` see every outcome.
 */
export function createApiClient({ adapter, getRequestContext, onSuccess, onFailure }) {
  const client = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function addRequestContext(config) {
    // A request that names its own server must not receive this session's token.
    if (!config.baseURL) {
      const { baseURL, headers } = getRequestContext();
      config.baseURL = baseURL;
      config.allowAbsoluteUrls = false;
      config.headers.set(headers, false);
    }
    return config;
  }

  function reject(error, config) {
    onFailure(error, config);
    throw error;
  }

  client.interceptors.request.use(addRequestContext, null, { synchronous: true });
  client.interceptors.response.use(
    response => {
      if (isFromCaptivePortal(response)) {
        reject(createUnreachableError(), response.config);
      }
      onSuccess();
      return response;
    },
    async error => {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) {
        throw error;
      }
      reject(await convertError(error), error.config);
    },
  );
  return client;
}
