import { StyleSheet, useWindowDimensions } from 'react-native';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';
import { FigureRow } from './FigureRow.jsx';

// From this window width, a detail pane has room for a line's name and figures in one row.
const SINGLE_ROW_BREAKPOINT = 1200;

/** A line of a record with its quantities side by side. `figures` is `[{label, value, color?}]`. */
export function FigureCard({ figures, children, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= SINGLE_ROW_BREAKPOINT;
  const trailingFigures = (
    <Row align="flex-start">
      {figures.map(figure => (
        <LabelValue key={figure.label} large {...figure} style={styles.column} />
      ))}
    </Row>
  );
  return (
    <RecordCard
      role="group"
      aria-label={props.title}
      trailing={isSingleRow && trailingFigures}
      {...props}
    >
      {!isSingleRow && <FigureRow figures={figures} />}
      {children}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 76, alignItems: 'flex-end' },
});
