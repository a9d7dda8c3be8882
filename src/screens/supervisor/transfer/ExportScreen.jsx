import { EXPORT_KINDS } from '@shelfhand/domain/exports.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Section } from '../../../components/Section.jsx';
import { useDates } from '../../../hooks/useDates.js';
import { useNow } from '../../../hooks/useNow.js';
import { useColors } from '../../../theme/index.js';
import { listExportPeriods } from './exportPeriods.js';
import { useCsvDownload } from './useCsvDownload.js';

const EXPORT_VIEWS = {
  stock: { icon: Boxes, tone: 'putaway' },
  movements: { icon: ArrowRightLeft, tone: 'info' },
  variances: { icon: ClipboardList, tone: 'count' },
  discrepancies: { icon: TriangleAlert, tone: 'warning' },
  handovers: { icon: Truck, tone: 'handover' },
};
const DATED_KINDS = Object.keys(EXPORT_KINDS).filter(kind => EXPORT_KINDS[kind].isDated);

function ExportCard({ kind, period: { from, to }, style }) {
  const colors = useColors();
  const { downloadCsv, isPending } = useCsvDownload();
  const { label, description } = EXPORT_KINDS[kind];
  const periodName = from === to ? (from ?? 'all') : `${from}-to-${to}`;
  const request = { url: `/exports/${kind}`, params: { from, to } };
  return (
    <RecordCard
      {...EXPORT_VIEWS[kind]}
      title={label}
      style={style}
      subtitle={description}
      aria-busy={isPending}
      disabled={isPending}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label="Preparing the file" color={colors.info} />
        ) : (
          <Icon icon={Download} size={20} color="info" />
        )
      }
      onPress={() => downloadCsv(request, `${kind}-${periodName}.csv`)}
    />
  );
}

export function ExportScreen() {
  const periods = listExportPeriods(useNow(), useDates().timeZone);
  const [periodValue, setPeriodValue] = useState('month');
  const findPeriod = value => periods.find(period => period.value === value);
  return (
    <Screen
      width="page"
      header={<PageHeader title="Export" bandLeft="CSV files for any spreadsheet" />}
    >
      <ExportCard kind="stock" period={findPeriod('today')} />
      <Section title="History">
        <ChipGroup
          aria-label="Period"
          options={periods}
          value={periodValue}
          onChange={setPeriodValue}
        />
        <Row wrap gap="md" align="stretch">
          {DATED_KINDS.map(kind => (
            <ExportCard
              key={kind}
              kind={kind}
              period={findPeriod(periodValue)}
              style={styles.gridCard}
            />
          ))}
        </Row>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridCard: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
