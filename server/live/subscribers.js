const BOARD_INTERVAL_MS = 500;
// Every app answers `codes` with a request, so the interval grows with their number.
const CODES_INTERVAL_PER_SUBSCRIBER_MS = 50;

export function sendTopic(socket, topic) {
  socket.send(JSON.stringify({ topic }));
}

function isRecipient({ actor }, { warehouseId, topic, userIds }) {
  if (topic === 'access' && userIds) {
    // A session spans warehouses, so it is rechecked wherever the user is connected.
    return userIds.includes(actor.userId);
  }
  if (actor.warehouseId !== warehouseId) {
    return false;
  }
  if (userIds) {
    return userIds.includes(actor.userId);
  }
  return topic !== 'board' || actor.role === 'supervisor';
}

/** The authenticated sockets of this process, as `{socket, token, actor}`. */
export function createSubscriberRegistry() {
  const subscribers = new Set();
  const throttles = new Map();

  const listRecipients = change =>
    [...subscribers].filter(subscriber => isRecipient(subscriber, change));

  function send(change) {
    const recipients = listRecipients(change);
    recipients.forEach(({ socket }) => sendTopic(socket, change.topic));
    return recipients.length;
  }

  /** Sends the first change at once, and the rest of a burst as one message per interval. */
  function sendThrottled(change) {
    const key = `${change.warehouseId}/${change.topic}`;
    if (throttles.has(key)) {
      throttles.get(key).isPending = true;
      return;
    }
    const recipientCount = send(change);
    const throttle = { isPending: false };
    const intervalMs =
      change.topic === 'board'
        ? BOARD_INTERVAL_MS
        : recipientCount * CODES_INTERVAL_PER_SUBSCRIBER_MS;
    throttles.set(key, throttle);
    setTimeout(() => {
      throttles.delete(key);
      if (throttle.isPending) {
        sendThrottled(change);
      }
    }, intervalMs).unref();
  }

  return {
    add: subscriber => subscribers.add(subscriber),
    remove: subscriber => subscribers.delete(subscriber),
    listAll: () => [...subscribers],
    listRecipients,
    deliver: change => (change.userIds || change.topic === 'work' ? send : sendThrottled)(change),
  };
}
