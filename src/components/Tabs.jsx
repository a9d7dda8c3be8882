import { ScrollView, View } from 'react-native';
import { createStyles, MAX_HEADER_FONT_SCALE, sizes, spacing } from '../theme/index.js';
import { Badge } from './Badge.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function Tabs({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'heading' : 'muted'}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.count > 0 && <Badge label={option.count} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.line },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 3,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
  label: { fontSize: 15 },
}));
