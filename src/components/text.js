import { Text as NativeText } from 'react-native';

import { colors, typography } from '../theme';

// Large text grows less, so that it still fits a small phone at 200%.
const MAX_FONT_SCALES = { heading: 1.7, inputValue: 1.2, question: 1.5, title: 1.4, value: 1.4 };

/** `variant` is a key of `typography` and `color` a key of `colors`. `headingLevel` makes it a heading. */
export function Text({ align, variant = 'body', color, headingLevel, style, ...props }) {
  const colorKey = color ?? (variant === 'detail' ? 'textSecondary' : 'text');
  const headingProps = headingLevel ? { 'aria-level': headingLevel, role: 'heading' } : null;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[colorKey], flexShrink: 1, textAlign: align }, style]}
      {...headingProps}
      {...props}
    />
  );
}
