import { randomUUID } from 'node:crypto';
import * as records from './records.js';
import { routeRequest, SIGN_IN_CODE } from './routes.js';

function createState() {
  const listeners = new Set();
  return {
    warehouse: { id: randomUUID(), name: 'North Depot', timezone: 'Europe/London' },
    users: [],
    sessions: new Map(),
    codeChanges: [],
    couriers: [],
    tasks: new Map(),
    assignments: new Set(),
    clock: 0,
    freezes: [],
    conflicts: [],
    requests: new Map(),
    scans: [],
    discrepancies: [],
    listeners,
    publish: topic => listeners.forEach(listener => listener(topic)),
  };
}

/**
 * An in-memory stand-in for the operator's part of the API, on the domain's own flows. It keeps no
 * stock and makes no follow-on tasks. Every function of records.js is one of its methods.
 */
export function createStandIn() {
  const state = createState();
  const stubs = new Map();
  const methods = Object.entries(records).map(([name, method]) => [name, method.bind(null, state)]);
  return {
    ...Object.fromEntries(methods),
    serverUrl: 'https://shelfhand.test',
    signInCode: SIGN_IN_CODE,
    warehouse: state.warehouse,
    operator: records.addUser(state, { displayName: 'Omar Haddad', email: 'omar@example.com' }),
    scans: state.scans,
    discrepancies: state.discrepancies,
    conflicts: state.conflicts,

    /** Answers a route such as 'GET /lookup' with `handle(request)`, unless that returns nothing. */
    stubRoute: (route, handle) => stubs.set(route, handle),

    /** Answers `{method, path, params, token, body}` with `{status, body}`, as JSON would carry it. */
    handleRequest(request) {
      const stubbedAnswer = stubs.get(`${request.method} ${request.path}`)?.(request);
      return JSON.parse(JSON.stringify(stubbedAnswer ?? routeRequest(state, request)));
    },

    /** Subscribes to live topics. Returns the function that unsubscribes, or null for a bad token. */
    subscribe(token, listener) {
      if (!state.sessions.has(token)) {
        return null;
      }
      state.listeners.add(listener);
      listener('ready');
      return () => state.listeners.delete(listener);
    },
  };
}
