import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const DELIVERY_TIMEOUT_MS = 20_000;

/** Starts an SMTP server on loopback that keeps what it receives in `messages`. */
export async function startMailbox() {
  const messages = [];
  const readMessages = new Set();
  const deliveries = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject, text, html }) => {
        const to = envelope.rcptTo.map(recipient => recipient.address);
        messages.push({ to, from: from.text, subject, text, html });
        deliveries.emit('message');
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Resolves with the code in the oldest unread message to `email`. */
  async function waitForCode(email) {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    const isUnread = message => message.to.includes(email) && !readMessages.has(message);
    while (!messages.some(isUnread)) {
      await once(deliveries, 'message', { signal });
    }
    const message = messages.find(isUnread);
    readMessages.add(message);
    return message.text.match(/\b\d{6}\b/)[0];
  }

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    waitForCode,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
