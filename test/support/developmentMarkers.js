// Text that belongs to dev/ and test/ and survives minification.
const DEVELOPMENT_MARKERS = [
  // Demo and test logins use reserved domains. name@ is the placeholder in validation messages.
  /\b(?!name@)[a-z][\w-]{0,63}@([\w-]+\.)*(example\.com|example|test|invalid|localhost)\b/,
  /\bdemo\b/i,
  /\bstand-?in\b/i,
  /mail.?catcher|smtp-server/i,
  /["'`]\/(__)?dev\//,
];

/** Returns the parts of `text` that indicate a demo login, a stand-in or a development route. */
export function findDevelopmentMarkers(text) {
  return DEVELOPMENT_MARKERS.flatMap(pattern => text.match(pattern)?.[0] ?? []);
}
