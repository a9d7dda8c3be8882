import { IMPORT_KINDS, MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@shelfhand/domain/imports.js';
import Download from 'lucide-react-native/icons/download';
import { Badge } from '../../../components/Badge.jsx';
import { Button } from '../../../components/Button.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatNumber, IMPORT_VIEWS } from './importKinds.js';
import { useCsvDownload } from './useCsvDownload.js';

export function ImportGuide({ kind }) {
  const { downloadCsv, isPending } = useCsvDownload();
  return (
    <>
      <Notice>{IMPORT_VIEWS[kind].guidance}</Notice>
      <Button
        compact
        variant="outline"
        icon={Download}
        label="Download template"
        loading={isPending}
        onPress={() => downloadCsv({ url: `/imports/${kind}/template` }, `${kind}-template.csv`)}
      />
      <MenuGroup title="Columns">
        {IMPORT_KINDS[kind].columns.map(column => (
          <MenuRow
            key={column.field}
            label={column.heading}
            description={column.hint}
            trailing={column.required && <Badge label="Required" tone="info" />}
          />
        ))}
      </MenuGroup>
      <Text variant="secondary">
        Columns can be in any order, and others are ignored. A file can have up to{' '}
        {formatNumber(MAX_IMPORT_ROWS)} rows and {MAX_IMPORT_MEGABYTES} MB.
      </Text>
    </>
  );
}
