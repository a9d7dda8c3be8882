import { findLineBlocker } from '@shelfhand/domain/flows/blockers.js';
import { FROZEN_MESSAGE } from '@shelfhand/domain/messages.js';
import { formatQuantity, isMeasuredUnit } from '@shelfhand/domain/quantities.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Card } from '../../../components/Card.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { spacing } from '../../../theme/index.js';
import { FlowLink } from '../frame/FlowLink.jsx';
import { getProgressBadge } from './lineBadges.js';
import { getLineLocation } from './lineLocation.js';

function getExceptionBadge(line, blocker) {
  if (line.status === 'short') {
    return { label: 'Short', tone: 'bad' };
  }
  if (blocker === FROZEN_MESSAGE) {
    return { label: 'Frozen for counting', tone: 'info', icon: Snowflake };
  }
  if (blocker) {
    return { label: 'On hold', tone: 'bad' };
  }
  return line.qtyTarget !== null && line.qtyDone > line.qtyTarget ? getProgressBadge(line) : null;
}

function LineQuantity({ line, unit }) {
  const target = line.qtyTarget === null ? '' : ` / ${formatQuantity(line.qtyTarget)}`;
  return (
    <Text variant="title" maxFontSizeMultiplier={1.4}>
      {formatQuantity(line.qtyDone)}
      <Text variant="secondary">{isMeasuredUnit(unit) ? `${target} ${unit}` : target}</Text>
    </Text>
  );
}

const LineCard = memo(function LineCard({
  line,
  item,
  locationCode,
  blocker,
  selected,
  onOpenKeypad,
  onSetQuantity,
}) {
  const isBlind = line.qtyTarget === null;
  const isUncounted = isBlind && line.status === 'open';
  const canKey = onOpenKeypad && line.scanned && line.status !== 'short';
  const badge = getExceptionBadge(line, blocker);
  return (
    <Card
      testID="line"
      selected={selected}
      onPress={canKey ? () => onOpenKeypad(line.id) : undefined}
      style={styles.card}
    >
      <Row>
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={4}>
            {item.name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {locationCode && (
              <Text weight="bold" color="heading">
                {locationCode} ·{' '}
              </Text>
            )}
            {item.sku}
            {isUncounted && ' · not counted yet'}
          </Text>
        </View>
        {!isUncounted && <LineQuantity line={line} unit={item.unit} />}
        {isUncounted && onSetQuantity && (
          <FlowLink
            label="None here"
            aria-label={`None here: ${item.name}`}
            onPress={() => onSetQuantity(line.id, 0)}
            style={styles.noneHere}
          />
        )}
        {line.status === 'done' && !badge && <Icon icon={CircleCheck} color="good" />}
      </Row>
      {!isBlind && (
        <Row>
          <ProgressBar value={line.qtyDone} total={line.qtyTarget} style={styles.progress} />
          {badge && <Badge {...badge} />}
        </Row>
      )}
    </Card>
  );
});

/**
 * One line of `task`. With `onOpenKeypad(lineId)` a scanned line can be tapped, and with
 * `onSetQuantity(lineId, qty)` an uncounted one offers "None here". It renders again only when
 * its own line changes.
 */
export function LineRow({ task, line, showLocation = true, ...props }) {
  return (
    <LineCard
      line={line}
      item={task.items[line.itemId]}
      locationCode={showLocation ? getLineLocation(task, line)?.code : undefined}
      blocker={line.status === 'open' ? findLineBlocker(task, line) : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  names: { flex: 1 },
  progress: { flex: 1 },
  noneHere: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
