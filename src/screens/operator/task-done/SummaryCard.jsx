import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Divider } from '../../../components/Divider.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { createStyles, radius, spacing } from '../../../theme/index.js';
import { useIsCompact } from '../frame/useIsCompact.js';

export function SummaryCard({ summary }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Card testID="task-summary" style={styles.card}>
      <View style={[styles.hero, !isCompact && styles.tallHero]}>
        <View style={styles.halo}>
          <View style={[styles.tick, isCompact && styles.compactTick]}>
            <Icon icon={Check} size={isCompact ? 32 : 56} color="onSolid" />
          </View>
        </View>
        <Text role="heading" variant="display" color="heading" align="center" style={styles.text}>
          {summary.title}
        </Text>
        <Text color="muted" align="center" style={styles.text}>
          {summary.message}
        </Text>
      </View>
      <Divider />
      <Row wrap justify="space-around">
        {summary.figures.map(figure => (
          <LabelValue key={figure.label} large {...figure} style={styles.figure} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.md },
  hero: { alignItems: 'center', gap: spacing.xs },
  tallHero: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  halo: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.goodTint },
  tick: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.goodSolid },
  compactTick: { padding: spacing.sm },
  text: { alignSelf: 'stretch' },
  figure: { alignItems: 'center' },
}));
