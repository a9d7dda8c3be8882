import { getParcelLabel } from '@shelfhand/domain/flows/pack.js';
import { MAX_PARCELS } from '@shelfhand/domain/limits.js';
import { formatQuantity } from '@shelfhand/domain/quantities.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Divider } from '../../../components/Divider.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { createStyles, radius, sizes, spacing } from '../../../theme/index.js';
import { FlowLink } from '../frame/FlowLink.jsx';
import { PrintLabelsButton } from '../PrintLabelsButton.jsx';

function ParcelEditor({ flow, parcel, index }) {
  const styles = useStyles();
  const name = `Parcel ${index + 1}`;
  const isWeighed = parcel.weightKg !== null;
  return (
    <Row>
      <View style={styles.names}>
        <Text variant="strong">{name}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {parcel.label ?? getParcelLabel(flow.task, index)}
        </Text>
      </View>
      <Touchable
        aria-label={`${name} weight: ${isWeighed ? formatQuantity(parcel.weightKg, 'kg') : 'enter kg'}`}
        onPress={() => flow.openSheet('weight', { index })}
        style={[styles.weight, !isWeighed && styles.missingWeight]}
      >
        {isWeighed ? (
          <Text variant="title">{formatQuantity(parcel.weightKg)}</Text>
        ) : (
          <Text variant="strong" color="primary">
            Enter
          </Text>
        )}
        <Text variant="label">kg</Text>
      </Touchable>
      <IconButton
        large
        icon={Ellipsis}
        label={`${name} options`}
        color="muted"
        onPress={() => flow.openSheet('parcel', { index })}
        style={styles.options}
      />
    </Row>
  );
}

export function ParcelsCard({ flow, parcels, onAddParcel }) {
  const styles = useStyles();
  return (
    <Card selected style={styles.card}>
      {parcels.map((parcel, index) => (
        <ParcelEditor key={index} flow={flow} parcel={parcel} index={index} />
      ))}
      <View>
        <Divider />
        <Row wrap justify="space-between" style={styles.links}>
          <FlowLink
            icon={Plus}
            label="Add parcel"
            disabled={parcels.length >= MAX_PARCELS}
            onPress={onAddParcel}
          />
          <PrintLabelsButton
            label="Print labels"
            request={{ kind: 'parcels', taskId: flow.task.id, parcelCount: parcels.length }}
          />
        </Row>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 10, paddingTop: spacing.md, paddingBottom: 0 },
  names: { flex: 1 },
  weight: {
    minWidth: 108,
    minHeight: sizes.flowTouch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  missingWeight: { borderColor: colors.accent, backgroundColor: colors.warningTint },
  options: { marginLeft: -spacing.sm, marginRight: -spacing.lg },
  links: { marginHorizontal: -spacing.sm },
}));
