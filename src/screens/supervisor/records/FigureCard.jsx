import { StyleSheet } from 'react-native';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Row } from '../../../components/Row.jsx';

/** A line of a record with its quantities side by side. `figures` is `[{label, value, color?}]`. */
export function FigureCard({ figures, children, ...props }) {
  return (
    <RecordCard role="group" aria-label={props.title} {...props}>
      <Row wrap align="flex-start">
        {figures.map(figure => (
          <LabelValue key={figure.label} large {...figure} style={styles.figure} />
        ))}
      </Row>
      {children}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 72 },
});
