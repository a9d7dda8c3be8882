import { findAmountRequest } from '@shelfhand/domain/flows/prompt.js';
import { getReceiptLimit, listVariances } from '@shelfhand/domain/flows/receive.js';
import {
  beans,
  CASE_OF_12,
  createTaskRunner,
  dock,
  findCode,
  mug,
  shelfA,
  towel,
} from './support.js';

function startReceive(...lines) {
  return createTaskRunner(
    'receive',
    lines.map(([item, qtyTarget]) => ({
      itemId: item.id,
      toLocationId: dock.id,
      qtyTarget,
      qtyLimit: getReceiptLimit(qtyTarget, item.unit),
    })),
  );
}

describe('scanning', () => {
  test('one scan of an order of 10 gives 1 of 10', () => {
    const receive = startReceive([mug, 10]);
    expect(receive.scanCode(mug)).toMatchObject({ result: 'ok', message: '+1 Mug' });
    expect(receive.listQuantities()).toEqual([1]);
  });

  test('a case of 12 and a single make 13 on one line', () => {
    const receive = startReceive([mug, 20]);
    receive.scanCode(CASE_OF_12);
    receive.scanCode(mug);
    expect(receive.listQuantities()).toEqual([13]);
  });

  test('an item that is not on the order is refused by name', () => {
    expect(startReceive([mug, 1]).scanCode(towel)).toMatchObject({
      result: 'wrong',
      message: 'Tea towel is not on REF-1. Set it aside.',
    });
  });

  test('a location is refused as the wrong kind of code', () => {
    expect(startReceive([mug, 1]).scanCode(shelfA).message).toBe(
      'That is a location. Scan the item.',
    );
  });

  test.each([
    ['unregistered', 'NOPE'],
    ['empty', ''],
    ['huge', '9'.repeat(100_000)],
    ['binary', '\0\x01\ud800'],
  ])('a code that is %s is not recognised', (_kind, code) => {
    expect(startReceive([mug, 1]).scanCode(code)).toMatchObject({
      result: 'unknown',
      message: 'Code not recognised.',
    });
  });

  test('a refused scan returns the very same task', () => {
    const receive = startReceive([mug, 5]);
    receive.scanCode(mug);
    const taskBefore = receive.task;
    receive.scanCode(towel);
    expect(receive.task).toBe(taskBefore);
  });

  test('lines of one item fill in turn before any goes over', () => {
    const receive = startReceive([mug, 10], [mug, 10]);
    receive.scanCode(CASE_OF_12);
    expect(receive.listQuantities()).toEqual([10, 2]);
  });

  test('a scan before Start is refused', () => {
    const receive = createTaskRunner('receive', [], { status: 'assigned' });
    expect(receive.scanCode(mug).message).toBe('Start the task first.');
  });
});

describe('the 110% cap', () => {
  test.each([
    [10, 11],
    [5, 5],
    [100, 110],
  ])('of %i expected, %i are taken and the next is refused', (qtyExpected, qtyLimit) => {
    const receive = startReceive([mug, qtyExpected]);
    expect(receive.scanCode(mug, { qty: qtyLimit }).result).toBe('ok');
    expect(receive.scanCode(mug).result).toBe('wrong');
  });

  test('a case over the cap is refused with both figures', () => {
    expect(startReceive([mug, 10]).scanCode(CASE_OF_12).message).toBe(
      'That is a case of 12. The 110% limit for Mug is 11. Set the extra aside.',
    );
  });

  test('a keyed total obeys the cap', () => {
    const receive = startReceive([mug, 10]);
    receive.scanCode(mug);
    expect(receive.keyQuantity('line-1', 12).title).toBe('Over the 110% limit');
  });
});

describe('quantities', () => {
  test('nothing can be keyed before the item is scanned', () => {
    expect(startReceive([mug, 10]).keyQuantity('line-1', 10).title).toBe('Scan first');
  });

  test('a counted unit takes no fraction', () => {
    expect(startReceive([mug, 10]).scanCode(mug, { qty: 1.5 }).message).toBe(
      'Enter a whole number.',
    );
  });

  test('7 kg and 0.35 kg meet an order of 7.35 kg exactly', () => {
    const receive = startReceive([beans, 7.35]);
    receive.scanCode(beans, { qty: 7 });
    receive.scanCode(beans, { qty: 0.35 });
    expect(listVariances(receive.task)).toEqual([]);
  });

  test('only a measured item asks for its amount first', () => {
    const { task } = startReceive([beans, 2.5], [mug, 1]);
    expect(findAmountRequest(task, beans.barcode, findCode)).toMatchObject({ qtyRemaining: 2.5 });
    expect(findAmountRequest(task, mug.barcode, findCode)).toBeNull();
  });

  test('undo restores the total from before the last keyed quantity', () => {
    const receive = startReceive([mug, 10]);
    receive.scanCode(mug);
    receive.keyQuantity('line-1', 9);
    receive.undoLastStep();
    expect(receive.listQuantities()).toEqual([1]);
  });

  test('an earlier scan cannot be undone', () => {
    const receive = startReceive([mug, 10]);
    receive.scanCode(mug, { uuid: 'first' });
    receive.scanCode(mug);
    expect(receive.applyAction('undo', { targetUuid: 'first' }).title).toBe('Cannot undo');
  });
});

describe('Finish', () => {
  test('needs a reason for a short line', () => {
    const receive = startReceive([mug, 10]);
    receive.scanCode(mug, { qty: 8 });
    expect(receive.applyAction('finish').message).toBe('Give a reason why Mug is short.');
  });

  test('raises a discrepancy with a positive quantity for each short and over line', () => {
    const receive = startReceive([mug, 10], [towel, 10]);
    receive.scanCode(mug, { qty: 8 });
    receive.scanCode(towel, { qty: 11 });
    const reasons = [
      { lineId: 'line-1', reason: 'Damaged' },
      { lineId: 'line-2', reason: 'Extra' },
    ];
    receive.applyAction('finish', { reasons });
    expect(receive.listDiscrepancies()).toMatchObject([
      { type: 'short', qty: 2, reason: 'Damaged' },
      { type: 'over', qty: 1, reason: 'Extra' },
    ]);
  });

  test('is when stock enters staging', () => {
    const receive = startReceive([mug, 2]);
    receive.scanCode(mug, { qty: 2 });
    expect(receive.listMovements()).toEqual([]);
    receive.applyAction('finish');
    expect(receive.listMovements()).toEqual([
      { itemId: mug.id, locationId: dock.id, qty: 2, reason: 'receipt' },
    ]);
  });
});
