import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { warehouseSchema } from '@shelfhand/domain/schemas/masterData.js';
import Globe from 'lucide-react-native/icons/globe';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormSwitchRow, FormTextField } from '../../../components/forms/fields.jsx';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard.jsx';
import { useSubmit } from '../../../components/forms/useSubmit.js';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { PickerField } from '../../../components/PickerField.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SearchSheet } from '../../../components/SearchSheet.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { useSession } from '../../../hooks/useSession.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { FormFooter } from '../common/FormFooter.jsx';
import { RecordLoader } from '../common/RecordScreen.jsx';
import { joinParts } from '../common/text.js';

const TITLE = 'Warehouse settings';

/** Formats "America/New_York" as "America / New York". */
function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

function toTimeZoneOption({ id, name, countryName }) {
  return { value: id, label: formatTimeZone(id), description: joinParts(countryName, name) };
}

function TimeZoneField({ control }) {
  const { field, fieldState } = useController({ control, name: 'timezone' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Time zone"
        icon={Globe}
        text={formatTimeZone(field.value)}
        hint="Due times, “today” and manifests follow it, wherever the phone is."
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        visible={isOpen}
        title="Time zone"
        path="/time-zones"
        placeholder="City or country"
        toOption={toTimeZoneOption}
        value={field.value}
        onSelect={timeZone => field.onChange(timeZone.id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SettingsForm({ settings: { name, timezone, assignFollowOnTasks } }) {
  const navigation = useNavigation();
  const { patch } = useWrite();
  const { refreshSession } = useSession();
  const form = useForm({
    resolver: zodResolver(warehouseSchema),
    values: { name, timezone, assignFollowOnTasks },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;

  const saveSettings = useSubmit(form, async values => {
    await patch('/warehouse', values);
    refreshSession();
    showToast('Settings saved');
    navigation.goBack();
  });

  return (
    <Screen
      header={<PageHeader title={TITLE} />}
      footer={<FormFooter control={control} label="Save" onPress={saveSettings} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Warehouse name"
        icon={Warehouse}
        autoCapitalize="words"
      />
      <TimeZoneField control={control} />

      <MenuGroup title="Follow-on tasks">
        <FormSwitchRow
          control={control}
          name="assignFollowOnTasks"
          label="Assign automatically"
          description="A put-away, pack or handover goes to whoever finished the step before. Turn this off to assign them yourself from the board."
        />
      </MenuGroup>
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}

export function WarehouseSettingsScreen() {
  const resource = useResource('/warehouse');
  return (
    <RecordLoader resource={resource} title={TITLE}>
      {settings => <SettingsForm settings={settings} />}
    </RecordLoader>
  );
}
