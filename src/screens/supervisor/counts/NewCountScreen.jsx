import { zodResolver } from '@hookform/resolvers/zod';
import { newCountSchema } from '@shelfhand/domain/schemas/counts.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard.jsx';
import { useSubmit } from '../../../components/forms/useSubmit.js';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { AssigneeField, DEFAULT_TASK_OPTIONS, ScheduleFields } from '../board/taskFields.jsx';
import { FormFooter } from '../common/FormFooter.jsx';
import { useCodeLookup } from '../common/useCodeLookup.js';
import { FreezePreview, useFreezePreview } from './FreezePreview.jsx';
import { SCOPE_KINDS, ScopeField } from './ScopeField.jsx';

const listIds = records => records.map(record => record.id);

/** The form holds the scope as ids; this keeps the chosen records beside it for their names. */
function useCountScope(form, initialRecords) {
  const [recordsById] = useState(() => new Map(initialRecords.map(record => [record.id, record])));
  const itemIds = useWatch({ control: form.control, name: 'itemIds' });
  const locationIds = useWatch({ control: form.control, name: 'locationIds' });

  function setIncluded(kind, record, isIncluded) {
    const { field } = SCOPE_KINDS[kind];
    const otherIds = form.getValues(field).filter(id => id !== record.id);
    recordsById.set(record.id, record);
    form.setValue(field, isIncluded ? [...otherIds, record.id] : otherIds, { shouldDirty: true });
  }

  useCodeLookup(['item', 'location'], entry => setIncluded(entry.kind, entry, true));
  return {
    itemIds,
    locationIds,
    items: itemIds.map(id => recordsById.get(id)),
    locations: locationIds.map(id => recordsById.get(id)),
    toggleRecord: (kind, record) =>
      setIncluded(kind, record, ![...itemIds, ...locationIds].includes(record.id)),
  };
}

export function NewCountScreen({ navigation, route }) {
  const { items = [], locations = [] } = route.params ?? {};
  const isWide = useIsWide();
  const { post } = useWrite();
  const form = useForm({
    resolver: zodResolver(newCountSchema),
    defaultValues: {
      ...DEFAULT_TASK_OPTIONS,
      itemIds: listIds(items),
      locationIds: listIds(locations),
    },
  });
  const { control } = form;
  const scope = useCountScope(form, [...items, ...locations]);
  const { preview, error } = useFreezePreview(scope.itemIds, scope.locationIds);
  const hasItems = scope.items.length > 0;
  const hasLocations = scope.locations.length > 0;
  const hasScope = hasItems || hasLocations;
  const canOpen = hasScope && !preview?.blocker;
  const disabledLabel = hasScope ? 'Change what to count' : 'Choose what to count';

  const openCount = useSubmit(form, async values => {
    const count = await post('/counts', values);
    showToast(`${count.ref} opened`);
    if (isWide) {
      navigation.navigate('Counts', { countId: count.id });
    } else {
      navigation.replace('CountReview', { countId: count.id });
    }
  });

  return (
    <Screen
      header={<PageHeader title="New count" />}
      footer={
        <FormFooter
          control={control}
          label={canOpen ? 'Open count' : disabledLabel}
          disabled={!canOpen}
          onPress={openCount}
        />
      }
    >
      <ScopeField
        kind="location"
        records={scope.locations}
        hint={hasItems && !hasLocations && 'Every shelf that holds these items.'}
        onToggle={scope.toggleRecord}
      />
      <ScopeField
        kind="item"
        records={scope.items}
        hint={hasLocations && !hasItems && 'Everything at these locations.'}
        onToggle={scope.toggleRecord}
      />
      <FreezePreview preview={preview} error={error} />
      <AssigneeField control={control} heldPicks={preview?.heldPicks} />
      <ScheduleFields control={control} />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}
