import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { createStyles, radius, sizes } from '../../../theme/index.js';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

function Key({ text, label = text, icon, variant = 'display', onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      {icon ? (
        <Icon icon={icon} size={26} />
      ) : (
        <Text variant={variant} weight="semibold" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

/** A number pad with keys for a gloved thumb. Without `hasDecimals`, Clear replaces the point. */
export function Keypad({ text, hasDecimals, onChangeText }) {
  const styles = useStyles();
  const renderDigit = digit => (
    <Key
      key={digit}
      text={digit}
      onPress={() => onChangeText(text === '0' ? digit : text + digit)}
    />
  );
  return (
    <View style={styles.keypad}>
      {DIGITS.map(renderDigit)}
      {hasDecimals ? (
        <Key
          text="."
          label="Decimal point"
          onPress={() => onChangeText(/[.,]/.test(text) ? text : `${text || '0'}.`)}
        />
      ) : (
        <Key text="Clear" variant="body" onPress={() => onChangeText('')} />
      )}
      {renderDigit('0')}
      <Key
        icon={Delete}
        label="Delete last digit"
        onPress={() => onChangeText(text.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.flowTouch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
}));
