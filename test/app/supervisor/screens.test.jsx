import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { createStandIn } from '../../stand-in/standIn.js';
import { createApiClient } from '../../support/client.js';
import { createFakePlatform } from '../support/fakePlatform.js';
import { fillField, pressButton, pressControl } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const STAND_IN_PATHS = ['/auth/session', '/work', '/codes/changes'];

let serverProcess;
let serverExit;
let supervisor;

beforeAll(async () => {
  serverProcess = fork(require.resolve('./warehouseServer.js'));
  serverExit = once(serverProcess, 'exit');
  const [session] = await Promise.race([once(serverProcess, 'message'), serverExit]);
  if (!session?.url) {
    throw new Error('warehouseServer.js exited before it was ready.');
  }
  supervisor = createApiClient(session.url, session);
});

afterAll(async () => {
  if (serverProcess.connected) {
    serverProcess.disconnect();
  }
  await serverExit;
});

beforeEach(() => {
  // Responses from a real server arrive at any time, so they cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
});

afterEach(() => jest.restoreAllMocks());

function forwardToServer({ method, path, params = {}, body }) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== null));
  return supervisor.request(method, `${path}?${query}`, body);
}

/** The stand-in holds the device's session, and the real server answers everything else. */
async function renderTab(tabName) {
  const standIn = createStandIn();
  const platform = createFakePlatform({ standIn });
  platform.network.intercept((request, forwardToStandIn) =>
    STAND_IN_PATHS.includes(request.path) ? forwardToStandIn() : forwardToServer(request),
  );
  await renderApp({ platform, user: standIn.addUser({ role: 'supervisor' }) });
  await pressControl('tab', new RegExp(`^${tabName}`));
  return platform;
}

/** A string outside a Text is harmless in a browser, and an error on a phone. */
function listUnwrappedStrings() {
  return screen.root
    .findAll(node => typeof node.type === 'string' && node.type !== 'Text')
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
}

test.each([
  ['Today', 'Board', [/done today/], 'Right first time'],
  ['a task', 'Board', [/^Pack · SO-1042/], 'Cereal bowl'],
  ['New task', 'Board', ['New task'], 'Pick · SO-1045'],
  ['a purchase order', 'Board', [/^Put-away · PO-2207/, /^PO-2207/], '1 line came short'],
  ['a shipped order', 'Orders', [/^SO-1036/], 'Dana Cole'],
  ['Count Review', 'Counts', [/^CC-/], '−2'],
  ['New count', 'Counts', ['New count', 'Add locations'], 'A-02-1'],
  ['a discrepancy', 'Discrepancies', [/^Short pick/], 'Shelf empty'],
  ['the item form', 'More', [/^Master Data/, /^Cereal bowl/, 'Edit'], 'More barcodes'],
  ["an item's stock", 'More', [/By item and by location/, /^Stoneware mug/], 'A-02-1'],
  ['a handover', 'More', [/^Handovers/, /^Swift Parcels/], '2.4 kg'],
  ['Import', 'More', [/^Import/, /^Items/], 'Download template'],
  ['Export', 'More', [/^Export/], 'Count variances'],
  ['the label sheet', 'More', [/^Tote labels/], 'First tote number'],
  ['Warehouse settings', 'More', [/^Warehouse settings/], 'Europe / London'],
  ['the audit trail', 'More', [/^Audit trail/], 'Created sales order SO-1045'],
])('%s renders with native components', async (_name, tabName, buttonNames, expectedText) => {
  await renderTab(tabName);

  for (const name of buttonNames) {
    await pressButton(name);
  }

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listUnwrappedStrings()).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
});

test('an order is created with a scanned line', async () => {
  const platform = await renderTab('Orders');
  await pressButton('New order');
  await fillField('Reference', 'SO-2000');
  await fillField('Customer', 'Harbour Cafe');
  platform.scanCode('MUG-BL-350');
  await fillField('Quantity of Stoneware mug', '3');

  await pressButton('Save order');

  await screen.findByRole('button', { name: 'Release' });
  const { data: orders } = await act(() => supervisor.get('/sales-orders?q=SO-2000'));
  expect(orders).toMatchObject([{ lines: [{ sku: 'MUG-BL-350', qtyOrdered: 3 }] }]);
});

test('opening a sheet dismisses the keyboard of the form beneath', async () => {
  await renderTab('Orders');
  await pressButton('New order');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Add item');

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("Android's Back ends a selection on the board", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderTab('Board');
  await pressButton('Select several tasks');
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(screen.getByRole('button', { name: 'New task' })).toBeOnTheScreen();
});
