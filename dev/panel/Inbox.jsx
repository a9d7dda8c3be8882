import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { subscribeToMail } from './mail.js';

export function Inbox() {
  const [mail, setMail] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    subscribeToMail(setMail, controller.signal);
    return () => controller.abort();
  }, []);

  return (
    <section>
      <h2>Mailed code</h2>
      <div className="card inbox" role="status" aria-label="Mailed code">
        <strong data-empty={!mail}>{mail?.code ?? '······'}</strong>
        <small>
          {mail
            ? `To ${mail.to} at ${format(mail.receivedAt, 'HH:mm')}`
            : 'Codes that the app mails land here'}
        </small>
      </div>
    </section>
  );
}
