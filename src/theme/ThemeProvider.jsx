import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors.js';
import { ColorsContext } from './styles.js';

export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
