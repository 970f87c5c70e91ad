import { Text as NativeText } from 'react-native';

import { colors, typography } from '../theme';
import { buildScalableTextStyle } from '../theme/scalable-text';

// Large text grows less, so that it still fits a small phone at 200%.
const MAX_FONT_SCALES = { heading: 1.7, inputValue: 1.2, question: 1.5, title: 1.4, value: 1.4 };

/** `variant` is a key of `typography` and `color` a key of `colors`. `headingLevel` makes it a heading. */
export function Text({ align, variant = 'body', color, headingLevel, maxFontSizeMultiplier, style, ...props }) {
  const colorKey = color ?? (variant === 'detail' ? 'textSecondary' : 'text');
  const maxScale = maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? 2;
  const headingProps = headingLevel ? { 'aria-level': headingLevel, role: 'heading' } : null;

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        buildScalableTextStyle(typography[variant], maxScale),
        { color: colors[colorKey], flexShrink: 1, textAlign: align },
        style,
      ]}
      {...headingProps}
      {...props}
    />
  );
}
