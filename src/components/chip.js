import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

/** A status as an icon and a word. `tone` is a key of `tones`. */
export function Chip({ icon, label, tone = 'neutral' }) {
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon ? <Icon color={foreground} name={icon} size={16} /> : null}
      <Text style={{ color: foreground }} variant="chip">
        {label}
      </Text>
    </View>
  );
}

/** A count of items that need attention. Renders nothing for 0. */
export function Badge({ count, style }) {
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text color="warning" maxFontSizeMultiplier={1.3} variant="chip">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: tones.warning.background,
    borderRadius: radii.round,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
