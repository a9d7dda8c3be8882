import { settingsSlice } from '../../../src/store/settings.js';
import { STORAGE_VERSION } from '../../../src/store/storageVersion.js';

/** Serialises slices as redux-persist does: JSON of each slice inside a JSON object. */
function serializeState(slices) {
  const entries = Object.entries({ ...slices, _persist: { version: STORAGE_VERSION } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([name, slice]) => [name, JSON.stringify(slice)])),
  );
}

/**
 * Opens the app as `person` by storing their session on the device, without the Sign-in screen.
 * `settings` overrides the device's default settings.
 */
export async function signIn(page, person, { settings } = {}) {
  const { user, warehouses } = await person.get('/auth/session');
  const items = {
    'shelfhand-credentials': JSON.stringify({ userId: user.id, token: person.token }),
    'shelfhand-journal/persist:shelfhand': serializeState({
      session: { user, warehouses, warehouseId: person.warehouseId },
      settings: { ...settingsSlice.getInitialState(), ...settings },
    }),
  };
  // Any page of the origin that does not run the app will do.
  await page.goto('/health');
  await page.evaluate(values => Object.assign(localStorage, values).length, items);
  await page.goto('/app/');
  await page.getByRole('heading').first().waitFor();
}
