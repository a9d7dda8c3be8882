import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider.jsx';
import { Row } from '../../../components/Row.jsx';
import { StepText } from './StepText.jsx';

/** The foot of an instruction card: what comes after this scan, and how much of it. */
export function QuantityRow({ title, subtitle, qty, unit }) {
  return (
    <>
      <Divider />
      <Row gap="md">
        <View style={styles.names}>
          <StepText variant="subtitle" numberOfLines={2}>
            {title}
          </StepText>
          <StepText variant="secondary" numberOfLines={1}>
            {subtitle}
          </StepText>
        </View>
        <StepText variant="display">
          {formatQuantity(qty)}
          <StepText variant="secondary"> {unit}</StepText>
        </StepText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
