import { createStyles } from '../theme/index.js';
import { Badge } from './Badge.jsx';
import { MenuRow } from './MenuRow.jsx';
import { SelectionMark } from './SelectionMark.jsx';

/** One choice in a sheet. An array `selection` makes it a checkbox, any other a radio button. */
export function OptionRow({ option, selection, onPress }) {
  const styles = useStyles();
  const isMultiple = Array.isArray(selection);
  const isChecked = isMultiple ? selection.includes(option.value) : selection === option.value;
  return (
    <MenuRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isChecked}
      icon={option.icon}
      tone={option.tone}
      label={option.label}
      description={option.description}
      disabled={option.disabled}
      onPress={onPress}
      trailing={
        <>
          {option.badge && <Badge {...option.badge} />}
          <SelectionMark checked={isChecked} round={!isMultiple} />
        </>
      }
      style={[styles.row, isChecked && styles.checked, option.disabled && styles.disabled]}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: { minHeight: 52, borderWidth: 1, borderColor: colors.line },
  checked: { borderColor: colors.primary, backgroundColor: colors.cardWave },
  disabled: { opacity: 0.5 },
}));
