export function buildAnswer(body) {
  return { status: 200, body };
}

export function buildErrorAnswer(status, code, message) {
  return { status, body: { error: { code, message } } };
}
