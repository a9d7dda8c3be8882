import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and hovered feedback. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
});
