import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/CountBadge.jsx';
import { Icon } from '../components/Icon.jsx';
import { Text } from '../components/Text.jsx';
import { Touchable } from '../components/Touchable.jsx';
import { useBadgeCounts } from '../hooks/useBadgeCounts.js';
import { spacing } from '../theme/index.js';

export function TabButton({ tab, isSelected, onSelect, style }) {
  const badgeCount = useBadgeCounts()[tab.badgeKey];
  const color = isSelected ? 'heading' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${tab.label}, ${badgeCount} waiting` : tab.label}
      onPress={() => onSelect(tab.name)}
      style={[styles.tab, style]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {tab.label}
      </Text>
      <View>
        <Icon icon={tab.icon} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the label precedes the count in reading order as it does in aria-label.
  tab: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  badge: { top: -7, left: 6 },
});
