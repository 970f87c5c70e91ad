import { Pressable, StyleSheet } from 'react-native';

/** Every control is built on this: a role and visible feedback while pressed. `onPress` receives no event. */
export function Touchable({ onPress, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ hovered, pressed }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.65 },
});
