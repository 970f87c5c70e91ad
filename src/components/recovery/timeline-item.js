import { StyleSheet, View } from 'react-native';

import { Icon, Row, Stack, Touchable } from '..';
import { colors, radii, sizes, spacing } from '../../theme';

const MARKER_SIZE = 28;
const LINE_WIDTH = 2;
const MARKER_CENTER = spacing.sm + sizes.touchTarget / 2;

/** A marker on the timeline, with `children` beside it. With `onToggle` the marker is a checkbox named `label`. */
export function TimelineItem({ children, isCurrent, isDone, isFirst, isLast, label, onToggle }) {
  const lineStyle = [styles.line, isDone && styles.doneLine];
  const marker = (
    <View style={[styles.marker, isCurrent && styles.currentMarker, isDone && styles.doneMarker]}>
      {isDone ? <Icon color="onPrimary" name="check-bold" size={18} /> : null}
    </View>
  );

  return (
    <Row align="stretch" style={styles.item}>
      <View style={styles.track}>
        {isFirst ? null : <View style={[lineStyle, styles.lineAbove]} />}
        {isLast ? null : <View style={[lineStyle, styles.lineBelow]} />}
        {onToggle ? (
          <Touchable aria-checked={isDone} aria-label={label} role="checkbox" style={styles.target} onPress={onToggle}>
            {marker}
          </Touchable>
        ) : (
          <View style={styles.target}>{marker}</View>
        )}
      </View>
      <Stack fill>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  currentMarker: { borderColor: colors.primary, borderWidth: 3 },
  doneLine: { backgroundColor: colors.success },
  doneMarker: { backgroundColor: colors.success, borderColor: colors.success },
  item: { marginLeft: -spacing.sm },
  line: { backgroundColor: colors.divider, position: 'absolute', width: LINE_WIDTH },
  lineAbove: { height: MARKER_CENTER - MARKER_SIZE / 2 - spacing.xs, top: 0 },
  // Crosses the gap to the next item.
  lineBelow: { bottom: -spacing.md, top: MARKER_CENTER + MARKER_SIZE / 2 + spacing.xs },
  marker: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.round,
    borderWidth: LINE_WIDTH,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: spacing.sm,
    width: sizes.touchTarget,
  },
  track: { alignItems: 'center', marginRight: spacing.xs },
});
