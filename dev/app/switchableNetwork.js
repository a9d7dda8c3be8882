import { AxiosError, getAdapter } from 'axios';
import { network } from '../../web/network.js';
import { getSwitches, subscribeToSwitches } from './switches.js';

const sendRequest = getAdapter(network.httpAdapter);

/** The browser's network adapter, except that requests fail while the panel's switch says so. */
export const switchableNetwork = {
  ...network,

  async httpAdapter(config) {
    if (getSwitches().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  },

  subscribe(listener) {
    const subscriptions = [
      network.subscribe(listener),
      subscribeToSwitches(({ isOffline }) => listener(!isOffline && navigator.onLine)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
