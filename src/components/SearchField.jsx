import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton.jsx';
import { TextField } from './TextField.jsx';

export function SearchField({ value, onChangeText, placeholder = 'Search', onScan, ...props }) {
  return (
    <TextField
      label={placeholder}
      hideLabel
      icon={Search}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailing={
        <>
          {value ? (
            <IconButton icon={X} label="Clear" color="muted" onPress={() => onChangeText('')} />
          ) : null}
          {onScan && (
            <IconButton icon={ScanBarcode} label="Scan a code" color="primary" onPress={onScan} />
          )}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50 },
});
