import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../../src/api/ApiError.js';
import { Button } from '../../../src/components/Button.jsx';
import {
  FormDueTimeField,
  FormQuantityField,
  FormTextField,
} from '../../../src/components/forms/fields.jsx';
import { FormSheet } from '../../../src/components/forms/FormSheet.jsx';
import { UnsavedChangesGuard } from '../../../src/components/forms/UnsavedChangesGuard.jsx';
import { useSubmit } from '../../../src/components/forms/useSubmit.js';
import { createStandIn } from '../../stand-in/standIn.js';
import { fillField, pressButton } from '../support/interactions.js';
import { renderComponent, renderScreens } from '../support/renderApp.jsx';

function OrderSheet({ onSubmit }) {
  const [isOpen, setIsOpen] = useState(true);
  const form = useForm({
    defaultValues: { ref: '', qty: null, dueAt: '2030-07-01T08:00:00.000Z' },
  });
  return (
    <FormSheet
      visible={isOpen}
      title="New order"
      form={form}
      submitLabel="Save"
      onSubmit={onSubmit}
      onClose={() => setIsOpen(false)}
    >
      <FormTextField control={form.control} name="ref" label="Reference" />
      <FormQuantityField control={form.control} name="qty" label="Quantity" unit="kg" />
      <FormDueTimeField control={form.control} name="dueAt" />
    </FormSheet>
  );
}

async function renderOrderSheet(onSubmit = jest.fn()) {
  const standIn = createStandIn();
  await renderComponent(<OrderSheet onSubmit={onSubmit} />, { standIn, user: standIn.operator });
  return onSubmit;
}

describe('FormSheet', () => {
  test('reads a decimal comma as a number', async () => {
    const onSubmit = await renderOrderSheet();
    await fillField('Quantity', '2,5');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ qty: 2.5 }));
  });

  test('keeps an unfinished quantity as it was typed', async () => {
    await renderOrderSheet();
    await fillField('Quantity', '2,');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2,');
  });

  test("reads a due time in the warehouse's time zone", async () => {
    const onSubmit = await renderOrderSheet();
    await pressButton(/^Due/);
    await pressButton('Next day');
    await fillField('Time', '1430');
    await pressButton('Set time');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(
      expect.objectContaining({ dueAt: '2030-07-02T13:30:00.000Z' }),
    );
  });

  test.each([
    ['a field error', { message: 'That is taken.', fields: { ref: 'That is taken.' } }],
    ['a general error', { message: 'The server is busy.' }],
  ])('shows %s once and keeps the values', async (_kind, errorBody) => {
    await renderOrderSheet(() => Promise.reject(new ApiError(422, errorBody)));
    await fillField('Reference', 'SO-1');
    await pressButton('Save');
    expect(screen.getByText(errorBody.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('SO-1');
  });

  test('asks before discarding changes', async () => {
    await renderOrderSheet();
    await fillField('Reference', 'SO-1');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('SO-1');
  });
});

describe('UnsavedChangesGuard', () => {
  function ListScreen({ navigation }) {
    return <Button label="New order" onPress={() => navigation.navigate('FormScreen')} />;
  }

  function FormScreen({ navigation }) {
    const form = useForm({ defaultValues: { ref: '' } });
    const submitForm = useSubmit(form, () => navigation.goBack());
    return (
      <>
        <FormTextField control={form.control} name="ref" label="Reference" />
        <Button label="Back" onPress={() => navigation.goBack()} />
        <Button label="Save" onPress={submitForm} />
        <UnsavedChangesGuard control={form.control} />
      </>
    );
  }

  beforeEach(async () => {
    await renderScreens({ ListScreen, FormScreen });
    await pressButton('New order');
    await fillField('Reference', 'SO-1');
  });

  test('stays on the form after Keep editing', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('SO-1');
  });

  test('leaves after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('New order')).toBeOnTheScreen();
  });

  test('does not ask when a submit leaves the screen', async () => {
    await pressButton('Save');
    expect(screen.getByText('New order')).toBeOnTheScreen();
  });
});
