import { createLocation } from '../../support/scenarios.js';
import {
  chooseOption,
  expectText,
  fillFields,
  getField,
  tapButton,
  tapCard,
} from '../support/controls.js';
import { expect, expectAccessible, scanCode, test } from '../support/fixtures.js';
import { openMasterData, printLabels, saveForm } from './steps.js';

test('a rack is previewed, added and labelled', async ({ page, warehouse }) => {
  const expectedCodes = ['A-01-1', 'A-01-2', 'A-02-1', 'A-02-2'];
  await createLocation(warehouse, { code: 'OLD-1' });
  await openMasterData(page, warehouse, 'Locations');
  await tapButton(page, 'Add rack');
  await fillFields(page, { 'First code': 'A-01-1', 'Last code': 'A-02-2' });
  await expectText(page, expectedCodes.join(', '));
  await expectAccessible(page);
  await saveForm(page);
  await tapButton(page, 'Print 4');

  expect(await printLabels(page)).toEqual(expectedCodes);
});

test('a location gets a new zone, sequence and scanned barcode', async ({ page, warehouse }) => {
  const { id } = await createLocation(warehouse, { code: 'A-01' });
  await openMasterData(page, warehouse, 'Locations');
  await tapCard(page, 'A-01');
  await tapButton(page, 'Edit');
  await chooseOption(page, 'Packing');
  await scanCode(page, '000731');
  await expect(getField(page, 'Barcode')).toHaveValue('000731');
  await expectAccessible(page);
  await saveForm(page, { 'Pick sequence': '5' });

  await expectText(page, 'Packing zone');
  await expectAccessible(page);
  expect(await warehouse.supervisor.get(`/locations/${id}`)).toMatchObject({
    barcode: '000731',
    pickSeq: 5,
  });
  await tapButton(page, 'Print label');
  expect(await printLabels(page)).toEqual(['000731']);
});
