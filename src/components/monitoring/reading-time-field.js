import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/use-now';
import { t } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme';
import { Button } from '../button';
import { DateTimeField } from '../date-fields';
import { Field } from '../field';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

/** "Now" until the patient changes it, then the platform's picker. Binds the form's `isNow` and `takenAt`. */
export function ReadingTimeField({ form: { clearErrors, control, setValue } }) {
  const now = useNow();
  const isNow = useWatch({ control, name: 'isNow' });
  const label = t('monitoring.form.time');

  function setIsNow(shouldUseNow) {
    setValue('takenAt', shouldUseNow ? null : new Date(now));
    setValue('isNow', shouldUseNow, { shouldDirty: true });
    clearErrors('takenAt');
  }

  return isNow ? (
    <Field label={label}>
      <Touchable aria-label={t('monitoring.form.changeTime')} style={styles.frame} onPress={() => setIsNow(false)}>
        <Icon name="clock-outline" />
        <Text style={styles.value}>{t('monitoring.form.now')}</Text>
        <Text color="primary" variant="strong">
          {t('monitoring.form.change')}
        </Text>
      </Touchable>
    </Field>
  ) : (
    <Stack>
      <DateTimeField control={control} label={label} maximumDate={new Date(now)} name="takenAt" />
      <Button label={t('monitoring.form.useNow')} variant="link" onPress={() => setIsNow(true)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
