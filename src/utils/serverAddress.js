const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

// Plain HTTP is accepted only where it never leaves the device, as with a development server.
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Reduces a typed or scanned address to its origin. Returns `{serverUrl}` or `{errorMessage}`. */
export function parseServerAddress(text) {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return { errorMessage: 'Enter an address such as shelfhand.example.com.' };
  }
  const [, scheme = 'https', host, port = ''] = match;
  if (scheme === 'http' && !LOOPBACK_HOSTS.includes(host)) {
    return { errorMessage: 'That address is not secure. It must start with https://.' };
  }
  return { serverUrl: `${scheme}://${host}${port}` };
}

/** Returns `serverUrl` as people type it. Only the default scheme can be left out. */
export function getServerName(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
