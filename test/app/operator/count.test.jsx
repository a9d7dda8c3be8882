import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { createFloor, expectInstruction, getButton, keyQuantity } from './floor.js';

let floor;
beforeEach(() => {
  floor = createFloor();
});

function startCount() {
  const { mug, towel, jar, shelfA, shelfB } = floor;
  return floor.startTask({
    type: 'count',
    lines: [
      { item: mug, from: shelfA },
      { item: towel, from: shelfA },
      { item: jar, from: shelfB },
    ],
  });
}

test('Submit waits for a line that was not counted', async () => {
  await startCount();
  floor.scanCodes('B-1', 'JAR', 'A-1', 'MUG');
  expect(getButton('Submit · 1 line still to count')).toBeDisabled();
});

test('scanned, keyed and "None here" figures are submitted', async () => {
  const task = await startCount();
  floor.scanCodes('A-1', 'MUG');
  await keyQuantity(31);
  await pressButton('None here: Tea towel');
  floor.scanCodes('B-1', 'JAR', 'JAR');
  await pressButton('Submit');
  await floor.expectSyncedTask(task, {
    status: 'done',
    lines: [{ qtyDone: 31 }, { qtyDone: 0 }, { qtyDone: 2 }],
  });
});

test('"None here" is offered only once the shelf is scanned', async () => {
  await startCount();
  expect(screen.queryByRole('button', { name: /None here/ })).toBeNull();
});

test('an unfinished shelf comes round again', async () => {
  await startCount();
  floor.scanCodes('A-1', 'MUG');
  await pressButton('Next location');
  expectInstruction('B-1');
  floor.scanCodes('B-1', 'JAR');
  await pressButton('Next location');
  expectInstruction('A-1');
});

test('an item that was not expected on the shelf adds a line', async () => {
  const task = await startCount();
  floor.scanCodes('A-1', 'JAR');
  await pressButton('One more');
  const addedLine = { itemId: floor.jar.id, fromLocationId: floor.shelfA.id, qtyDone: 2 };
  await floor.expectSyncedTask(task, { lines: [{}, {}, { qtyDone: 0 }, addedLine] });
});

describe('with a shelf that is expected to be empty', () => {
  async function countFirstShelf() {
    const { mug, shelfA, shelfB } = floor;
    const task = await floor.startTask({
      type: 'count',
      lines: [{ item: mug, from: shelfA }],
      locations: { [shelfA.id]: shelfA, [shelfB.id]: shelfB },
      details: { locationIds: [shelfA.id, shelfB.id] },
    });
    floor.scanCodes('A-1', 'MUG');
    return task;
  }

  test('Submit asks first if it was not visited', async () => {
    await countFirstShelf();
    await pressButton('Submit');
    expect(screen.getByText('You have not been to B-1')).toBeOnTheScreen();
  });

  test('"Submit anyway" submits the count', async () => {
    const task = await countFirstShelf();
    await pressButton('Submit');
    await pressButton('Submit anyway');
    await floor.expectSyncedTask(task, { status: 'done' });
  });

  test('Submit does not ask once it was scanned', async () => {
    const task = await countFirstShelf();
    floor.scanCodes('B-1');
    await pressButton('Submit');
    await floor.expectSyncedTask(task, { status: 'done' });
  });
});
