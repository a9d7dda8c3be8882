const MAIL_EVENT = 'shelfhand:mail';

/** Calls `listener({to, code, receivedAt})` for each caught mail, until `signal` is aborted. */
export function subscribeToMail(listener, signal) {
  import.meta.hot.on(MAIL_EVENT, listener);
  signal.addEventListener('abort', () => import.meta.hot.off(MAIL_EVENT, listener));
}
