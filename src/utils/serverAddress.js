const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

// Loopback and private IPv4 hosts, which debug builds reach over plain HTTP.
const LOCAL_HOST_PATTERN =
  /^(?:localhost|(?:(?:127|10)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** Reduces a typed or scanned address to its origin. Returns `{serverUrl}` or `{errorMessage}`. */
export function parseServerAddress(text) {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return { errorMessage: 'Enter an address such as shelfhand.example.com.' };
  }
  const [, scheme = 'https', host, port = ''] = match;
  if (scheme === 'http' && !LOCAL_HOST_PATTERN.test(host)) {
    return { errorMessage: 'That address is not secure. It must start with https://.' };
  }
  return { serverUrl: `${scheme}://${host}${port}` };
}

/** Returns `serverUrl` as people type it. Only the default scheme can be left out. */
export function getServerName(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
