import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, radii } from '../theme';
import { Text } from './text';

const RING_STROKE_WIDTH = 9;

const buildProgressProps = (label, percentage) => ({
  accessible: true,
  'aria-label': label,
  'aria-valuemax': 100,
  'aria-valuemin': 0,
  'aria-valuenow': percentage,
  role: 'progressbar',
});

/** `isInverse` draws it for a primary background. */
export function ProgressRing({ isInverse = false, label, percentage, size = 88 }) {
  const center = size / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const length = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, fill: 'none', r: radius, strokeWidth: RING_STROKE_WIDTH };

  return (
    <View style={[styles.ring, { height: size, width: size }]} {...buildProgressProps(label, percentage)}>
      <Svg height={size} style={styles.arc} width={size}>
        <Circle {...circleProps} stroke={isInverse ? colors.primaryTrack : colors.primaryContainer} />
        {percentage > 0 ? (
          <Circle
            {...circleProps}
            stroke={isInverse ? colors.onPrimary : colors.primary}
            strokeDasharray={[(length * percentage) / 100, length]}
            strokeLinecap="round"
          />
        ) : null}
      </Svg>
      <Text color={isInverse ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.1} variant="heading">
        {`${percentage}%`}
      </Text>
    </View>
  );
}

export function ProgressBar({ color = 'primary', label, percentage }) {
  const clampedPercentage = Math.min(Math.max(percentage, 0), 100);

  return (
    <View style={styles.track} {...buildProgressProps(label, clampedPercentage)}>
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${clampedPercentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { borderRadius: radii.round, height: '100%' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { backgroundColor: colors.divider, borderRadius: radii.round, height: 8, overflow: 'hidden' },
});
