import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

const CIRCLE_SIZE = 54;
const COMPACT_CIRCLE_SIZE = 48;

const VARIANTS = {
  danger: { background: 'error', foreground: 'onPrimary' },
  default: { background: 'videoControl', foreground: 'onPrimary' },
  off: { background: 'surface', foreground: 'text' },
};

/** A round control over video. With `isOn` it is a switch. `isCompact` drops the visible label. */
export function CallButton({ accessibilityLabel, icon, isCompact = false, isDanger = false, isOn, label, onPress }) {
  const { background, foreground } = VARIANTS[(isDanger && 'danger') || (isOn === false ? 'off' : 'default')];

  return (
    <Touchable
      aria-checked={isOn}
      aria-label={accessibilityLabel ?? label}
      role={isOn === undefined ? 'button' : 'switch'}
      style={isCompact ? styles.compactButton : styles.button}
      onPress={onPress}
    >
      <View style={[styles.circle, isCompact && styles.compactCircle]}>
        <View style={[styles.fill, { backgroundColor: colors[background] }]}>
          <Icon color={foreground} name={icon} size={isCompact ? 22 : 26} />
        </View>
      </View>
      {isCompact ? null : (
        <Text align="center" color="onPrimary" maxFontSizeMultiplier={1.2} variant="caption">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.field, flexBasis: 0, flexGrow: 1, gap: spacing.xs, maxWidth: 88 },
  // Opaque under the translucent fill, so that the icon stays visible over a bright picture.
  circle: {
    backgroundColor: colors.videoGradientEnd,
    borderRadius: radii.round,
    height: CIRCLE_SIZE,
    width: CIRCLE_SIZE,
  },
  compactButton: { borderRadius: radii.round },
  compactCircle: { height: COMPACT_CIRCLE_SIZE, width: COMPACT_CIRCLE_SIZE },
  fill: { alignItems: 'center', borderRadius: radii.round, flex: 1, justifyContent: 'center' },
});
