import { Platform, StyleSheet, Switch } from 'react-native';

import { colors } from '../theme';
import { ListRow } from './list-row';

// A phone's Switch ignores `aria-label`.
export function SwitchRow({ disabled, onValueChange, value, ...rowProps }) {
  return (
    <ListRow
      hasSmallTrailing
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          activeThumbColor={colors.surface}
          disabled={disabled}
          style={styles.switch}
          thumbColor={colors.surface}
          trackColor={{ false: colors.outline, true: colors.primary }}
          value={value}
          onValueChange={onValueChange}
        />
      }
      {...rowProps}
    />
  );
}

// The web port's default is smaller than either phone's.
const styles = StyleSheet.create({ switch: Platform.select({ default: {}, web: { height: 28 } }) });
