import * as v from 'valibot';

import { FormError, SubmitButton, TextField } from '..';
import { currentPasswordSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { useVerifyPasswordMutation } from '../../store/api/password-api';

const schema = v.object({ password: currentPasswordSchema });

export function PasswordUnlockForm({ autoFocus }) {
  const { appLock } = useRuntime();
  const [verifyPassword] = useVerifyPasswordMutation();
  const form = useAppForm({
    defaultValues: { password: '' },
    onSubmit: (values) => verifyPassword(values).unwrap(),
    onSuccess: appLock.unlock,
    schema,
  });

  return (
    <>
      <TextField
        isPassword
        autoComplete="current-password"
        autoFocus={autoFocus}
        control={form.control}
        enterKeyHint="go"
        hint={t('settings.lock.forgotPassword')}
        label={t('settings.lock.password')}
        name="password"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('settings.lock.unlock')} />
    </>
  );
}
