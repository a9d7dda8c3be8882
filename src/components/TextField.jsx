import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useScanGuard } from '../scanning/useScanGuard.js';
import { createStyles, getFont, spacing, useColors } from '../theme/index.js';
import { Field, useInputBoxStyles } from './Field.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  style,
  boxStyle,
  inputStyle,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = useScanGuard({
    ...props,
    onFocus: () => setIsFocused(true),
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  });
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint} style={style}>
      <View
        style={[
          boxStyles.box,
          boxStyle,
          props.editable === false && boxStyles.readOnly,
          isFocused && boxStyles.focused,
          error && boxStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...inputProps}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            props.editable === false && styles.readOnly,
            inputStyle,
          ]}
        />
        {suffix ? <Text variant="label">{suffix}</Text> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  input: {
    ...getFont('regular'),
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  readOnly: { color: colors.muted },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
}));
