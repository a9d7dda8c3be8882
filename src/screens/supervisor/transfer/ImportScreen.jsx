import { usePreventRemove } from '@react-navigation/native';
import { IMPORT_KINDS } from '@shelfhand/domain/imports.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SplitView } from '../../../components/SplitView.jsx';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { IMPORT_VIEWS } from './importKinds.js';
import { ImportPage } from './ImportPage.jsx';
import { useImport } from './useImport.js';

function KindList({ selectedKind, onSelect }) {
  return (
    <Screen>
      {Object.entries(IMPORT_VIEWS).map(([kind, { icon, tone, summary }]) => (
        <RecordCard
          key={kind}
          icon={icon}
          tone={tone}
          title={IMPORT_KINDS[kind].label}
          subtitle={summary}
          selected={kind === selectedKind}
          trailing={<Icon icon={ChevronRight} size={20} color="muted" />}
          onPress={() => onSelect(kind)}
        />
      ))}
      <Text variant="secondary" align="center">
        Setting up a warehouse? Work from the top down. You see a preview before anything is saved.
      </Text>
    </Screen>
  );
}

function SavingGuard({ isSaving, navigation }) {
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isSaving, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Leave during the import?"
      message="It carries on without you, but you won’t see whether it worked."
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function ImportScreen({ navigation, route }) {
  const isWide = useIsWide();
  const kind = route.params?.kind ?? (isWide ? 'items' : undefined);
  const run = useImport(kind);
  const page = kind && <ImportPage key={kind} kind={kind} run={run} />;
  const selectKind = next =>
    isWide ? navigation.setParams({ kind: next }) : navigation.push('Import', { kind: next });

  return (
    <>
      {page && !isWide ? (
        page
      ) : (
        <Screen scroll={false} width="full" header={<PageHeader title="Import" />}>
          <SplitView list={<KindList selectedKind={kind} onSelect={selectKind} />} detail={page} />
        </Screen>
      )}
      <SavingGuard isSaving={run.isSaving} navigation={navigation} />
    </>
  );
}
