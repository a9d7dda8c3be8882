import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { useBackOverride } from '../../../hooks/useBackOverride.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { ListScreen } from '../common/ListScreen.jsx';
import { useDetailPane } from '../common/useDetailPane.js';
import { AddRecordButtons } from './AddRecordButtons.jsx';
import { RECORD_KINDS } from './kinds.js';
import { LabelSelectionFooter } from './LabelSelectionFooter.jsx';
import { RecordList } from './RecordList.jsx';
import { RecordPage } from './RecordPage.jsx';

const TAB_OPTIONS = Object.values(RECORD_KINDS).map(({ name, label }) => ({ value: name, label }));

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}

export function MasterDataScreen({ navigation, route }) {
  const kind = RECORD_KINDS[route.params?.tab ?? 'items'];
  const isWide = useIsWide();
  const { selectedId, openDetail } = useDetailPane(kind.routeName, kind.paramName);
  // The records chosen for labels; null unless that choice is being made.
  const [checkedIds, setCheckedIds] = useState(null);
  useBackOverride(() => setCheckedIds(null), checkedIds !== null);

  function selectTab(tab) {
    setCheckedIds(null);
    navigation.setParams({ tab });
  }

  const actions = kind.isScannable && (
    <>
      <IconButton
        icon={FileUp}
        label={`Import ${kind.name}`}
        color="onHeader"
        onPress={() => navigation.navigate('Import', { kind: kind.name })}
      />
      <IconButton
        icon={Printer}
        label="Print labels"
        color="onHeader"
        onPress={() => setCheckedIds(checkedIds ? null : [])}
      />
    </>
  );

  return (
    <ListScreen
      header={<PageHeader title="Master Data" actions={actions} />}
      footer={
        checkedIds && (
          <LabelSelectionFooter
            kind={kind}
            selectedIds={checkedIds}
            onClose={() => setCheckedIds(null)}
          />
        )
      }
      detail={
        !checkedIds && selectedId && <RecordPage key={selectedId} kind={kind} id={selectedId} />
      }
      placeholder={
        checkedIds
          ? `Tick the ${kind.name} that need a label.`
          : `The ${kind.noun} that you choose opens here.`
      }
    >
      <Tabs options={TAB_OPTIONS} value={kind.name} onChange={selectTab} />
      <RecordList
        key={kind.name}
        kind={kind}
        selectedId={selectedId}
        checkedIds={checkedIds}
        onPress={checkedIds ? id => setCheckedIds(toggleId(checkedIds, id)) : openDetail}
      />
      {!checkedIds && (
        <AddRecordButtons
          kind={kind}
          onRecordAdded={isWide ? record => openDetail(record.id) : undefined}
          onRackAdded={setCheckedIds}
        />
      )}
    </ListScreen>
  );
}
