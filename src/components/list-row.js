import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/use-layout';
import { spacing } from '../theme';
import { IconCircle } from './avatar';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/**
 * A row of a `CardList` or `VirtualList`. With `onPress` the row is one button with a chevron, so `trailing` and
 * `children` (shown under the subtitle) must then hold no control. `trailing` moves under the text when space is short,
 * or with `hasSmallTrailing` only for large text.
 */
export function ListRow({
  accessibilityLabel,
  children,
  hasSmallTrailing = false,
  icon,
  leading,
  onPress,
  subtitle,
  title,
  titleColor,
  titleVariant = 'strong',
  tone,
  trailing,
}) {
  const { hasLargeText, isCramped } = useLayout();
  const isStacked = hasSmallTrailing ? hasLargeText : isCramped;
  const content = (
    <>
      {leading ?? (icon && !hasLargeText ? <IconCircle icon={icon} tone={tone} /> : null)}
      <Stack fill>
        <Text color={titleColor} variant={titleVariant}>
          {title}
        </Text>
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        {children}
        {isStacked && trailing ? <Row style={styles.stackedTrailing}>{trailing}</Row> : null}
      </Stack>
      {isStacked ? null : trailing}
      {onPress && !hasLargeText ? <Icon color="outline" name="chevron-right" /> : null}
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function SectionHeading({ title, trailing }) {
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.heading}>
      <Text headingLevel={2} variant="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 56, paddingVertical: spacing.md },
  stackedTrailing: { marginTop: spacing.sm },
});
