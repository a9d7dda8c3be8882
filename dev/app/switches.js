// The positions of the panel's switches, as the framed app knows them.
import { subscribeToMessages } from '../messaging.js';

let switches = { isOffline: false, usesWebcam: false };

// This is the first subscription, so later ones see the new value.
subscribeToMessages('switches', nextSwitches => {
  switches = nextSwitches;
});

export function getSwitches() {
  return switches;
}

export function subscribeToSwitches(listener) {
  return subscribeToMessages('switches', listener);
}
