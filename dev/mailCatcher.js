import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback. `inbox` emits `mail` with `{to, code, receivedAt}`. */
export async function startMailCatcher() {
  const inbox = new EventEmitter();

  async function receiveMail(stream) {
    const { to, text } = await simpleParser(stream);
    inbox.emit('mail', { to: to.text, code: text.match(/\b\d{6}\b/)?.[0], receivedAt: Date.now() });
  }

  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => receiveMail(stream).then(callback, callback),
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { url: `smtp://127.0.0.1:${listener.address().port}`, inbox };
}
