// Chromium logs these itself for refused requests and while the page is offline.
const NETWORK_LOG_PATTERNS = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::/,
  /^WebSocket connection to .* failed/,
];

/** Collects uncaught exceptions and console errors from every page of a browser context. */
export function collectPageErrors(context, allowedPattern) {
  const ignoredPatterns = NETWORK_LOG_PATTERNS.concat(allowedPattern ?? []);
  const errors = [];
  const addError = text => {
    if (!ignoredPatterns.some(pattern => pattern.test(text))) {
      errors.push(text);
    }
  };
  context.on('weberror', webError => addError(webError.error().stack || String(webError.error())));
  context.on('console', message => {
    if (message.type() === 'error') {
      addError(message.text());
    }
  });
  return errors;
}
