import { getLabelLayout, PAPER_LABELS } from '@shelfhand/domain/labels.js';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createStyles, radius, spacing, useColors } from '../../theme/index.js';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';

const PREVIEW_HEIGHT = 72;

/** Draws the first page to scale, with the labels that will be printed filled in. */
function PagePreview({ layout: { page, boxes }, startIndex, labelCount }) {
  const colors = useColors();
  const pixel = page.height / PREVIEW_HEIGHT;
  const inset = boxes.length > 1 ? 0.75 * pixel : 4 * pixel;
  const firstIndex = startIndex % boxes.length;
  return (
    <Svg
      aria-hidden
      width={page.width / pixel}
      height={PREVIEW_HEIGHT}
      viewBox={`0 0 ${page.width} ${page.height}`}
    >
      <Rect {...page} fill={colors.card} stroke={colors.outline} strokeWidth={2 * pixel} />
      {boxes.map((box, index) => (
        <Rect
          key={index}
          x={box.x + inset}
          y={box.y + inset}
          width={box.width - 2 * inset}
          height={box.height - 2 * inset}
          rx={1.5 * pixel}
          fill={
            index >= firstIndex && index < firstIndex + labelCount ? colors.primary : colors.line
          }
        />
      ))}
    </Svg>
  );
}

export function PaperPicker({ kind, value, onChange, startIndex, labelCount }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Paper" style={styles.group}>
      {Object.entries(PAPER_LABELS).map(([paper, label]) => (
        <Touchable
          key={paper}
          role="radio"
          aria-checked={paper === value}
          onPress={() => onChange(paper)}
          style={[styles.option, paper === value && styles.selectedOption]}
        >
          <PagePreview
            layout={getLabelLayout(kind, paper)}
            startIndex={paper === value ? startIndex : 0}
            labelCount={labelCount}
          />
          <Text
            variant="label"
            color={paper === value ? 'heading' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.page },
}));
