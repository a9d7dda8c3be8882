import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { IconTile } from './IconTile.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function MenuRow({ icon, label, description, value, trailing, tone, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {icon && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.summary}>
        <Text weight="semibold" color={tone === 'bad' ? 'bad' : 'text'}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {value !== undefined && (
        <Text color="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} size={20} color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  summary: { flex: 1 },
  value: { maxWidth: '45%' },
});
