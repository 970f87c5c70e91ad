import { useContext, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput as NativeTextInput, Platform, StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { colors, radii, sizes, spacing, typography } from '../theme';
import { buildScalableTextStyle } from '../theme/scalable-text';
import { IconButton } from './button';
import { Field, formatFieldLabel, ImplicitSubmitContext } from './field';
import { Text } from './text';

/** The outlined input alone. `isLarge` is the centred input of a reading's value. */
export function TextInput({ hasError, isLarge, label, leading, minHeight, onBlur, trailing, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const submitForm = useContext(ImplicitSubmitContext);
  const maxScale = isLarge ? 1.2 : 2;
  const { fontSize } = buildScalableTextStyle(typography[isLarge ? 'inputValue' : 'body'], maxScale) ?? {};
  // Losing the focus closes a phone's keyboard, but leaves a browser's user nowhere.
  const keepsFocusOnEnter = !props.multiline && (Platform.OS === 'web' || props.enterKeyHint === 'next');

  return (
    <View style={[styles.frame, (isFocused || hasError) && styles.emphasizedFrame, hasError && styles.errorFrame]}>
      {leading}
      <NativeTextInput
        aria-invalid={hasError}
        aria-label={label}
        maxFontSizeMultiplier={maxScale}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          isLarge && styles.largeInput,
          props.multiline && styles.multilineInput,
          fontSize && { fontSize },
          minHeight && { minHeight },
        ]}
        submitBehavior={keepsFocusOnEnter ? 'submit' : undefined}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        onFocus={() => setIsFocused(true)}
        onSubmitEditing={submitForm}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** A labelled input bound to a form field. Other props go to the input. */
export function TextField({ control, hint, isOptional, isPassword, label, name, style, unit, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const fullLabel = formatFieldLabel(label, isOptional);
  const passwordProps = {
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isRevealed,
    trailing: (
      <IconButton
        color="textSecondary"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field error={fieldState.error?.message} hint={hint} label={fullLabel} style={style}>
      <TextInput
        ref={field.ref}
        hasError={fieldState.invalid}
        label={fullLabel}
        trailing={
          unit ? (
            <Text style={styles.unit} variant="detail">
              {unit}
            </Text>
          ) : null
        }
        value={field.value}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        {...(isPassword ? passwordProps : null)}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  emphasizedFrame: { borderColor: colors.primary, borderWidth: 2, padding: 0 },
  errorFrame: { borderColor: colors.error },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    padding: 1,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  largeInput: {
    fontFamily: typography.inputValue.fontFamily,
    fontSize: typography.inputValue.fontSize,
    minHeight: 84,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, verticalAlign: 'top' },
  unit: { marginRight: spacing.md },
});
