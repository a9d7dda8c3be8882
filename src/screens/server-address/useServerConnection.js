import { useState } from 'react';
import { useApiClient } from '../../hooks/useApiClient.js';
import { getServerName, parseServerAddress } from '../../utils/serverAddress.js';

/** Returns a message for the user, or null if a healthy Shelfhand server answers at `serverUrl`. */
async function findServerFault(api, serverUrl) {
  const notFoundMessage = `No Shelfhand server answered at ${getServerName(serverUrl)}. Check the address and your connection.`;
  try {
    const { data } = await api.get('/health', { baseURL: serverUrl });
    return data?.service === 'shelfhand' ? null : notFoundMessage;
  } catch (error) {
    return error.status >= 500 ? error.message : notFoundMessage;
  }
}

/** Checks an address against its /health route, and calls `onConnect(serverUrl)` if it passes. */
export function useServerConnection(onConnect) {
  const api = useApiClient();
  const [isConnecting, setIsConnecting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function connectToServer(addressText) {
    const address = parseServerAddress(addressText);
    setErrorMessage(null);
    setIsConnecting(true);
    const fault = address.errorMessage ?? (await findServerFault(api, address.serverUrl));
    setIsConnecting(false);
    setErrorMessage(fault);
    if (!fault) {
      onConnect(address.serverUrl);
    }
  }

  return { connectToServer, isConnecting, errorMessage, setErrorMessage };
}
