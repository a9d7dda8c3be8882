import { getOpenConflict, getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { NEEDS_SUPERVISOR } from '@shelfhand/domain/messages.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { Card } from '../../../components/Card.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { spacing } from '../../../theme/index.js';
import { FlowLink } from '../frame/FlowLink.jsx';
import { PrintLabelsButton } from '../PrintLabelsButton.jsx';
import { ParcelRow } from './ParcelRow.jsx';

const MAX_LISTED_PARCELS = 5;

/** A large shipment lists only the next parcels that are still to scan. */
function listVisibleParcels(parcels) {
  return parcels.length > MAX_LISTED_PARCELS
    ? parcels.filter(parcel => !parcel.scanned).slice(0, MAX_LISTED_PARCELS)
    : parcels;
}

export const ShipmentCard = memo(function ShipmentCard({
  task,
  isIncluded,
  isKeptBack,
  onSetKeptBack,
}) {
  const { parcels, progress } = getPrompt(task);
  const toggleLabel = isKeptBack ? 'Send it' : 'Keep back';
  return (
    <Card testID="shipment" selected={isIncluded} style={styles.card}>
      <Row>
        <View style={styles.names}>
          <Text variant="strong">{task.ref}</Text>
          <Text variant="secondary" numberOfLines={1}>
            {task.partyName}
          </Text>
        </View>
        {isKeptBack && <Badge label="Kept back" tone="warning" />}
        <Text variant="title">
          {progress.done}
          <Text variant="secondary"> / {progress.total}</Text>
        </Text>
      </Row>
      <ProgressBar value={progress.done} total={progress.total} label="Parcels scanned" />
      {getOpenConflict(task) && (
        <Text variant="label" color="bad">
          {NEEDS_SUPERVISOR}
        </Text>
      )}
      {listVisibleParcels(parcels).map(parcel => (
        <ParcelRow key={parcel.label} {...parcel} />
      ))}
      <Row wrap justify="space-between" style={styles.links}>
        <PrintLabelsButton
          label="Print labels"
          aria-label={`Print labels of ${task.ref}`}
          request={{ kind: 'parcels', taskId: task.id }}
        />
        {(progress.done > 0 || isKeptBack) && (
          <FlowLink
            label={toggleLabel}
            aria-label={`${toggleLabel}: ${task.ref}`}
            onPress={() => onSetKeptBack(task.id, !isKeptBack)}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 0 },
  names: { flex: 1 },
  links: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm },
});
