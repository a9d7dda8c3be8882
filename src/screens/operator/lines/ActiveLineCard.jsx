import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Card } from '../../../components/Card.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { radius, spacing } from '../../../theme/index.js';
import { FlowButton } from '../frame/FlowButton.jsx';
import { QuantityStepper } from '../quantity/QuantityStepper.jsx';
import { getProgressBadge } from './lineBadges.js';

const MAX_TITLE_LENGTH = 24;

/** The line that was scanned last, with its stepper. A count's line has no target to show. */
export function ActiveLineCard({ flow, question, targetLabel }) {
  const { line, item, maxQty } = flow.prompt;
  const target = line.qtyTarget === null ? null : formatQuantity(line.qtyTarget);
  return (
    <Card selected testID="active-line" style={styles.card}>
      <View>
        {question && <Text variant="label">{question}</Text>}
        <Text
          variant={item.name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'}
          numberOfLines={2}
        >
          {item.name}
        </Text>
        <Row>
          <Text variant="secondary" style={styles.details}>
            {target ? `${item.sku} · ${targetLabel}\u00a0${target}` : item.sku}
          </Text>
          {target && <Badge {...getProgressBadge(line)} />}
        </Row>
      </View>
      <Row wrap align="stretch">
        <QuantityStepper
          value={line.qtyDone}
          suffix={item.unit}
          max={maxQty}
          onChange={qty => flow.setQuantity(line.id, qty)}
          onOpenKeypad={() => flow.openKeypad(line.id)}
          style={styles.stepper}
        />
        {target && (
          <FlowButton
            variant="outline"
            label={`All ${target}`}
            disabled={line.qtyDone >= line.qtyTarget}
            onPress={() => flow.setQuantity(line.id, line.qtyTarget)}
            style={styles.allButton}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  details: { flex: 1 },
  stepper: { flexGrow: 20, flexBasis: 168 },
  allButton: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radius.card },
});
