import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Divider.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';

/** The foot of an instruction card: what comes after this scan, and how much of it. */
export function QuantityRow({ title, subtitle, qty, unit }) {
  return (
    <>
      <Divider />
      <Row gap="md">
        <View style={styles.names}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          {formatQuantity(qty)}
          <Text variant="secondary"> {unit}</Text>
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
