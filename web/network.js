export const network = {
  httpAdapter: 'xhr',
  openSocket: url => new WebSocket(url),

  /** Calls `listener(isConnected)` when the connection changes or the page is shown again. */
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify, options);
    window.addEventListener('offline', notify, options);
    document.addEventListener('visibilitychange', () => !document.hidden && notify(), options);
    return () => controller.abort();
  },
};
