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

/** The line that was scanned last, with its stepper. A count's line has no target to show. */
export function ActiveLineCard({ flow, question, targetLabel }) {
  const { line, item, maxQty } = flow.prompt;
  const target = line.qtyTarget === null ? null : formatQuantity(line.qtyTarget);
  return (
    <Card selected testID="active-line" style={styles.card}>
      <Row>
        <View style={styles.names}>
          {question && <Text variant="label">{question}</Text>}
          <Text variant={question ? 'headline' : 'title'} numberOfLines={2}>
            {item.name}
          </Text>
          <Row gap="xs">
            <Text variant="secondary" numberOfLines={1} style={styles.sku}>
              {item.sku}
            </Text>
            {target && <Text variant="secondary">{`· ${targetLabel} ${target}`}</Text>}
          </Row>
        </View>
        {target && <Badge {...getProgressBadge(line)} />}
      </Row>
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
            compact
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
  names: { flex: 1 },
  sku: { flexShrink: 1 },
  stepper: { flexGrow: 20, flexBasis: 168 },
  allButton: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radius.card },
});
