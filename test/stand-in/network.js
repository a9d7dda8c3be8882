import { AxiosError } from 'axios';

function parseRequest({ method, url, params, headers, data }) {
  return {
    method: method.toUpperCase(),
    path: url,
    params,
    token: headers.Authorization?.replace('Bearer ', ''),
    body: data && JSON.parse(data),
  };
}

export function buildResponse(config, { status, body, headers }) {
  const isPage = typeof body === 'string';
  const response = {
    config,
    status,
    headers: { 'content-type': isPage ? 'text/html' : 'application/json', ...headers },
    data: isPage ? body : JSON.stringify(body),
  };
  if (status >= 300) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/**
 * A `network` adapter that leads to `standIn`. `setOnline(false)` cuts it, `requests` lists what
 * was sent while online, and `intercept((request, forward) => answer)` takes over each exchange.
 */
export function createStandInNetwork(standIn) {
  const listeners = new Set();
  const sockets = new Set();
  const requests = [];
  let isOnline = true;
  let interceptor = null;

  async function httpAdapter(config) {
    if (!isOnline) {
      throw createNetworkError(config);
    }
    const request = parseRequest(config);
    const forward = () => standIn.handleRequest(request);
    requests.push(request);
    const answer = interceptor ? await interceptor(request, forward) : forward();
    if (!answer) {
      throw createNetworkError(config);
    }
    return buildResponse(config, answer);
  }

  function openSocket() {
    let unsubscribe;
    const emit = (handler, event) => Promise.resolve().then(() => socket[handler]?.(event));
    const sendTopic = topic => emit('onmessage', { data: JSON.stringify({ topic }) });
    const socket = {
      send(message) {
        unsubscribe = standIn.subscribe(JSON.parse(message).token, sendTopic);
        if (!unsubscribe) {
          socket.close();
        }
      },
      close() {
        unsubscribe?.();
        sockets.delete(socket);
        emit('onclose');
      },
    };
    sockets.add(socket);
    emit(isOnline ? 'onopen' : 'onclose');
    return socket;
  }

  return {
    httpAdapter,
    openSocket,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    requests,
    intercept(handle) {
      interceptor = handle;
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) {
        sockets.forEach(socket => socket.close());
      }
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
