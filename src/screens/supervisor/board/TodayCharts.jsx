import { formatCount } from '@shelfhand/domain/messages.js';
import { TASK_TYPE_LABELS, TASK_TYPES } from '@shelfhand/domain/vocabulary.js';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Card } from '../../../components/Card.jsx';
import { Row } from '../../../components/Row.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { Text } from '../../../components/Text.jsx';
import { createStyles, radius, spacing, useColors } from '../../../theme/index.js';

const BAR_LABEL_WIDTH = 72;
const RING_SIZE = 88;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function countFinishedTasks(summary) {
  return Object.values(summary.finishedToday).reduce((total, taskCount) => total + taskCount, 0);
}

/** A bar for each type of task finished today. */
export function FinishedWorkChart({ summary }) {
  const styles = useStyles();
  const colors = useColors();
  const labelStyle = { width: BAR_LABEL_WIDTH * useWindowDimensions().fontScale };
  const largestCount = Math.max(1, ...Object.values(summary.finishedToday));
  return (
    <Card style={styles.chart}>
      <Text
        role="heading"
        variant="subtitle"
      >{`${formatCount(countFinishedTasks(summary), 'task')} finished`}</Text>
      {TASK_TYPES.map(type => {
        const taskCount = summary.finishedToday[type];
        const barStyle = {
          width: `${(100 * taskCount) / largestCount}%`,
          backgroundColor: colors[type],
        };
        return (
          <Row
            key={type}
            gap="md"
            accessible
            role="img"
            aria-label={`${TASK_TYPE_LABELS[type]}: ${taskCount}`}
          >
            <Text variant="secondary" style={labelStyle}>
              {TASK_TYPE_LABELS[type]}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </View>
            <Text variant="strong" align="right" style={styles.barValue}>
              {taskCount}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

function PercentageRing({ percentage }) {
  const styles = useStyles();
  const colors = useColors();
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...ring} stroke={colors.track} />
          {percentage > 0 && (
            <Circle
              {...ring}
              stroke={colors.good}
              strokeDasharray={[(RING_LENGTH * percentage) / 100, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {percentage === null ? '–' : `${percentage}%`}
      </Text>
    </View>
  );
}

function describeScans({ scanCount, acceptedCount, isSample }) {
  if (scanCount === 0) {
    return 'Nothing has been scanned today.';
  }
  const scans = `${isSample ? 'the latest ' : ''}${formatCount(scanCount, 'scan')}`;
  return `${acceptedCount} of ${scans} accepted`;
}

export function RightFirstTimeCard({ scans }) {
  const styles = useStyles();
  // Rounded down, so that 100% means that no scan was refused.
  const percentage =
    scans.scanCount > 0 ? Math.floor((100 * scans.acceptedCount) / scans.scanCount) : null;
  return (
    <Card>
      <Row gap="lg">
        <PercentageRing percentage={percentage} />
        <Stack gap="xs" style={styles.fill}>
          <Text role="heading" variant="subtitle">
            Right first time
          </Text>
          <Text variant="secondary">{describeScans(scans)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  chart: { gap: spacing.sm },
  track: { flex: 1, height: 12, borderRadius: radius.pill, backgroundColor: colors.neutralTint },
  bar: { height: '100%', borderRadius: radius.pill },
  barValue: { minWidth: 32 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  fill: { flex: 1 },
}));
