import { isAnyOf } from '@reduxjs/toolkit';
import { draftChanged } from './drafts.js';
import { sessionExpired, signedIn, signedOut, warehouseSwitched } from './session.js';
import { settingsUpdated } from './settings.js';
import { actionQueued, actionsSettled, rejectionsDismissed, workReceived } from './work/events.js';

const isShared = isAnyOf(
  signedIn,
  signedOut,
  sessionExpired,
  warehouseSwitched,
  settingsUpdated,
  draftChanged,
  actionQueued,
  actionsSettled,
  rejectionsDismissed,
  workReceived,
);

/** Repeats every change of durable state in the browser's other tabs, so that all of them agree. */
export function createTabSharingMiddleware(tabs) {
  return () => next => event => {
    if (isShared(event) && !event.meta?.isFromOtherTab) {
      tabs.broadcast({ ...event, meta: { isFromOtherTab: true } });
    }
    return next(event);
  };
}
