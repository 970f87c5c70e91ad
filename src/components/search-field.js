import { StyleSheet, View } from 'react-native';

import { TEXT_LIMITS } from '../domain/limits';
import { useLayout } from '../hooks/use-layout';
import { t } from '../i18n';
import { spacing } from '../theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { TextInput } from './text-field';

const WIDTH = 370;

export function SearchField({ label, onChangeText, style, value, ...props }) {
  const { fontScale } = useLayout();

  return (
    <View style={[styles.field, { width: WIDTH * fontScale }, style]}>
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        label={label}
        leading={
          <View style={styles.icon}>
            <Icon name="magnify" />
          </View>
        }
        maxLength={TEXT_LIMITS.name}
        placeholder={label}
        role="searchbox"
        trailing={
          value ? (
            <IconButton
              color="textSecondary"
              icon="close"
              label={t('common.form.clearSearch')}
              onPress={() => onChangeText('')}
            />
          ) : null
        }
        value={value}
        onChangeText={onChangeText}
        // Enter must not submit a form around the search.
        onSubmitEditing={undefined}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '100%' },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
});
