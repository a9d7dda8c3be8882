import { StyleSheet, useWindowDimensions } from 'react-native';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { Row } from '../../../components/Row.jsx';

// Approximate character widths in a large LabelValue, at the default text size.
const VALUE_CHARACTER_WIDTH = 14;
const LABEL_CHARACTER_WIDTH = 6.5;

function estimateWidth({ label, value }) {
  return Math.max(label.length * LABEL_CHARACTER_WIDTH, value.length * VALUE_CHARACTER_WIDTH);
}

/** Draws `figures`, each `{label, value, color?}`, in equal columns that wrap to fit the widest. */
export function FigureRow({ figures }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(...figures.map(estimateWidth)) * fontScale;
  return (
    <Row wrap align="flex-start">
      {figures.map(figure => (
        <LabelValue key={figure.label} large {...figure} style={[styles.figure, { flexBasis }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
