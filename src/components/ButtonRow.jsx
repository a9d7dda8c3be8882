import { Children, Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_BUTTON_WIDTH = 124;

function ButtonCells({ children }) {
  const { fontScale } = useWindowDimensions();
  return Children.toArray(children).map(child =>
    child.type === Fragment ? (
      <ButtonCells key={child.key}>{child.props.children}</ButtonCells>
    ) : (
      <View key={child.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
        {child}
      </View>
    ),
  );
}

/** Gives its buttons equal widths, and wraps them when the text size leaves too little room. */
export function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      <ButtonCells>{children}</ButtonCells>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
