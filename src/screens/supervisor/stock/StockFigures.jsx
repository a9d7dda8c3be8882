import { formatQuantity } from '@shelfhand/domain/quantities.js';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet } from 'react-native';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { Row } from '../../../components/Row.jsx';

export const FROZEN_BADGE = { label: 'Frozen', tone: 'info', icon: Snowflake };

/** The quantities of an item or a stock row, side by side. */
export function StockFigures({ stock: { qtyOnHand, qtyReserved, qtyAvailable, qtyFrozen } }) {
  const renderFigure = (label, qty, color) => (
    <LabelValue
      large
      label={label}
      value={formatQuantity(qty)}
      color={qty > 0 ? color : 'muted'}
      style={styles.figure}
    />
  );
  return (
    <Row wrap align="flex-start">
      {renderFigure('On hand', qtyOnHand, 'text')}
      {renderFigure('Reserved', qtyReserved, 'warning')}
      {renderFigure('Available', qtyAvailable, 'good')}
      {qtyFrozen !== undefined && renderFigure('Frozen', qtyFrozen, 'info')}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '22%' },
});
