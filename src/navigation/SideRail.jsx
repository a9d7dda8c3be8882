import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../components/Logo.jsx';
import { createStyles, radius, spacing } from '../theme/index.js';
import { TabButton } from './TabButton.jsx';

/** Takes the place of the supervisor's tab bar in a wide window. */
export function SideRail({ tabs, selectedName, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, { paddingTop: insets.top }]}>
      <View style={styles.logo}>
        <Logo size={44} />
      </View>
      <ScrollView
        role="tablist"
        aria-label="Main"
        aria-orientation="vertical"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onSelect={onSelect}
            style={[styles.tab, tab.name === selectedName && styles.selectedTab]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  rail: {
    width: 124,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  logo: { alignItems: 'center', paddingVertical: spacing.xl },
  tabs: { gap: spacing.xs, padding: spacing.sm },
  tab: { minHeight: 68, borderRadius: radius.card },
  selectedTab: { backgroundColor: colors.neutralTint },
}));
