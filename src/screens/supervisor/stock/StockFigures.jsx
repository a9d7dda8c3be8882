import { formatQuantity } from '@shelfhand/domain/quantities.js';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { FigureRow } from '../common/FigureRow.jsx';

export const FROZEN_BADGE = { label: 'Frozen', tone: 'info', icon: Snowflake };

function toFigure(label, qty, color) {
  return { label, value: formatQuantity(qty), color: qty > 0 ? color : 'muted' };
}

/** The quantities of an item or a stock row, side by side. */
export function StockFigures({ stock: { qtyOnHand, qtyReserved, qtyAvailable, qtyFrozen } }) {
  const figures = [
    toFigure('On hand', qtyOnHand, 'text'),
    toFigure('Reserved', qtyReserved, 'warning'),
    toFigure('Available', qtyAvailable, 'good'),
  ];
  if (qtyFrozen !== undefined) {
    figures.push(toFigure('Frozen', qtyFrozen, 'info'));
  }
  return <FigureRow figures={figures} />;
}
