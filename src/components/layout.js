import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** A column. `gap` is a key of `spacing`; `fill` takes the remaining space of its parent. */
export function Stack({ align, fill = false, gap, justify, style, ...props }) {
  return (
    <View
      style={[{ alignItems: align, gap: spacing[gap], justifyContent: justify }, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, wrap = false, ...props }) {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
