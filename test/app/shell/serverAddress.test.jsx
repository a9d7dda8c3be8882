import { screen } from '@testing-library/react-native';
import { parseServerAddress } from '../../../src/utils/serverAddress.js';
import { createFakePlatform } from '../support/fakePlatform.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const renderFirstRun = () => renderApp({ platform: createFakePlatform({ serverUrl: null }) });
const findSignInScreen = () => screen.findByRole('heading', { name: 'Sign in' });

async function connectTo(address) {
  await fillField('Server address', address);
  await pressButton('Connect');
}

test.each([
  [' Depot.Example.com ', 'https://depot.example.com'],
  ['https://depot.example.com:8443/app/', 'https://depot.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('parseServerAddress reduces "%s" to its origin', (text, serverUrl) => {
  expect(parseServerAddress(text)).toEqual({ serverUrl });
});

test.each(['', 'north depot', 'omar@example.com', 'ftp://example.com', 'http://example.com'])(
  'parseServerAddress refuses "%s"',
  text => {
    expect(parseServerAddress(text)).toEqual({ errorMessage: expect.any(String) });
  },
);

test('a typed address leads to Sign-in', async () => {
  await renderFirstRun();
  await connectTo('shelfhand.test');
  expect(await findSignInScreen()).toBeOnTheScreen();
});

test('a scanned address leads to Sign-in', async () => {
  const { platform } = await renderFirstRun();
  await pressButton('Scan the QR code');
  platform.scanCode('https://shelfhand.test/app/');
  expect(await findSignInScreen()).toBeOnTheScreen();
});

test('a scanned product barcode is not contacted as a host', async () => {
  const { platform } = await renderFirstRun();
  await pressButton('Scan the QR code');
  platform.scanCode('5012345678900');
  expect(await screen.findByText(/not an address/)).toBeOnTheScreen();
  expect(platform.network.requests).toEqual([]);
});

test('an unreachable address is refused and stays in the field', async () => {
  const { platform } = await renderFirstRun();
  platform.setOnline(false);
  await connectTo('shelfhand.test');
  expect(
    await screen.findByText(/No Shelfhand server answered at shelfhand.test/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('shelfhand.test');
});

test('a healthy server of another product is refused', async () => {
  const { standIn } = await renderFirstRun();
  standIn.stubRoute('GET /health', () => ({ status: 200, body: { status: 'ok' } }));
  await connectTo('shelfhand.test');
  expect(await screen.findByText(/No Shelfhand server answered/)).toBeOnTheScreen();
});
