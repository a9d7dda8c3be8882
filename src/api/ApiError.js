/** A failed API call. `status` is 0 when the server was not reached; `message` is user-worded. */
export class ApiError extends Error {
  constructor(status, { code, message, fields, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** Returns the fields of an ApiError as a plain object, which the store can hold. */
export function serializeApiError({ status, code, message, fields, details }) {
  return { status, code, message, fields, details };
}
