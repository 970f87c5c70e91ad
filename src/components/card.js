import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Touchable } from './touchable';

/** With `onPress` the whole card is one button, so it must not contain other controls. */
export function Card({ gap, isSelected = false, style, ...props }) {
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, { gap: spacing[gap] }, isSelected && styles.selected, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of a few rows with dividers between them. Use `VirtualList` for a list that can grow. */
export function CardList({ children, style }) {
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderWidth: 1,
    padding: spacing.lg,
  },
  divider: { backgroundColor: colors.divider, height: 1 },
  list: { paddingVertical: 0 },
  selected: { borderColor: colors.primary, borderWidth: 2, padding: spacing.lg - 1 },
});
