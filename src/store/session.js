import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

const initialState = { user: null, warehouses: [], warehouseId: null };

function applyProfile(state, { payload: { user, warehouses } }) {
  const warehouse = warehouses.find(({ id }) => id === state.warehouseId) ?? warehouses[0];
  return { user, warehouses, warehouseId: warehouse?.id ?? null };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: applyProfile,
    profileReceived: applyProfile,
    // The profile stays, so that Sign-in can say why it is shown and offer the same address.
    sessionExpired: state => state,
    signedOut: state => ({ ...initialState, warehouseId: state.warehouseId }),
    warehouseSwitched(state, { payload: warehouseId }) {
      if (state.warehouses.some(({ id }) => id === warehouseId)) {
        state.warehouseId = warehouseId;
      }
    },
  },
});

export const { signedIn, profileReceived, sessionExpired, signedOut, warehouseSwitched } =
  sessionSlice.actions;

/** The token has a slice of its own because it is kept in secure storage, not by redux-persist. */
export const tokenSlice = createSlice({
  name: 'token',
  initialState: null,
  reducers: { tokenRestored: (_state, { payload }) => payload },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_state, { payload }) => payload.token)
      .addMatcher(isAnyOf(sessionExpired, signedOut), () => null),
});

export const { tokenRestored } = tokenSlice.actions;

/** A scope is one person in one warehouse. Queues, tasks and drafts are kept by scope. */
export function buildScope(userId, warehouseId) {
  return `${userId}/${warehouseId}`;
}

export function selectScope({ session: { user, warehouseId }, token }) {
  return token && user && warehouseId ? buildScope(user.id, warehouseId) : null;
}

export const selectSession = createSelector(
  [state => state.session, state => state.token],
  ({ user, warehouses, warehouseId }, token) => {
    const warehouse = warehouses.find(({ id }) => id === warehouseId) ?? null;
    return {
      user,
      role: warehouse?.role ?? null,
      warehouse,
      warehouses,
      isSignedIn: Boolean(user && token),
      hasExpired: Boolean(user && !token),
    };
  },
);

/** Returns the `{baseURL, headers}` with which the current session calls the API. */
export function getRequestContext({ session, settings, token }, platform) {
  const headers = {};
  if (token) {
    headers.Authorization = `Bearer ${token}`;
  }
  if (token && session.warehouseId) {
    headers['X-Warehouse-Id'] = session.warehouseId;
  }
  return { baseURL: platform.serverUrl ?? settings.serverUrl, headers };
}
