import { formatQuantity, isMeasuredUnit, parseQuantity } from '@shelfhand/domain/quantities.js';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { Text } from '../../../components/Text.jsx';
import { useScanGuard } from '../../../scanning/useScanGuard.js';
import { createStyles, getFont, radius, spacing, useColors } from '../../../theme/index.js';
import { Keypad } from './Keypad.jsx';

/** A real input, so that a handheld's own keys work too. The soft keyboard stays closed. */
function NumberDisplay({ unit, isInvalid, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  const guardedProps = useScanGuard(inputProps);
  return (
    <View style={[styles.display, isInvalid && styles.invalid]}>
      <TextInput
        autoFocus
        autoComplete="off"
        inputMode="none"
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={1.2}
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...guardedProps}
      />
      <Text variant="subtitle" color="muted">
        {unit}
      </Text>
    </View>
  );
}

/**
 * Asks for one number. `findFault(value)` returns a message or null. The first key replaces
 * `currentValue`. `shortcut` is `{label, value}`, a second button that submits that value.
 */
export function KeypadSheet({
  title,
  label,
  hint,
  unit,
  currentValue = null,
  submitLabel = 'Save',
  shortcut,
  findFault,
  onSubmit,
  onClose,
}) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [fault, setFault] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setFault(null);
  }

  function submitValue(value) {
    const message = findFault(value);
    setFault(message);
    if (!message) {
      onClose();
      onSubmit(value);
    }
  }

  function submitText() {
    const value = text ? parseQuantity(text) : currentValue;
    if (value === null) {
      setFault(text ? 'Enter a number with at most three decimals.' : 'Enter a number.');
    } else {
      submitValue(value);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {shortcut && (
            <Button
              variant="outline"
              label={shortcut.label}
              onPress={() => submitValue(shortcut.value)}
            />
          )}
          <Button label={submitLabel} onPress={submitText} />
        </>
      }
    >
      <View style={styles.field}>
        <NumberDisplay
          aria-label={label}
          unit={unit}
          isInvalid={Boolean(fault)}
          placeholder={formatQuantity(currentValue ?? 0)}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        <Text variant="secondary" color={fault ? 'bad' : 'muted'} aria-live="polite">
          {fault ?? hint}
        </Text>
      </View>
      <Keypad text={text} hasDecimals={isMeasuredUnit(unit)} onChangeText={changeText} />
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: spacing.xs },
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
  },
  invalid: { borderColor: colors.bad },
  input: {
    ...getFont('bold'),
    flex: 1,
    minWidth: 0,
    height: 56,
    padding: 0,
    fontSize: 34,
    textAlign: 'right',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
