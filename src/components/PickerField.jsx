import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Field, useInputBoxStyles } from './Field.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A button that looks like a field, for a value that is chosen in a sheet. */
export function PickerField({
  label,
  text,
  placeholder = 'Choose',
  icon,
  error,
  hint,
  style,
  ...props
}) {
  const boxStyles = useInputBoxStyles();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        {...props}
        style={[boxStyles.box, error && boxStyles.invalid]}
      >
        {icon && <Icon icon={icon} size={20} color="muted" />}
        <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={20} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
