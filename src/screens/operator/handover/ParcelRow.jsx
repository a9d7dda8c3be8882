import { formatQuantity } from '@shelfhand/domain/quantities.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';

export const ParcelRow = memo(function ParcelRow({ label, weightKg, scanned }) {
  const weight = formatQuantity(weightKg, 'kg');
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${weight}, ${scanned ? 'scanned' : 'not scanned'}`}
    >
      <Icon icon={scanned ? CircleCheck : Package} size={20} color={scanned ? 'good' : 'muted'} />
      <Text weight="semibold" color={scanned ? 'good' : 'text'} style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary">{weight}</Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  label: { flex: 1 },
});
