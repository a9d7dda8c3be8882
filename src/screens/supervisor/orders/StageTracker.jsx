import { TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { TASK_TYPE_ICONS } from '../../../components/TaskTypeIcon.jsx';
import { Text } from '../../../components/Text.jsx';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, spacing } from '../../../theme/index.js';

const MARKER_SIZE = 36;

function getStageState(index, completedCount, isInProgress) {
  if (index < completedCount) {
    return 'done';
  }
  return index === completedCount && isInProgress ? 'current' : 'waiting';
}

const STATE_APPEARANCES = {
  done: { label: 'Done', iconColor: 'good' },
  current: { label: 'Now', iconColor: 'onPrimary' },
  waiting: { label: 'To do', iconColor: 'muted' },
};

/** How far an order has come through `taskTypes`, of which the first `completedCount` are done. */
export function StageTracker({ taskTypes, completedCount, isInProgress }) {
  const styles = useStyles();
  const getConnectorStyle = index => [
    styles.connector,
    index <= completedCount && styles.passedConnector,
    (index === 0 || index === taskTypes.length) && styles.hidden,
  ];
  return (
    <Card style={styles.tracker}>
      {taskTypes.map((type, index) => {
        const state = getStageState(index, completedCount, isInProgress);
        const { label, iconColor } = STATE_APPEARANCES[state];
        return (
          <View
            key={type}
            accessible
            role="img"
            aria-label={`${TASK_TYPE_LABELS[type]}: ${label}`}
            style={styles.stage}
          >
            <View style={styles.markerRow}>
              <View style={getConnectorStyle(index)} />
              <View style={[styles.marker, styles[state]]}>
                <Icon
                  icon={state === 'done' ? Check : TASK_TYPE_ICONS[type]}
                  size={20}
                  color={iconColor}
                />
              </View>
              <View style={getConnectorStyle(index + 1)} />
            </View>
            <Text
              variant="label"
              color="text"
              align="center"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {TASK_TYPE_LABELS[type]}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  tracker: { flexDirection: 'row', paddingHorizontal: 0 },
  stage: { flex: 1, alignItems: 'center' },
  markerRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: { backgroundColor: colors.goodTint },
  current: { backgroundColor: colors.primary },
  waiting: { backgroundColor: colors.neutralTint },
  connector: { flex: 1, height: 3, backgroundColor: colors.line },
  passedConnector: { backgroundColor: colors.good },
  hidden: { opacity: 0 },
}));
