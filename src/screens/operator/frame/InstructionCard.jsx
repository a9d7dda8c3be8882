import { FROZEN_MESSAGE } from '@shelfhand/domain/messages.js';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Row } from '../../../components/Row.jsx';
import { sizes, spacing, textVariants } from '../../../theme/index.js';
import { ItemCodes } from './ItemCodes.jsx';
import { StepText } from './StepText.jsx';
import { useIsCompact } from './useIsCompact.js';

const HORIZONTAL_INSET = 4 * spacing.lg;
const MIN_FONT_SIZE = 20;

// `characterWidth` is in em: a generous average for Inter's heaviest weight.
const FITS = {
  location: { characterWidth: 0.7, lineCount: 1 },
  instruction: { characterWidth: 0.6, lineCount: 2 },
};

/** Shrinks `text` to fit the card. `adjustsFontSizeToFit` does nothing in a browser. */
function useFittedFont(text, variant) {
  const { width } = useWindowDimensions();
  const { characterWidth, lineCount } = FITS[variant];
  const availableWidth =
    (Math.min(width, sizes.column) - HORIZONTAL_INSET) * (useIsCompact() ? 1 : lineCount);
  const fittingSize = Math.floor(availableWidth / (text.length * characterWidth));
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(textVariants[variant].style.fontSize, fittingSize),
  );
  return { fontSize, lineHeight: fontSize + 4 };
}

const Instruction = memo(function Instruction({
  icon,
  label,
  code,
  item,
  subject,
  detail,
  blocker,
}) {
  const text = code ?? item?.name ?? subject;
  const variant = code ? 'location' : 'instruction';
  const font = useFittedFont(text, variant);
  const blockerIcon = blocker === FROZEN_MESSAGE ? Snowflake : TriangleAlert;
  const labelColor = blocker ? 'bad' : 'muted';
  return (
    <View accessible aria-live="polite" style={styles.heading}>
      <Row>
        <Icon icon={blocker ? blockerIcon : icon} size={20} color={labelColor} />
        <StepText variant="strong" color={labelColor} style={styles.label}>
          {blocker ?? label}
        </StepText>
      </Row>
      <StepText
        variant={variant}
        color={blocker ? 'muted' : 'heading'}
        numberOfLines={4}
        allowFontScaling={!code}
        style={font}
      >
        {text}
      </StepText>
      {(item || detail) && (
        <StepText variant="secondary">{item ? <ItemCodes item={item} /> : detail}</StepText>
      )}
    </View>
  );
});

/**
 * The one thing to do now, about a location or tote `code`, an `item`, or any other `subject`.
 * A `blocker` takes the place of `label`, since the instruction cannot be followed.
 */
export function InstructionCard({ children, ...instructionProps }) {
  const isCompact = useIsCompact();
  return (
    <Card testID="instruction" style={isCompact ? styles.compactCard : styles.card}>
      <Instruction {...instructionProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  compactCard: { gap: 6, paddingVertical: 10 },
  heading: { gap: 2 },
  label: { flex: 1 },
});
