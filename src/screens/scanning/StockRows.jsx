import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Button } from '../../components/Button.jsx';
import { Icon } from '../../components/Icon.jsx';
import { LabelValue } from '../../components/LabelValue.jsx';
import { Notice } from '../../components/Notice.jsx';
import { RecordCard } from '../../components/RecordCard.jsx';
import { Row } from '../../components/Row.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useSession } from '../../hooks/useSession.js';

const VIEWS = {
  item: {
    heading: 'Where it lives',
    emptyMessage: 'It is not in any location at the moment.',
    stockParam: 'itemId',
    describeRow: row => ({ title: row.locationCode, subtitle: ZONE_LABELS[row.zone] }),
    getRowCode: row => row.locationCode,
  },
  location: {
    heading: 'What belongs here',
    emptyMessage: 'Nothing is stored here at the moment.',
    stockParam: 'locationId',
    describeRow: row => ({ title: row.name, subtitle: row.sku }),
    getRowCode: row => row.sku,
  },
};
const FROZEN_BADGE = { label: 'Being counted', tone: 'warning' };

/** Lists an item's locations or a location's items. Only a supervisor's rows hold quantities. */
export function StockRows({ answer: { kind, id, stock, isTruncated }, onLookUp }) {
  const navigation = useNavigation();
  const isSupervisor = useSession().role === 'supervisor';
  const { heading, emptyMessage, stockParam, describeRow, getRowCode } = VIEWS[kind];

  return (
    <Section title={heading}>
      {stock.length === 0 && <Notice>{emptyMessage}</Notice>}
      {stock.map(row => (
        <RecordCard
          key={getRowCode(row)}
          {...describeRow(row)}
          badge={row.frozen ? FROZEN_BADGE : undefined}
          trailing={<Icon icon={ChevronRight} size={20} color="muted" />}
          onPress={() => onLookUp(getRowCode(row))}
        >
          {'qtyOnHand' in row && (
            <Row gap="xl" wrap>
              <LabelValue label="On hand" value={formatQuantity(row.qtyOnHand, row.unit)} />
              <LabelValue label="Reserved" value={formatQuantity(row.qtyReserved)} />
              <LabelValue label="Available" value={formatQuantity(row.qtyAvailable)} />
            </Row>
          )}
        </RecordCard>
      ))}
      {isTruncated && <Text variant="secondary">Only the first {stock.length} are shown.</Text>}
      {isSupervisor && (
        <Button
          label="Stock and movements"
          variant="outline"
          compact
          onPress={() => navigation.navigate('Stock', { [stockParam]: id })}
        />
      )}
    </Section>
  );
}
