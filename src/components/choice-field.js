import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFieldFocus } from '../hooks/use-field-focus';
import { colors, radii, sizes, spacing } from '../theme';
import { Field } from './field';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const INDICATOR_ICONS = {
  checkbox: { false: 'checkbox-blank-outline', true: 'checkbox-marked' },
  radio: { false: 'radiobox-blank', true: 'radiobox-marked' },
};

/** One radio button or checkbox: a full-width row, or with `isInline` a tile that shows a tick when selected. */
export function OptionRow({
  description,
  disabled,
  icon,
  isInline,
  isSelected,
  label,
  onPress,
  role = 'radio',
  style,
}) {
  const color = isSelected ? 'primary' : 'textSecondary';
  const inlineIcon = isSelected ? 'check' : icon;

  return (
    <Touchable
      aria-checked={isSelected}
      disabled={disabled}
      role={role}
      style={[
        styles.option,
        isInline && styles.inline,
        isSelected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
      onPress={onPress}
    >
      {isInline ? null : <Icon color={color} name={INDICATOR_ICONS[role][isSelected]} />}
      {isInline && inlineIcon ? <Icon color={color} name={inlineIcon} size={20} /> : null}
      <Stack style={styles.text}>
        <Text color={isSelected && isInline ? 'primary' : 'text'} variant={isInline ? 'label' : 'body'}>
          {label}
        </Text>
        {description ? <Text variant="detail">{description}</Text> : null}
      </Stack>
    </Touchable>
  );
}

/** A form field of `options` (`[{ value, label, description?, icon?, disabled? }]`); an array with `isMultiple`. */
export function ChoiceField({ control, hint, isInline = false, isMultiple = false, label, name, onChange, options }) {
  const { field, fieldState } = useController({ control, name });
  const focusProps = useFieldFocus(field);
  const Group = isInline ? Row : Stack;
  const isSelected = (value) => (isMultiple ? field.value.includes(value) : field.value === value);

  function selectValue(value) {
    const otherValues = isMultiple ? field.value.filter((selectedValue) => selectedValue !== value) : [];
    const selectedValues = isSelected(value) ? otherValues : [...otherValues, value];

    field.onChange(isMultiple ? selectedValues : value);
    onChange?.(value);
  }

  return (
    <Field error={fieldState.error?.message} hint={hint} label={label} {...focusProps}>
      <Group
        aria-label={label}
        gap="sm"
        role={isMultiple ? 'group' : 'radiogroup'}
        style={isInline ? styles.inlineGroup : null}
      >
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            isInline={isInline}
            isSelected={isSelected(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            onPress={() => selectValue(value)}
            {...option}
          />
        ))}
      </Group>
    </Field>
  );
}

const styles = StyleSheet.create({
  disabled: { backgroundColor: colors.neutralContainer, borderColor: colors.neutralContainer },
  inline: { gap: spacing.xs, justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  inlineGroup: { flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  text: { flexShrink: 1 },
});
