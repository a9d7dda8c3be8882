import axios from 'axios';
import { subscribeToMail } from './mail.js';

const MAIL_TIMEOUT_MS = 10_000;

function waitForCode(email) {
  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    subscribeToMail(mail => mail.to === email && resolve(mail.code), signal);
    signal.addEventListener('abort', () => reject(new Error('No code arrived. Try again.')));
  });
}

async function signInByMail(email) {
  const [code] = await Promise.all([waitForCode(email), axios.post('/auth/start', { email })]);
  const { data: session } = await axios.post('/auth/verify', { email, code });
  sessionStorage.setItem(email, session.token);
  return session;
}

async function resumeSession(token) {
  const { data } = await axios.get('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
  });
  return { ...data, token };
}

/** Signs in as the app does. Codes are rate-limited, so this tab's earlier session is reused. */
export function openSession(email) {
  const token = sessionStorage.getItem(email);
  return token ? resumeSession(token).catch(() => signInByMail(email)) : signInByMail(email);
}
