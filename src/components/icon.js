import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../theme';

/** Decorative: the text or label beside it carries the meaning. `color` is a key of `colors` or a colour value. */
export function Icon({ color = 'textSecondary', name, size = 24 }) {
  return <MaterialDesignIcons aria-hidden color={colors[color] ?? color} name={name} selectable={false} size={size} />;
}
