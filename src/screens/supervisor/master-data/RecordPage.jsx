import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { Footer } from '../../../components/Footer.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { PrintLabelsSheet } from '../../../components/labels/PrintLabelsSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { ResourceView } from '../../../components/ResourceView.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { RecordLoader } from '../common/RecordScreen.jsx';
import { RECORD_KINDS } from './kinds.js';

function LoadedRecordPage({ kind, resource }) {
  const record = resource.data;
  const title = kind.getTitle(record);
  const { patch, isPending } = useWrite();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function saveActive(active) {
    await patch(`${kind.path}/${record.id}`, { active });
    showToast(`${title} ${active ? 'reactivated' : 'deactivated'}`);
  }

  const header = (
    <PageHeader
      title={title}
      bandLeft={kind.getSubtitle(record) ?? kind.routeName}
      bandRight={record.active ? 'Active' : 'Inactive'}
      actions={
        kind.isScannable && (
          <IconButton
            icon={Printer}
            label="Print label"
            color="onHeader"
            onPress={() => setDialog('print')}
          />
        )
      }
    />
  );
  const footer = (
    <Footer>
      {record.active ? (
        <Button
          variant="dangerOutline"
          label="Deactivate"
          onPress={() => setDialog('deactivate')}
        />
      ) : (
        <Button
          variant="outline"
          label="Reactivate"
          loading={isPending}
          onPress={() => saveActive(true).catch(error => showToast(error.message, 'bad'))}
        />
      )}
      <Button icon={Pencil} label="Edit" onPress={() => setDialog('edit')} />
    </Footer>
  );

  return (
    <Screen
      width="page"
      header={header}
      footer={footer}
      onRefresh={resource.refetch}
      isRefreshing={resource.isRefreshing}
    >
      {!record.active && <Notice tone="warning">{`This ${kind.noun} is inactive.`}</Notice>}
      <ResourceView resource={resource}>{() => <kind.Details record={record} />}</ResourceView>
      {dialog === 'edit' && <kind.Form kind={kind} record={record} onClose={closeDialog} />}
      <PrintLabelsSheet
        visible={dialog === 'print'}
        request={kind.isScannable ? { kind: kind.name, ids: [record.id] } : null}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'deactivate'}
        title={`Deactivate ${title}?`}
        message={kind.describeDeactivation(record)}
        confirmLabel="Deactivate"
        onConfirm={() => saveActive(false)}
        onClose={closeDialog}
      />
    </Screen>
  );
}

/** The page of one item, location, courier or user. */
export function RecordPage({ kind, id }) {
  const resource = useResource(`${kind.path}/${id}`);
  return (
    <RecordLoader resource={resource} title={kind.routeName}>
      {() => <LoadedRecordPage kind={kind} resource={resource} />}
    </RecordLoader>
  );
}

/** Serves the route of each kind: Item, Location, Courier and User. */
export function MasterRecordScreen({ route }) {
  const kind = Object.values(RECORD_KINDS).find(({ routeName }) => routeName === route.name);
  return <RecordPage kind={kind} id={route.params[kind.paramName]} />;
}
