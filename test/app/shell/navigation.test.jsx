import { screen } from '@testing-library/react-native';
import { createStandIn } from '../../stand-in/standIn.js';
import { pressButton, pressControl } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

const findSelectedTab = name => screen.findByRole('tab', { name, selected: true });

function renderAsRole(role, standIn = createStandIn()) {
  return renderApp({ standIn, user: standIn.addUser({ role }) });
}

test.each([
  ['operator', 'My Tasks'],
  ['supervisor', 'Board'],
])('the %s starts on the %s tab', async (role, tabName) => {
  await renderAsRole(role);
  expect(await findSelectedTab(tabName)).toBeOnTheScreen();
});

test('the scan button opens a screen from which Back returns to the same tab', async () => {
  await renderAsRole('operator');
  await pressControl('tab', 'Profile');
  await pressButton('Look up a code');
  await pressButton('Back');
  expect(await findSelectedTab('Profile')).toBeOnTheScreen();
});

test('a restart returns to the open screen', async () => {
  const { platform, unmount } = await renderAsRole('operator');
  await pressControl('tab', 'Profile');
  await findSelectedTab('Profile');
  await unmount();
  await renderApp({ platform });
  expect(await findSelectedTab('Profile')).toBeOnTheScreen();
});

test('the next person on a shared phone does not inherit the open screen', async () => {
  const { platform, standIn, unmount } = await renderAsRole('operator');
  await pressControl('tab', 'Profile');
  await unmount();
  await renderApp({ platform, user: standIn.addUser() });
  expect(await findSelectedTab('My Tasks')).toBeOnTheScreen();
});

test('the Discrepancies tab announces its open count', async () => {
  const standIn = createStandIn();
  standIn.stubRoute('GET /discrepancies/summary', () => ({
    status: 200,
    body: { openCount: 3, reviewCount: 0 },
  }));
  await renderAsRole('supervisor', standIn);
  expect(await screen.findByRole('tab', { name: 'Discrepancies, 3 waiting' })).toBeOnTheScreen();
});
