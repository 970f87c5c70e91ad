import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';

const BACKDROP_STOPS = [
  { offset: 0, stopColor: colors.videoGradientStart },
  { offset: 1, stopColor: colors.videoGradientEnd },
];
const SCRIM_STOPS = [
  { offset: 0, stopColor: colors.videoScrim, stopOpacity: 0.72 },
  { offset: 0.11, stopColor: colors.videoScrim, stopOpacity: 0.55 },
  { offset: 0.28, stopColor: colors.videoScrim, stopOpacity: 0 },
  { offset: 0.66, stopColor: colors.videoScrim, stopOpacity: 0 },
  { offset: 0.9, stopColor: colors.videoScrim, stopOpacity: 0.62 },
  { offset: 1, stopColor: colors.videoScrim, stopOpacity: 0.86 },
];

function VerticalGradient({ stops }) {
  const id = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg height="100%" width="100%">
        <Defs>
          <LinearGradient id={id} x1="0" x2="0" y1="0" y2="1">
            {stops.map((stop) => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${id})`} height="100%" width="100%" />
      </Svg>
    </View>
  );
}

/** The dark ground of every video area. */
export function VideoBackdrop({ children, style, ...props }) {
  return (
    <View style={[styles.backdrop, style]} {...props}>
      <VerticalGradient stops={BACKDROP_STOPS} />
      {children}
    </View>
  );
}

/** Keeps white text at the top and bottom of a video readable. */
export function VideoScrim() {
  return <VerticalGradient stops={SCRIM_STOPS} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.videoGradientEnd, overflow: 'hidden' },
  layer: { pointerEvents: 'none' },
});
