import { screen } from '@testing-library/react-native';
import { createStandIn } from '../../stand-in/standIn.js';
import { pressButton, pressControl } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

async function openProfile({ standIn = createStandIn(), settings } = {}) {
  await renderApp({ standIn, user: standIn.operator, settings });
  await pressControl('tab', 'Profile');
}

test('Profile shows the name and the warehouse', async () => {
  await openProfile();
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
  expect(screen.getAllByText('North Depot')[0]).toBeOnTheScreen();
});

test('Profile summarises the scan feedback settings', async () => {
  await openProfile({ settings: { sound: false } });
  expect(screen.getByText('Camera · vibration on · sound off')).toBeOnTheScreen();
});

test('a member of one warehouse is offered no switch', async () => {
  await openProfile();
  expect(screen.queryByRole('button', { name: /switch warehouse/i })).not.toBeOnTheScreen();
});

test('switching warehouse opens the home screen of the role held there', async () => {
  const standIn = createStandIn();
  const warehouses = [
    { ...standIn.warehouse, role: 'operator' },
    { id: 'south', name: 'South Depot', timezone: 'UTC', role: 'supervisor' },
  ];
  standIn.stubRoute('GET /auth/session', () => ({
    status: 200,
    body: { user: standIn.operator, warehouses },
  }));
  await openProfile({ standIn });
  await pressButton('Switch warehouse');
  await pressControl('radio', 'South Depot');
  expect(await screen.findByRole('tab', { name: 'Board', selected: true })).toBeOnTheScreen();
});
