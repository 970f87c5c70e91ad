import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'primary', foreground: 'primary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  link: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onPrimary' },
  dangerText: { background: 'transparent', foreground: 'error' },
};
const DISABLED_VARIANT = { background: 'neutralContainer', foreground: 'textSecondary' };

/** `link` is a text button without side padding, aligned with the text around it. */
export function Button({
  accessibilityLabel,
  disabled,
  icon,
  isCompact,
  isLoading,
  label,
  onPress,
  style,
  variant = 'primary',
}) {
  const { background, border = 'transparent', foreground } = disabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        style,
      ]}
      onPress={() => !isLoading && onPress()}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && !isLoading ? <Icon color={foreground} name={icon} size={22} /> : null}
      <Text align={variant === 'link' ? 'left' : 'center'} color={foreground} variant={isCompact ? 'label' : 'strong'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ color = 'primary', disabled, icon, label, onPress, size }) {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.iconButton} onPress={onPress}>
      <Icon color={disabled ? 'divider' : color} name={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.button,
    minWidth: 96,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: 72 },
  iconButton: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  link: {
    alignSelf: 'flex-start',
    borderWidth: 0,
    justifyContent: 'flex-start',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
});
