import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { createFloor, expectInstruction, getButton } from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function getReceiptFields(fields) {
  return { type: 'receive', lines: [{ item: floor.mug, to: floor.staging, qty: 1 }], ...fields };
}

function addReceipt(fields) {
  return floor.standIn.addTask(getReceiptFields(fields));
}

function getTimeIn(minutes) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

function listRowTitles() {
  return screen.getAllByText(/^(Up next|Then|Receive · .+)$/).map(text => text.props.children);
}

async function finishReceipt(fields) {
  await floor.startTask(getReceiptFields(fields));
  floor.scanCodes('MUG');
  await pressButton('Finish');
}

describe('My Tasks', () => {
  test("says that no tasks are assigned when there is only a colleague's", async () => {
    addReceipt({ assignee: floor.standIn.addUser() });
    await floor.openApp();
    expect(screen.getByText('No tasks assigned.')).toBeOnTheScreen();
  });

  test('sorts by priority and then by creation time', async () => {
    addReceipt({ ref: 'NEW', createdAt: getTimeIn(-5) });
    addReceipt({ ref: 'OLD', createdAt: getTimeIn(-10) });
    addReceipt({ ref: 'URGENT', priority: 1 });
    await floor.openApp();
    expect(listRowTitles()).toEqual([
      'Up next',
      'Receive · URGENT',
      'Then',
      'Receive · OLD',
      'Receive · NEW',
    ]);
  });

  test('the Due soon tile keeps overdue tasks and those due within the hour', async () => {
    addReceipt({ ref: 'LATE', dueAt: getTimeIn(-5) });
    addReceipt({ ref: 'SOON', dueAt: getTimeIn(30) });
    addReceipt({ ref: 'LATER', dueAt: getTimeIn(120) });
    addReceipt({ ref: 'UNDATED' });
    await floor.openApp();
    await pressButton('Due soon 2');
    expect(listRowTitles()).toEqual(['Receive · LATE', 'Receive · SOON']);
  });

  test('the Done today tile lists a finished task', async () => {
    await finishReceipt({ ref: 'FINISHED' });
    await pressButton('My Tasks');
    await pressButton('Done today 1');
    expect(listRowTitles()).toEqual(['Receive · FINISHED']);
  });

  test('shows progress and the queued actions on return from an offline flow', async () => {
    addReceipt({ ref: 'PO-1' });
    await floor.openApp();
    floor.platform.setOnline(false);
    await pressButton('Receive · PO-1');
    await pressButton('Start');
    floor.scanCodes('MUG');
    await pressButton('Back');
    expect(screen.getByText('Offline · 2 queued actions')).toBeOnTheScreen();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  test('Refresh fetches a change that was not announced', async () => {
    const task = addReceipt({ ref: 'BEFORE' });
    await floor.openApp();
    task.ref = 'AFTER';
    await pressButton('Refresh');
    expect(await screen.findByText('Receive · AFTER')).toBeOnTheScreen();
  });
});

describe('Task Detail', () => {
  test('says why a pack cannot start yet', async () => {
    const lines = [{ item: floor.mug, qty: 1 }];
    floor.standIn.addTask({ type: 'pack', ref: 'SO-1', lines, details: { waitingForPick: true } });
    await floor.openApp();
    await pressButton('Pack · SO-1');
    expect(getButton('Start')).toBeDisabled();
    expect(screen.getByText('Waiting for the rest of the order to be picked.')).toBeOnTheScreen();
  });

  test('a task that is reassigned leaves its flow at once', async () => {
    const task = await floor.startTask(getReceiptFields());
    act(() => floor.standIn.assignTask(task.id, floor.standIn.addUser()));
    expect(await screen.findByText('This task is no longer on your list')).toBeOnTheScreen();
  });
});

describe('the done screen', () => {
  test('starts the next task with one tap', async () => {
    floor.standIn.addTask({
      type: 'pick',
      lines: [{ item: floor.mug, from: floor.shelfB, qty: 1 }],
    });
    await finishReceipt();
    await pressButton('Start next');
    expectInstruction('B-1');
  });

  test("offers the same order's next task before an older one", async () => {
    addReceipt({ ref: 'OLDER' });
    const { sourceId } = addReceipt({ ref: 'FOLLOW-ON' });
    await finishReceipt({ sourceId });
    expect(getButton('Receive · FOLLOW-ON')).toBeOnTheScreen();
  });

  test("offers a more urgent task before the same order's", async () => {
    addReceipt({ ref: 'URGENT', priority: 1 });
    const { sourceId } = addReceipt({ ref: 'FOLLOW-ON' });
    await finishReceipt({ sourceId });
    expect(getButton('Receive · URGENT')).toBeOnTheScreen();
  });

  test('withdraws its summary when the server refuses the work', async () => {
    await floor.startTask({
      type: 'pick',
      lines: [{ item: floor.mug, from: floor.shelfA, qty: 1 }],
    });
    floor.platform.setOnline(false);
    floor.standIn.freezeStock(floor.shelfA);
    floor.scanCodes('A-1', 'MUG');
    await pressButton('Finish');
    floor.platform.setOnline(true);
    expect(await screen.findByText('Not finished after all')).toBeOnTheScreen();
    expect(await screen.findByText('Item frozen for counting.')).toBeOnTheScreen();
  });
});

describe('a scan outside a flow', () => {
  test('is looked up from My Tasks', async () => {
    const answer = { result: 'ok', kind: 'item', ...floor.mug, stock: [] };
    floor.standIn.stubRoute('GET /lookup', () => ({ status: 200, body: answer }));
    await floor.openApp();
    floor.scanCodes('MUG');
    expect(await screen.findByText('Blue mug')).toBeOnTheScreen();
  });

  test('is refused before the task is started', async () => {
    addReceipt({ ref: 'PO-1' });
    await floor.openApp();
    await pressButton('Receive · PO-1');
    floor.scanCodes('MUG');
    expect(await screen.findByText('Not counted. Tap Start first.')).toBeOnTheScreen();
    expect(floor.platform.sound.play).toHaveBeenLastCalledWith('bad');
  });

  test('is refused after the task is finished', async () => {
    await finishReceipt();
    floor.scanCodes('MUG');
    expect(floor.platform.sound.play).toHaveBeenLastCalledWith('bad');
  });
});
