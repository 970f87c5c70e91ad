import { Platform } from 'react-native';

export const DEFAULT_ROOT_FONT_SIZE = 16;

/** A phone scales text to the user's setting by itself. This style makes a browser do so too, up to `maxScale`. */
export function buildScalableTextStyle({ fontSize, lineHeight }, maxScale) {
  const scale = (size) => `min(${size / DEFAULT_ROOT_FONT_SIZE}rem, ${size * maxScale}px)`;

  return Platform.OS === 'web' ? { fontSize: scale(fontSize), lineHeight: scale(lineHeight) } : null;
}
