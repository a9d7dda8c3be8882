import { MAX_QUANTITY } from '@shelfhand/domain/limits.js';
import { addQuantities, formatQuantity, subtractQuantities } from '@shelfhand/domain/quantities.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { createStyles, radius, sizes } from '../../../theme/index.js';
import { useStableCallback } from '../frame/useStableCallback.js';

const MAX_LARGE_CHARACTERS = 4;
const MAX_FONT_SCALE = 1.3;

const StepButton = memo(function StepButton({ icon, label, color, disabled, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={26} color={color} style={disabled && styles.disabled} />
    </Touchable>
  );
});

/** Minus, value and plus. It turns slate once filled, and the value opens the keypad. */
export function QuantityStepper({
  value,
  suffix,
  min = 0,
  max = MAX_QUANTITY,
  onChange,
  onOpenKeypad,
  style,
}) {
  const styles = useStyles();
  const isFilled = value > 0;
  const color = isFilled ? 'onSolid' : 'text';
  const buttonStyle = isFilled && styles.filledButton;
  const text = formatQuantity(value);
  const lowerValue = Math.max(0, subtractQuantities(value, 1));
  const decreaseValue = useStableCallback(() => onChange(lowerValue));
  const increaseValue = useStableCallback(() => onChange(Math.min(max, addQuantities(value, 1))));
  return (
    <View style={[styles.stepper, isFilled && styles.filled, style]}>
      <StepButton
        icon={Minus}
        label="One less"
        color={color}
        disabled={!isFilled || lowerValue < min}
        onPress={decreaseValue}
        style={buttonStyle}
      />
      <Touchable
        aria-label={`Quantity ${text} ${suffix}, open keypad`}
        onPress={onOpenKeypad}
        style={styles.value}
      >
        <Text
          variant={text.length > MAX_LARGE_CHARACTERS ? 'subtitle' : 'instruction'}
          weight="bold"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </Text>
        <Text
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {suffix}
        </Text>
      </Touchable>
      <StepButton
        icon={Plus}
        label="One more"
        color={color}
        disabled={value >= max}
        onPress={increaseValue}
        style={buttonStyle}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stepper: {
    minHeight: 60,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.slate },
  button: {
    width: '21%',
    minWidth: sizes.flowTouch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filledButton: { backgroundColor: colors.slateDark },
  disabled: { opacity: 0.35 },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
}));
