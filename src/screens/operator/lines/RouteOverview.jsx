import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Text } from '../../../components/Text.jsx';
import { sizes, spacing } from '../../../theme/index.js';
import { ListSheet } from '../frame/ListSheet.jsx';
import { useIsCompact } from '../frame/useIsCompact.js';
import { getLineLocation } from './lineLocation.js';
import { LineRow } from './LineRow.jsx';

const NextLineCard = memo(function NextLineCard({ location, item, openSheet }) {
  return (
    <Card onPress={() => openSheet('route')} style={styles.card}>
      <Text variant="secondary">{item ? 'Next' : 'Last line'}</Text>
      {item && (
        <Text variant="strong" numberOfLines={1} style={styles.code}>
          {location.code}
        </Text>
      )}
      <Text variant="secondary" numberOfLines={1} style={styles.name}>
        {item?.name}
      </Text>
      <Text variant="strong" color="info">
        All lines
      </Text>
    </Card>
  );
});

/**
 * Where a pick or put-away goes next, and the sheet of all its lines. A compact window has no
 * room for the card, so StepPills holds the button there. Other props go to LineRow.
 */
export function RouteOverview({ flow, sheetHeader, ...rowProps }) {
  const { task, prompt } = flow;
  const { nextLine } = prompt;
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && (
        <NextLineCard
          location={nextLine && getLineLocation(task, nextLine)}
          item={task.items[nextLine?.itemId]}
          openSheet={flow.openSheet}
        />
      )}
      {flow.sheet?.type === 'route' && (
        <ListSheet
          title="All lines"
          header={sheetHeader}
          rows={task.lines}
          renderRow={line => (
            <LineRow task={task} line={line} selected={line === prompt.line} {...rowProps} />
          )}
          onClose={flow.closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: 10,
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  code: { flexShrink: 1 },
  name: { flex: 1 },
});
