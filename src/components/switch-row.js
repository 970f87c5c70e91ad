import { Platform, StyleSheet, Switch } from 'react-native';

import { colors } from '../theme';
import { ListRow } from './list-row';

export function SwitchRow({ disabled, onValueChange, value, ...rowProps }) {
  return (
    <ListRow
      trailing={
        <Switch
          activeThumbColor={colors.surface}
          aria-label={rowProps.title}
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
