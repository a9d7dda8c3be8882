import { LabelValue } from '../../../components/LabelValue.jsx';
import { Row } from '../../../components/Row.jsx';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';

const MAX_SHORT_VALUE_LENGTH = 6;
const MIN_WIDTHS_BY_COLUMN_COUNT = { 2: '47%', 3: '30%', 4: '22%' };

/** Draws `figures`, each `{label, value, color?}`, in one row, or in two columns if they are wide. */
export function FigureRow({ figures }) {
  const hasLargeText = useHasLargeText();
  const hasLongValue = figures.some(({ value }) => value.length > MAX_SHORT_VALUE_LENGTH);
  const minWidth = MIN_WIDTHS_BY_COLUMN_COUNT[hasLargeText || hasLongValue ? 2 : figures.length];
  return (
    <Row wrap align="flex-start">
      {figures.map(figure => (
        <LabelValue key={figure.label} large {...figure} style={{ minWidth }} />
      ))}
    </Row>
  );
}
