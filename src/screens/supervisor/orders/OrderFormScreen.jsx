import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount } from '@shelfhand/domain/messages.js';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { Field } from '../../../components/Field.jsx';
import { pickChangedValues } from '../../../components/forms/changedValues.js';
import { FormTextField } from '../../../components/forms/fields.jsx';
import { getNextFieldProps } from '../../../components/forms/nextField.js';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard.jsx';
import { useSubmit } from '../../../components/forms/useSubmit.js';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { ScanSheet } from '../../../components/scanning/ScanSheet.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SearchSheet } from '../../../components/SearchSheet.jsx';
import { Section } from '../../../components/Section.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useResource } from '../../../hooks/useResource.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { FormFooter } from '../common/FormFooter.jsx';
import { RecordLoader } from '../common/RecordScreen.jsx';
import { ORDER_KINDS } from './orderKinds.js';
import { describeAvailability, OrderLineField } from './OrderLineField.jsx';
import { createFormLine, useOrderLines } from './useOrderLines.js';

const ACTIVE_ONLY = { active: true };
const REMOTE_CHANGE_WARNING =
  'Somebody else has just changed this order’s lines. If you change them too, yours replace theirs.';

function getDefaultValues(kind, order) {
  return {
    ref: order?.ref ?? '',
    [kind.partyField]: order?.[kind.partyField] ?? '',
    lines: (order?.lines ?? []).map(line =>
      createFormLine(kind, line.itemId, line, line[kind.qtyField]),
    ),
  };
}

/** True once the saved lines of `order` differ from those that the form opened with. */
function useHasRemoteLineChanges(kind, order) {
  const savedLines = JSON.stringify(order?.lines.map(line => [line.itemId, line[kind.qtyField]]));
  const [initialLines] = useState(savedLines);
  return savedLines !== initialLines;
}

function toItemOption(item) {
  return { value: item.id, label: item.name, description: describeAvailability(item) };
}

function AddLineButtons({ control, onAddItem, onScanCode }) {
  const [sheet, setSheet] = useState(null);
  const linesError = useFormState({ control }).errors.lines;
  return (
    <Field error={linesError?.message ?? linesError?.root?.message}>
      <ButtonRow>
        <Button
          compact
          variant="outline"
          label="Add item"
          icon={Plus}
          onPress={() => setSheet('search')}
        />
        <Button
          compact
          variant="outline"
          label="Scan item"
          icon={ScanBarcode}
          onPress={() => setSheet('scan')}
        />
      </ButtonRow>
      <SearchSheet
        visible={sheet === 'search'}
        title="Add item"
        path="/items"
        params={ACTIVE_ONLY}
        toOption={toItemOption}
        placeholder="Name, SKU or barcode"
        emptyMessage="There are no items yet. Add them under More, Master Data."
        onSelect={onAddItem}
        onClose={() => setSheet(null)}
      />
      <ScanSheet
        visible={sheet === 'scan'}
        title="Scan an item"
        onCode={onScanCode}
        onClose={() => setSheet(null)}
      />
    </Field>
  );
}

/** Names the first faulty line, which may be scrolled out of view. */
function SaveFooter({ control, warning, onSave }) {
  const lineErrors = useFormState({ control }).errors.lines;
  const faultyIndex = Array.isArray(lineErrors) ? lineErrors.findIndex(Boolean) : -1;
  return (
    <FormFooter
      control={control}
      note={faultyIndex >= 0 && `Check line ${faultyIndex + 1}.`}
      warning={warning}
      label="Save order"
      onPress={onSave}
    />
  );
}

function OrderForm({ kind, order, onSaved }) {
  const { post, patch } = useWrite();
  const listRef = useRef(null);
  const form = useForm({
    resolver: zodResolver(kind.schema),
    defaultValues: getDefaultValues(kind, order),
  });
  const { control } = form;
  const { lines, addLine, addLineByCode, removeLine } = useOrderLines(kind, form);

  const hasRemoteLineChanges = useHasRemoteLineChanges(kind, order);

  // Brings a new line into view, with the buttons that add the next.
  const previousLineCount = useRef(lines.length);
  useEffect(() => {
    if (lines.length > previousLineCount.current) {
      listRef.current?.scrollToEnd();
    }
    previousLineCount.current = lines.length;
  }, [lines.length]);

  const saveOrder = useSubmit(form, async values => {
    const savedOrder = await (order
      ? patch(`${kind.path}/${order.id}`, pickChangedValues(form, values))
      : post(kind.path, values));
    showToast(`${savedOrder.ref} saved`);
    onSaved(savedOrder);
  });

  return (
    <Screen
      scroll={false}
      header={<PageHeader title={order ? `Edit ${order.ref}` : `New ${kind.noun}`} />}
      footer={
        <SaveFooter
          control={control}
          warning={hasRemoteLineChanges && REMOTE_CHANGE_WARNING}
          onSave={saveOrder}
        />
      }
    >
      <List
        ref={listRef}
        rows={lines}
        renderRow={(line, index) => (
          <OrderLineField
            key={`${line.id} ${index}`}
            kind={kind}
            control={control}
            index={index}
            item={line.item}
            onRemove={() => removeLine(index)}
          />
        )}
        header={
          <>
            <FormTextField
              control={control}
              name="ref"
              {...getNextFieldProps(form, kind.partyField)}
              label="Reference"
              placeholder={`Such as ${kind.refExample}`}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name={kind.partyField}
              label={kind.partyLabel}
              autoCapitalize="words"
            />
            <Section title={lines.length > 0 ? formatCount(lines.length, 'line') : 'Lines'} />
          </>
        }
        footer={<AddLineButtons control={control} onAddItem={addLine} onScanCode={addLineByCode} />}
      />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}

export function OrderFormScreen({ navigation, route }) {
  const { orderId } = route.params;
  const kind = ORDER_KINDS[route.params.kind];
  const isWide = useIsWide();
  const resource = useResource(orderId ? `${kind.path}/${orderId}` : null);

  function openNewOrder(order) {
    if (isWide) {
      navigation.navigate('Orders', { kind: kind.name, orderId: order.id });
    } else {
      navigation.replace(kind.routeName, { orderId: order.id });
    }
  }

  if (!orderId) {
    return <OrderForm kind={kind} onSaved={openNewOrder} />;
  }
  return (
    <RecordLoader resource={resource} title="Edit order">
      {order => <OrderForm kind={kind} order={order} onSaved={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
