import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { fontWeights, textVariants, useColors } from '../theme/index.js';

const IsNestedContext = createContext(false);

/** Themed text. `color` is a palette name. Nested text inherits whatever it does not set. */
export function Text({ variant, color, weight, align, style, children, ...props }) {
  const colors = useColors();
  const isNested = useContext(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? textVariants[variantName]?.color;
  return (
    <IsNestedContext value={true}>
      <NativeText
        {...props}
        style={[
          styles[variantName],
          colorName && { color: colors[colorName] },
          weight && { fontWeight: fontWeights[weight] },
          align && { textAlign: align },
          style,
        ]}
      >
        {children}
      </NativeText>
    </IsNestedContext>
  );
}

const styles = StyleSheet.create(
  Object.fromEntries(Object.entries(textVariants).map(([name, { style }]) => [name, style])),
);
