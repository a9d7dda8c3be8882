import { getBackoffDelay } from './backoff.js';
import { REQUEST_TIMEOUT_MS } from './client.js';

// The server sends a heartbeat every 20 seconds.
const IDLE_TIMEOUT_MS = 45_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Keeps a WebSocket to /live open. `onTopic(topic)` gets `ready` after each connection and then the
 * topics that change; `onDisconnect()` runs when a connection drops or fails to open.
 */
export function connectLiveUpdates({ openSocket, serverUrl, credentials, onTopic, onDisconnect }) {
  let socket = null;
  let timer;
  let failureCount = 0;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function handleDisconnect() {
    close();
    failureCount += 1;
    setTimer(connect, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
    onDisconnect();
  }

  function handleMessage({ data }) {
    failureCount = 0;
    setTimer(handleDisconnect, IDLE_TIMEOUT_MS);
    onTopic(JSON.parse(data).topic);
  }

  function connect() {
    socket = openSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnect;
    // A close event follows every error.
    socket.onerror = () => {};
    setTimer(handleDisconnect, REQUEST_TIMEOUT_MS);
  }

  connect();
  return {
    close,
    /** Replaces the socket, which after a change of network can be dead without having closed. */
    reconnect() {
      close();
      connect();
    },
  };
}
