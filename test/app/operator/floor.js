import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatTaskTitle } from '../../../src/screens/operator/taskText.js';
import { createStandIn } from '../../stand-in/standIn.js';
import { pressButton, pressControl } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.jsx';

// Timers, such as the verdict's flash, then fire only inside waitFor and so inside act.
jest.useFakeTimers();

/** A stand-in with a few items and locations, and the controls of an operator's phone on it. */
export function createFloor() {
  const standIn = createStandIn();
  const floor = {
    standIn,
    mug: standIn.addItem({
      sku: 'MUG',
      name: 'Blue mug',
      barcode: '9521234500124',
      barcodes: [{ code: 'MUG-CASE', packQty: 12 }],
    }),
    towel: standIn.addItem({ sku: 'TOWEL', name: 'Tea towel' }),
    jar: standIn.addItem({ sku: 'JAR', name: 'Glass jar' }),
    coffee: standIn.addItem({ sku: 'COFFEE', name: 'Coffee beans', unit: 'kg' }),
    staging: standIn.addLocation({ code: 'DOCK', zone: 'staging' }),
    shelfA: standIn.addLocation({ code: 'A-1' }),
    shelfB: standIn.addLocation({ code: 'B-1' }),

    async openApp() {
      const options = { standIn, user: standIn.operator, settings: { scanMode: 'scanner' } };
      floor.platform = (await renderApp(options)).platform;
      await screen.findByRole('button', { name: /^To do \d/ });
    },

    /** Adds a task with `fields`, opens the app and starts the task. */
    async startTask(fields) {
      const task = standIn.addTask(fields);
      await floor.openApp();
      await pressButton(formatTaskTitle(task));
      await pressButton('Start');
      await screen.findByRole('button', { name: 'Report a problem' });
      return task;
    },

    scanCodes(...codes) {
      codes.forEach(code => floor.platform.scanCode(code));
    },

    expectSyncedTask(task, expected) {
      return waitFor(() => expect(standIn.getTask(task.id)).toMatchObject(expected));
    },

    expectDiscrepancies(expected) {
      return waitFor(() => expect(standIn.discrepancies).toMatchObject(expected));
    },
  };
  return floor;
}

export function expectVerdict(text) {
  expect(screen.getByTestId('verdict')).toHaveTextContent(text, { exact: false });
}

export function expectInstruction(text) {
  expect(screen.getByTestId('instruction')).toHaveTextContent(text, { exact: false });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Keys `value` on the open keypad and submits it. */
export async function keyNumber(value) {
  for (const character of String(value)) {
    fireEvent.press(screen.getByLabelText(character === '.' ? 'Decimal point' : character));
  }
  await pressButton(/^(Save|Add)$/);
}

export async function keyQuantity(qty) {
  await pressButton(/open keypad$/);
  await keyNumber(qty);
}

export async function submitReason(reason, submitLabel) {
  await pressControl('radio', reason);
  await pressButton(submitLabel);
}
