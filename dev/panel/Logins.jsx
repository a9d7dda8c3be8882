import { ROLE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { useState } from 'react';
import { getInitials } from '../../src/utils/text.js';
import { DEMO_USERS } from '../demo/people.js';
import { openSession } from './sessions.js';

export function Logins({ isDisabled, signedInEmail, onSession }) {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState(null);

  async function signIn(email) {
    setIsPending(true);
    setFailure(null);
    try {
      onSession(await openSession(email));
    } catch (error) {
      setFailure(error.response?.data?.error?.message ?? error.message);
    }
    setIsPending(false);
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {DEMO_USERS.map(({ email, displayName, role }) => (
        <button
          key={email}
          className="card login"
          aria-pressed={email === signedInEmail}
          disabled={isDisabled || isPending}
          onClick={() => signIn(email)}
        >
          <span className="avatar" data-role={role} aria-hidden>
            {getInitials(displayName)}
          </span>
          <span>
            <strong>{displayName}</strong>
            <small>{`${ROLE_LABELS[role]} · ${email}`}</small>
          </span>
        </button>
      ))}
      {failure && (
        <p role="alert" className="failure">
          {failure}
        </p>
      )}
    </section>
  );
}
