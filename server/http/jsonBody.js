import { promisify } from 'node:util';
import express from 'express';
import { HttpError } from './errors.js';

const MAX_BODY_MEGABYTES = 1;
const MAX_BODY_DEPTH = 16;

// The API takes no cookies, so the Content-Type has no part in security and is not checked.
const parseJson = promisify(express.json({ limit: `${MAX_BODY_MEGABYTES}mb`, type: () => true }));

function exceedsDepth(value, remainingDepth) {
  if (value === null || typeof value !== 'object') {
    return false;
  }
  return (
    remainingDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, remainingDepth - 1))
  );
}

/** Reads the request's JSON body within the size and depth limits. An absent body is `{}`. */
export async function readJsonBody(request, response) {
  try {
    await parseJson(request, response);
  } catch (error) {
    throw error.status === 413
      ? new HttpError(413, 'too_large', `The request is larger than ${MAX_BODY_MEGABYTES} MB.`)
      : new HttpError(400, 'invalid_json', 'The request body is not valid JSON.');
  }
  const body = request.body ?? {};
  if (Array.isArray(body)) {
    throw new HttpError(400, 'invalid_json', 'The request body must be a JSON object.');
  }
  if (exceedsDepth(body, MAX_BODY_DEPTH)) {
    const message = `The request body is nested more than ${MAX_BODY_DEPTH} levels deep.`;
    throw new HttpError(400, 'invalid_json', message);
  }
  return body;
}
