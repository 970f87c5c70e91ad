import { Switch } from 'react-native';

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
          style={{ minHeight: 28 }}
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
